import { expect, test } from 'vitest';

import {
  allSessions,
  cyWith,
  feb,
  outcomesOf,
  planners,
} from '../support/planning';
import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld();

test('a clash names one’s own session, and yields to allowClash', async () => {
  const { ben, propose } = await planners(world);
  const yoga = await (
    await cyWith(world, ben)
  ).agree(feb(2, '07:00'), { workoutType: 'Yoga' });

  // Ana is free then, and learns nothing of Ben's plans.
  const session = await propose(feb(2, '07:30'));
  await expect(ben.api.confirmSession(session)).rejects.toMatchObject({
    code: 'time_clash',
    message: 'You already have Yoga on Tue 2 Feb, 07:00.',
    body: { sessionId: yoga.id },
  });
  expect(
    await ben.api.confirmSession({ ...session, allowClash: true })
  ).toMatchObject({ status: 'confirmed' });
});

test.each([
  ['06:00', 'ok'],
  ['06:01', 'time_clash'],
  ['10:59', 'time_clash'],
  ['11:00', 'ok'],
])('an hour from %s beside 07:00–11:00 is %s', async (time, outcome) => {
  const { agree, propose } = await planners(world);
  await agree(feb(2, '07:00'), { durationMin: 240 });
  expect(await outcomesOf([propose(feb(2, time))])).toEqual([outcome]);
});

test('proposed and cancelled sessions are in nobody’s way', async () => {
  const { ana, agree, propose } = await planners(world);
  await ana.api.cancelSession(await agree(feb(2, '07:00')));
  await propose(feb(2, '07:00'));
  expect(await agree(feb(2, '07:00'))).toMatchObject({ status: 'confirmed' });
});

test('a move is checked for who suggests and who accepts it, but not against itself', async () => {
  const { ana, ben, agree } = await planners(world);
  await (await cyWith(world, ben)).agree(feb(2, '12:00'));
  const { id } = await agree(feb(2, '07:00'));

  await expectRefusal(
    ben.api.moveSession({ id, startAt: feb(2, '12:00') }),
    'time_clash'
  );
  const toNoon = await ana.api.moveSession({ id, startAt: feb(2, '12:00') });
  await expectRefusal(ben.api.confirmSession(toNoon), 'time_clash');

  const nudged = await ben.api.moveSession({ id, startAt: feb(2, '07:30') });
  expect(await ana.api.confirmSession(nudged)).toMatchObject({
    startAt: feb(2, '07:30'),
  });
});

test('a clash in any week of a series is a clash', async () => {
  const { ana, ben, propose } = await planners(world);
  await (await cyWith(world, ana)).agree(feb(17, '07:00'));
  await (await cyWith(world, ben)).agree(feb(23, '07:00'));
  await expectRefusal(
    propose(feb(3, '07:00'), { weeks: 4 }),
    'time_clash',
    /17 Feb/
  );

  const series = await propose(feb(2, '07:00'), { weeks: 4 });
  await expectRefusal(
    ana.api.moveSession({ id: series.id, startAt: feb(3, '07:00') }),
    'time_clash',
    /17 Feb/
  );
  await expectRefusal(ben.api.confirmSession(series), 'time_clash', /23 Feb/);
  const weeks = (await allSessions(ben, 'upcoming')).filter(
    ({ seriesId }) => seriesId
  );
  expect(weeks).toMatchObject(
    Array(4).fill({ status: 'proposed', version: 1 })
  );
});

test('case 13: of overlapping proposals confirmed at the same moment, one is confirmed', async () => {
  const { ben, propose } = await planners(world);
  const cy = await cyWith(world, ben);
  for (const day of [2, 3, 4, 5, 6]) {
    const proposals = [
      await propose(feb(day, '07:00')),
      await cy.propose(feb(day, '07:30')),
    ];
    expect(
      await outcomesOf(
        proposals.map((proposal) => ben.api.confirmSession(proposal))
      )
    ).toEqual(['ok', 'time_clash']);
  }
});
