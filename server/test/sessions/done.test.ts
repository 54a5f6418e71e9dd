import { expect, onTestFinished, test, vi } from 'vitest';

import { feb, outcomesOf, planners } from '../support/planning';
import { expectRefusal, testWorld } from '../support/world';

// Without their timers, jobs run only when a test sets the clock.
vi.useFakeTimers({ toFake: ['setInterval'] });
const world = await testWorld();
vi.useRealTimers();

test('Done is for confirmed sessions that have ended', async () => {
  const { ana, agree, propose } = await planners(world);
  const unanswered = await propose(feb(2, '05:00'));
  const session = await agree(feb(2, '07:00'));
  await world.setClock(feb(2, '07:55'));

  await expectRefusal(
    ana.api.markDone(session),
    'invalid_state',
    /once it has ended/
  );
  await expectRefusal(ana.api.markDone(unanswered), 'invalid_state');
});

test('case 15: both mark Done at the same moment, each twice', async () => {
  const { ana, ben, agree } = await planners(world);
  const { id } = await agree(feb(2, '07:00'));
  await world.setClock(feb(2, '08:00'));

  const taps = [ana, ben, ana, ben].map(({ api }) => api.markDone({ id }));
  expect(await outcomesOf(taps)).toEqual(Array(4).fill('ok'));
  for (const { api } of [ana, ben]) {
    expect(await api.getSession({ id })).toMatchObject({
      status: 'completed',
      version: 4,
    });
    expect(await api.getMe()).toMatchObject({ points: 10, sessionsDone: 1 });
    expect((await api.getRewards()).items).toHaveLength(1);
  }
});

async function markedByAna() {
  const pair = await planners(world);
  const { id } = await pair.agree(feb(2, '07:00'));
  await world.setClock(feb(2, '20:00'));
  await pair.ana.api.markDone({ id });
  return { ...pair, id };
}

test('the 48 hours run from the first Done, and the other person is told the deadline', async () => {
  const { ana, ben, id, pushes } = await markedByAna();
  expect((await pushes(ben, 'mark_done')).at(-1)).toMatchObject({
    title: 'Ana marked Leg day Done',
    body: 'Mark it Done by Thu 4 Feb, 20:00 to make it count.',
  });

  await world.setClock(feb(4, '19:55'));
  expect(await ana.api.getMe()).toMatchObject({ points: 0 });
  expect(await ben.api.markDone({ id })).toMatchObject({ status: 'completed' });
});

test('after 48 hours the session completes for the one who marked it', async () => {
  const { ana, ben, id } = await markedByAna();
  const socket = await world.connect(ben);
  await world.setClock(feb(4, '20:05'));

  await expect
    .poll(() => socket.received('session_card'))
    .toMatchObject([{ status: 'completed' }]);
  await expectRefusal(ben.api.markDone({ id }), 'invalid_state', /48 hours/);
  expect(await ana.api.markDone({ id })).toMatchObject({ doneBy: [ana.id] });
  expect(await ana.api.getMe()).toMatchObject({ points: 10, sessionsDone: 1 });
  expect(await ben.api.getMe()).toMatchObject({ points: 0, sessionsDone: 0 });
});

test('the deadline holds at once, before any job has run', async () => {
  const { ana, ben, id } = await markedByAna();
  const clock = vi
    .spyOn(world.ctx.clock, 'now')
    .mockReturnValue(new Date(feb(4, '20:05')));
  onTestFinished(() => clock.mockRestore());

  await expectRefusal(ben.api.markDone({ id }), 'invalid_state', /48 hours/);
  expect(await ben.api.getAgenda()).toMatchObject({
    awaitingDone: [],
    completedThisWeek: 0,
  });
  expect(await ana.api.getAgenda()).toMatchObject({ completedThisWeek: 1 });
  expect(await ben.api.getSession({ id })).toMatchObject({
    status: 'completed',
    version: 3,
  });

  const reads = await Promise.all([ana.api.getRewards(), ana.api.getRewards()]);
  expect(reads).toMatchObject([{ points: 10 }, { points: 10 }]);
  expect(await ana.api.getMe()).toMatchObject({ sessionsDone: 1 });
});
