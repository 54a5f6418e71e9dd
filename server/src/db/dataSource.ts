import pg from 'pg';
import { DataSource } from 'typeorm';

import { OperatorProblem } from '../settings';
import * as entities from './entities';
import * as migrations from './migrations';
import { PostgresNaming } from './naming';

const STARTUP_LOCK = 7_265_701;

export function connectDatabase(url: string): Promise<DataSource> {
  return new DataSource({
    type: 'postgres',
    driver: pg,
    url,
    entities: Object.values(entities),
    migrations: Object.values(migrations),
    namingStrategy: new PostgresNaming(),
    installExtensions: false,
    applicationName: 'repfellow',
    connectTimeoutMS: 10_000,
    extra: {
      // Compiling a query takes longer than any of ours runs.
      options: '-c jit=off',
      // Nobody listens while a connection passes from the pool to TypeORM, so a
      // cut just then would end the process. Its next query reports the failure.
      onConnect: (client: pg.Client) => client.on('error', () => {}),
    },
  })
    .initialize()
    .catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new OperatorProblem(
        `Can't open the database at DATABASE_URL: ${message || code}`
      );
    });
}

/** Lets one server at a time migrate and load data, when several start together. */
export async function withStartupLock(
  dataSource: DataSource,
  work: () => Promise<void>
): Promise<void> {
  await dataSource.transaction(async (holder) => {
    await holder.query('SELECT pg_advisory_xact_lock($1)', [STARTUP_LOCK]);
    await work();
  });
}
