import { Refusal } from '@repfellow/contract';
import type {
  EntityManager,
  EntityTarget,
  QueryDeepPartialEntity,
} from 'typeorm';

/** Says whether the row went in. One that breaks a unique rule doesn't, and the transaction goes on. */
export async function insertNew<Row extends { id: unknown }>(
  db: EntityManager,
  entity: EntityTarget<Row>,
  row: QueryDeepPartialEntity<Row>
): Promise<boolean> {
  const { raw } = await db
    .createQueryBuilder()
    .insert()
    .into(entity)
    .values(row)
    .orIgnore()
    .returning('id')
    .execute();
  return raw.length > 0;
}

/** For an id, made by a client, that another member has used. */
export function idTaken(): Refusal {
  return Refusal.ofField('id', 'This id is taken.');
}
