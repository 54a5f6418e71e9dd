import { createHash } from 'node:crypto';
import type { PoolClient } from 'pg';
import type { EntityManager, EntityTarget } from 'typeorm';

/**
 * Runs SQL as a prepared statement, which TypeORM can't. It is for the hot
 * paths where planning was measured to cost more than running.
 */
export async function queryPrepared<Row>(
  db: EntityManager,
  text: string,
  values: unknown[]
): Promise<Row[]> {
  const runner = db.queryRunner ?? db.dataSource.createQueryRunner();
  try {
    const client = (await runner.connect()) as PoolClient;
    const name = createHash('sha1').update(text).digest('base64');
    return (await client.query({ name, text, values })).rows as Row[];
  } finally {
    if (!db.queryRunner) await runner.release();
  }
}

/** A select list that gives raw SQL's rows the shape of an entity. */
export function columnsOf(
  db: EntityManager,
  entity: EntityTarget<object>,
  alias: string
): string {
  return db.dataSource
    .getMetadata(entity)
    .columns.map(
      (column) => `${alias}.${column.databaseName} AS "${column.propertyName}"`
    )
    .join(', ');
}
