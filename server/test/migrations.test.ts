import { expect, test } from 'vitest';

import { testWorld } from './support/world';

const world = await testWorld();

test('the migrations build exactly what the entities describe', async () => {
  const { upQueries } = await world.ctx.db.dataSource.driver
    .createSchemaBuilder()
    .log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);
});
