import { EVENTS_PER_MINUTE, RATE_LIMITS } from '@repfellow/contract';
import { beforeEach, expect, test } from 'vitest';

import { callRoute, httpDriver } from '../../../dev/src/driver/http';
import { startDevServer } from '../../../dev/src/server/startDevServer';
import { RateLimitRow } from '../../src/db/entities';
import { expectRefusal, START, testWorld } from '../support/world';
import {
  addAccount,
  fileReport,
  mailedCode,
  newAddress,
  outcomes,
  PASSWORD,
} from './support';

const world = await testWorld({ rateLimits: true });
const { db, throttle } = world.ctx;
beforeEach(() => db.clear(RateLimitRow));

async function countLimited(times, call) {
  const results = await outcomes(
    Array.from({ length: times }, (_, n) => call(n))
  );
  return results.filter((text) => text.startsWith('Too many tries')).length;
}

test('sign-in tries count for an account across two servers, and spare its neighbours', async ({
  onTestFinished,
}) => {
  const second = await startDevServer({
    databaseUrl: world.databaseUrl,
    rateLimits: true,
    now: START,
  });
  onTestFinished(() => second.stop());
  const servers = [world.guest, httpDriver(second.url)];
  const [kim, neighbour] = [await addAccount(world), await addAccount(world)];
  const spellings = [
    kim.credentials.email,
    ` ${kim.credentials.email.toUpperCase()}`,
  ];

  expect(
    await countLimited(RATE_LIMITS.signIn.perAccount + 4, (n) =>
      servers[n % 2].signIn({ email: spellings[n % 2], password: 'wrong' })
    )
  ).toBe(4);
  const response = await callRoute(
    world.url,
    undefined,
    'signIn',
    kim.credentials
  );
  expect(response.status).toBe(429);
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  await world.guest.signIn(neighbour.credentials);
});

test('an address gets only so many mails', async () => {
  const email = newAddress();
  const { perAccount } = RATE_LIMITS.mailedCodes;
  expect(
    await countLimited(perAccount + 2, () =>
      world.guest.requestReset({ email })
    )
  ).toBe(2);
  await expectRefusal(
    world.guest.signUp({ email, password: PASSWORD }),
    'rate_limited'
  );
  expect(world.mailbox.sentTo(email)).toHaveLength(perAccount);
});

test('a new code brings no new guesses once the day’s are used', async () => {
  const credentials = { email: newAddress(), password: PASSWORD };
  const first = await world.guest.requestReset(credentials);
  await countLimited(RATE_LIMITS.codeTries.perAccount, () =>
    world.guest.verifyReset({ ...first, code: '000000', password: PASSWORD })
  );

  const { ticket } = await world.guest.signUp(credentials);
  await expectRefusal(
    world.guest.verifySignUp({
      ticket,
      code: mailedCode(world, credentials.email),
    }),
    'rate_limited'
  );
});

test('a member files only so many reports', async () => {
  const [kim, target] = [await world.member(), await world.member()];
  expect(
    await countLimited(RATE_LIMITS.reports.perAccount + 1, () =>
      fileReport(kim, target)
    )
  ).toBe(1);
});

test.each([
  [
    'IPv4 address, however written,',
    (n) => (n % 2 ? '192.0.2.1' : '::ffff:192.0.2.1'),
    '::ffff:192.0.2.2',
  ],
  ['IPv6 network', (n) => `2001:db8:0:1::${n}`, '2001:db8:0:2::1'],
])(
  'one %s shares a limit among its accounts',
  async (_, addressOf, elsewhere) => {
    const count = (n, address) =>
      throttle.count('reports', { account: `member ${n}`, address });
    expect(
      await countLimited(RATE_LIMITS.reports.perAddress + 3, (n) =>
        count(n, addressOf(n))
      )
    ).toBe(3);
    await count(0, elsewhere);
  }
);

test('socket events are limited per member and kind, without the database', async () => {
  expect(
    await countLimited(EVENTS_PER_MINUTE.typing + 1, () =>
      throttle.countEvent('typing', 'kim')
    )
  ).toBe(1);
  await throttle.countEvent('message', 'kim');
  await throttle.countEvent('typing', 'ana');
  expect(await db.count(RateLimitRow)).toBe(0);
});
