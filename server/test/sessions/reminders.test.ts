import { expect, test } from 'vitest';

import type { Member } from '../../../dev/src/driver/fixtures';
import { feb, planners } from '../support/planning';
import { testWorld } from '../support/world';

const world = await testWorld();

/** Steps through a day, and gives the times at which a reminder came. */
async function remindedAt(member: Member, day: number, times: string[]) {
  const count = () =>
    world.pushes.sentTo(member.id).filter(({ type }) => type === 'reminder')
      .length;
  const arrivals: string[] = [];
  const before = count();
  for (const time of times) {
    await world.setClock(feb(day, time));
    while (before + arrivals.length < count()) arrivals.push(time);
  }
  return arrivals;
}

const MORNING = [
  '05:55',
  '06:00',
  '06:40',
  '06:45',
  '07:00',
  '07:55',
  '08:00',
  '08:45',
];

test('each person is reminded once, at their own offset', async () => {
  const { ana, ben, agree, pushes } = await planners(world);
  const { id } = await agree(feb(2, '07:00'));
  await ben.api.setReminder({ id, minutes: 15 });

  expect(await remindedAt(ben, 2, MORNING)).toEqual(['06:45']);
  expect(await pushes(ana, 'reminder')).toMatchObject([
    {
      title: 'Leg day with Ben',
      body: 'Tue 2 Feb, 07:00',
      data: { sessionId: id },
      expiresAt: new Date(feb(2, '07:00')),
    },
  ]);
});

test('case 12: a cancelled session reminds nobody, and a moved one only of its new time', async () => {
  const { ana, ben, agree } = await planners(world);
  await ana.api.cancelSession(await agree(feb(2, '07:00')));
  const { id } = await agree(feb(2, '07:00'));
  await ben.api.confirmSession(
    await ana.api.moveSession({ id, startAt: feb(2, '09:00') })
  );

  expect(await remindedAt(ana, 2, MORNING)).toEqual(['08:00']);
});

test('a proposal reminds nobody, and an unanswered move leaves the old reminder', async () => {
  const { ana, agree, propose } = await planners(world);
  await propose(feb(2, '08:00'));
  const { id } = await agree(feb(2, '07:00'));
  await ana.api.moveSession({ id, startAt: feb(2, '09:00') });

  expect(await remindedAt(ana, 2, MORNING)).toEqual(['06:00']);
});

test.each([
  ['05:00', ['06:00']],
  ['06:30', ['06:45']],
  ['06:50', []],
])(
  'a day’s notice of 07:00, confirmed at %s, comes at %j',
  async (now, arrivals) => {
    const { ana, ben, propose } = await planners(world);
    const session = await propose(feb(2, '07:00'));
    await ana.api.setReminder({ id: session.id, minutes: 1440 });
    await world.setClock(feb(2, now));
    await ben.api.confirmSession(session);

    expect(
      await remindedAt(
        ana,
        2,
        MORNING.filter((time) => time > now)
      )
    ).toEqual(arrivals);
  }
);

test.each([
  [15, ['06:45']],
  [60, []],
  [1440, []],
] as const)(
  'after the 06:00 reminder, choosing %i minutes brings %j',
  async (minutes, arrivals) => {
    const { ana, agree, pushes } = await planners(world);
    const { id } = await agree(feb(2, '07:00'));
    expect(await remindedAt(ana, 2, ['06:00'])).toEqual(['06:00']);

    const { reminderMin } = await ana.api.setReminder({ id, minutes });
    expect(reminderMin[ana.id]).toBe(minutes);
    expect(await remindedAt(ana, 2, MORNING.slice(2))).toEqual(arrivals);
    expect(await pushes(ana, 'mark_done')).toHaveLength(1);
  }
);

test('every week of a series reminds', async () => {
  const { ben, agree } = await planners(world);
  await agree(feb(2, '07:00'), { weeks: 3 });
  for (const day of [2, 9, 16])
    expect(await remindedAt(ben, day, MORNING)).toEqual(['06:00']);
});

test('both are asked to mark Done when the session ends', async () => {
  const { ana, ben, agree, pushes } = await planners(world);
  await agree(feb(2, '07:00'), { durationMin: 90 });
  await world.setClock(feb(2, '08:25'));
  expect(await pushes(ana, 'mark_done')).toEqual([]);

  await world.setClock(feb(2, '08:30'));
  expect(await pushes(ana, 'mark_done')).toMatchObject([
    { title: 'How was Leg day with Ben?' },
  ]);
  expect(await pushes(ben, 'mark_done')).toHaveLength(1);
});
