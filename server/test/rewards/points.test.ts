import { expect, test } from 'vitest';

import { CITIES, type Member } from '../../../dev/src/driver/fixtures';
import { transact } from '../../src/context';
import { awardOnce } from '../../src/features/rewards/award';
import { feb, planners } from '../support/planning';
import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld();

async function awardsOf({ api }: Member) {
  return (await api.getRewards()).items.map(({ points }) => points).reverse();
}

/** Agrees on all of them, and then lets the month pass. */
async function held(
  { agree }: Awaited<ReturnType<typeof planners>>,
  starts: string[]
) {
  const sessions = [];
  for (const startAt of starts) sessions.push(await agree(startAt));
  await world.setClock(feb(20, '12:00'));
  return sessions;
}

test('the third session of a day earns no 10, but counts toward the week', async () => {
  const pair = await planners(world);
  const starts = [
    feb(2, '07:00'),
    feb(2, '12:00'),
    feb(2, '23:30'),
    feb(3, '07:00'),
  ];
  for (const session of await held(pair, starts)) await pair.bothDone(session);

  expect(await awardsOf(pair.ana)).toEqual([10, 10, 20, 10]);
  expect(await pair.ana.api.getMe()).toMatchObject({
    points: 50,
    sessionsDone: 4,
  });
  expect((await pair.ana.api.getRewards()).badges).toEqual([
    { threshold: 50, earned: true },
    { threshold: 200, earned: false },
    { threshold: 500, earned: false },
  ]);
});

test('the bonus comes once in each ISO week', async () => {
  const pair = await planners(world);
  const starts = [2, 3, 4, 5, 6, 7, 8, 9, 14].map((day) => feb(day, '07:00'));
  for (const session of await held(pair, starts)) await pair.bothDone(session);

  expect(await awardsOf(pair.ben)).toEqual([
    10, 10, 10, 20, 10, 10, 10, 10, 10, 10, 20,
  ]);
});

test('day and week are each member’s own', async () => {
  const pair = await planners(world, {}, { cityId: CITIES.sydney });
  // All on Sunday in London. In Sydney the last is on Monday.
  const starts = [feb(7, '08:00'), feb(7, '10:00'), feb(7, '14:00')];
  for (const session of await held(pair, starts)) await pair.bothDone(session);

  expect(await awardsOf(pair.ana)).toEqual([10, 10, 20]);
  expect(await awardsOf(pair.ben)).toEqual([10, 10, 10]);
});

test('only the sessions that a member marked Done count for them', async () => {
  const pair = await planners(world);
  const [first, ...rest] = await held(
    pair,
    ['07:00', '09:00', '11:00'].map((time) => feb(2, time))
  );
  await pair.ana.api.markDone(first!);
  await world.setClock(feb(23, '12:00'));
  for (const session of rest) await pair.bothDone(session);

  expect(await awardsOf(pair.ana)).toEqual([10, 10, 20]);
  expect(await awardsOf(pair.ben)).toEqual([10, 10]);
});

test('the cap and the bonus hold when sessions complete at the same moment', async () => {
  const pair = await planners(world);
  const sessions = await held(
    pair,
    ['07', '09', '11', '13', '15'].map((hour) => feb(2, `${hour}:00`))
  );
  await Promise.all(sessions.map(pair.bothDone));

  expect(await awardsOf(pair.ana)).toEqual([10, 10, 20]);
});

test('the history comes in pages, newest first, and adds up to the balance', async () => {
  const { api, id } = await world.member();
  await transact(world.ctx, async (tx) => {
    for (let points = 1; points <= 40; points++)
      await awardOnce(tx, {
        userId: id,
        reason: 'streak_week',
        occasion: String(points),
        points,
        sessionId: null,
      });
  });

  const first = await api.getRewards();
  const second = await api.getRewards({ cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ points }) => points)).toEqual(
    Array.from({ length: 40 }, (_, index) => 40 - index)
  );
  expect([first.points, second.nextCursor]).toEqual([820, undefined]);
  await expectRefusal(api.getRewards({ cursor: 'nonsense' }), 'invalid_input');
});
