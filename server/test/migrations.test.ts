import { expect, test } from 'vitest';

import { testWorld } from './support/world';

const world = await testWorld();

test('the migrations build exactly what the entities describe', async () => {
  const { upQueries } = await world.ctx.db.dataSource.driver
    .createSchemaBuilder()
    .log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

test('they also build the indexes that TypeORM leaves to hand-written SQL', async () => {
  const { db } = world.ctx;
  const declared = db.dataSource.entityMetadatas.flatMap(({ indices }) =>
    indices.map(({ name }) => ({ name }))
  );
  expect(await db.query('SELECT indexname AS name FROM pg_indexes')).toEqual(
    expect.arrayContaining(declared)
  );
});
