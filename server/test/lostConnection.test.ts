import { expect, test } from 'vitest';

import { testWorld } from './support/world';

const world = await testWorld();

test('the server outlives a connection that is cut as it leaves the pool', async () => {
  const { db } = world.ctx;
  const [client, release] = await db.dataSource.driver.obtainMasterConnection();
  const { rows } = await client.query('SELECT pg_backend_pid() AS pid');
  const ended = new Promise((resolve) => client.once('end', resolve));
  await db.query('SELECT pg_terminate_backend($1)', [rows[0].pid]);
  await ended;
  release();

  expect(await world.guest.health()).toEqual({ status: 'ok' });
});
