import { expect, test } from 'vitest';

import { httpDriver } from '../../dev/src/driver/http';
import { startDevServer } from '../../dev/src/server/startDevServer';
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

test('once the relay listens again after a cut, apps are made to reconnect', async () => {
  const kim = await world.member();
  const { socket } = await world.connect(kim);
  const reason = new Promise((resolve) => socket.once('disconnect', resolve));
  const listeners = `FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`;
  await world.ctx.db.query(`SELECT pg_terminate_backend(pid) ${listeners}`);

  // For this reason, unlike a sign-out's, Socket.IO reconnects by itself.
  expect(await reason).toBe('transport close');
  expect(await world.ctx.db.query(`SELECT ${listeners}`)).toHaveLength(1);
});

test('stopping answers a call under way, and then lets its connection go', async () => {
  let deliver;
  const mailer = { send: () => new Promise((resolve) => (deliver = resolve)) };
  const server = await startDevServer({
    databaseUrl: world.databaseUrl,
    services: { mailer },
  });
  const answer = httpDriver(server.url).requestReset({
    email: 'kim@example.com',
  });
  await expect.poll(() => deliver).toBeDefined();

  const stopped = server.stop();
  await expect
    .poll(() =>
      fetch(server.url).then(
        () => 'open',
        () => 'closed'
      )
    )
    .toBe('closed');
  deliver();
  expect(await answer).toHaveProperty('ticket');
  await stopped;
});
