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
    // Compiling a query takes longer than any of ours runs.
    extra: { options: '-c jit=off' },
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
