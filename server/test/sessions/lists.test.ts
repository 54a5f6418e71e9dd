import { isUpcoming, SESSION_STATES } from '@repfellow/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CITIES } from '../../../dev/src/driver/fixtures';
import { sessionRow } from '../../../dev/src/driver/sessions';
import { SessionRow } from '../../src/db/entities';
import { writeCursor } from '../../src/http/paging';
import { allSessions, feb, planners } from '../support/planning';
import { expectRefusal, START, testWorld } from '../support/world';

const world = await testWorld();

test('the pages of Upcoming and Past hold each session once, nearest first', async () => {
  const now = new Date(START);
  const drawn = fc.record({
    hours: fc.integer({ min: -6, max: 6 }),
    status: fc.constantFrom(...SESSION_STATES),
    durationMin: fc.constantFrom(15, 120, 240),
    mine: fc.boolean(),
  });
  const pagesAreWhole = fc.asyncProperty(
    fc.array(drawn, { minLength: 150, maxLength: 250 }),
    async (plans) => {
      const { ana, ben, chatId } = await world.buddies();
      const rows = plans.map(({ hours, mine, ...traits }) =>
        sessionRow({
          ...traits,
          chatId,
          proposerId: mine ? ana.id : ben.id,
          inviteeId: mine ? ben.id : ana.id,
          startAt: new Date(+now + (hours * 60 + 20) * 60_000),
        })
      );
      await world.ctx.db.insert(SessionRow, rows);
      await world.setClock(START);
      const upcoming = await allSessions(ana, 'upcoming');
      const past = await allSessions(ana, 'past');

      expect([...upcoming, ...past].map(({ id }) => id).sort()).toEqual(
        rows.map(({ id }) => id).sort()
      );
      expect(upcoming.filter((session) => !isUpcoming(session, now))).toEqual(
        []
      );
      expect(past.filter((session) => isUpcoming(session, now))).toEqual([]);
      for (const order of [
        upcoming.map(({ startAt }) => Date.parse(startAt)),
        past.map(({ startAt }) => Math.abs(Date.parse(startAt) - +now)),
      ])
        expect(order).toEqual(order.toSorted((a, b) => a - b));
    }
  );
  await fc.assert(pagesAreWhole, { numRuns: 4, endOnFailure: true });
});

test('a made-up cursor is refused, or gives an ordinary page', async () => {
  const { api, id } = await world.member();
  for (const cursor of [
    'x',
    writeCursor([1e300, 0, id]),
    writeCursor([0, 0, 'x']),
  ])
    await expectRefusal(api.listSessions({ cursor }), 'invalid_input');
  for (const far of [-1e13, 1e13])
    expect(
      await api.listSessions({
        when: 'past',
        cursor: writeCursor([far, far, id]),
      })
    ).toEqual({ items: [] });
});

test('the agenda holds this week, and what waits for my answer or my Done', async () => {
  const { ana, ben, agree, propose, bothDone } = await planners(world);
  const completed = await agree(feb(1, '10:00'));
  await propose(feb(1, '18:00'));
  const ended = await agree(feb(2, '07:00'));
  const moving = await agree(feb(4, '07:00'));
  const series = await propose(feb(5, '07:00'), { weeks: 3 });
  await ana.api.cancelSession(await agree(feb(6, '07:00')));
  await ana.api.moveSession({ id: moving.id, startAt: feb(4, '09:00') });
  await world.setClock(feb(3, '09:00'));
  await bothDone(completed);
  await ana.api.markDone(ended);

  const ids = (...sessions: { id: string }[]) =>
    sessions.map(({ id }) => ({ id }));
  expect(await ben.api.getAgenda()).toMatchObject({
    weekStart: feb(1, '00:00'),
    thisWeek: ids(completed, ended, moving, series),
    completedThisWeek: 1,
    awaitingAnswer: ids(moving, series),
    awaitingDone: ids(ended),
  });
  expect(await ana.api.getAgenda()).toMatchObject({
    awaitingAnswer: [],
    awaitingDone: [],
  });
});

test('the agenda’s week is that of the member’s city', async () => {
  const { api } = await world.member({ cityId: CITIES.sydney });
  await world.setClock(feb(7, '13:00'));
  expect(await api.getAgenda()).toMatchObject({
    timeZone: 'Australia/Sydney',
    weekStart: feb(7, '13:00'),
  });
});
