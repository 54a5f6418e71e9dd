import { afterAll, expect, test } from 'vitest';

import { socketDriver } from '../../dev/src/driver/socket';
import { startDevServer } from '../../dev/src/server/startDevServer';
import { START, testWorld } from './support/world';

const world = await testWorld({ rateLimits: true });
const second = await startDevServer({
  databaseUrl: world.databaseUrl,
  now: START,
  rateLimits: true,
  services: { photoStore: world.ctx.photoStore },
});
afterAll(() => second.stop());

test('events and disconnections reach a socket on the other server', async () => {
  const kim = await world.member();
  const phone = await socketDriver(second.url, kim.token);
  world.ctx.live.changed([kim.id], 'me');
  await expect
    .poll(() => phone.received('changed'))
    .toEqual([{ lists: ['me'] }]);
  world.ctx.live.disconnect(kim.id);
  await expect.poll(() => phone.socket.connected).toBe(false);
});
