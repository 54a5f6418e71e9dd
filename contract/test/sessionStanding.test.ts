import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  isLateCancel,
  isUpcoming,
  REMINDER_OFFSETS,
  reminderMoment,
  type SessionFacts,
  standingOf,
  startProblem,
} from '../src';

const at = (time: string) => new Date(`2027-02-02T${time}Z`);
const SESSION: SessionFacts = {
  proposerId: 'ana',
  startAt: at('07:00').toISOString(),
  durationMin: 60,
  status: 'confirmed',
  revision: 1,
  doneBy: [],
};
const pendingMove = { startAt: at('09:00').toISOString(), byId: 'ben' };

test.each<[Partial<SessionFacts>, string, string, string, boolean]>([
  [
    { status: 'proposed' },
    '06:59',
    'needs_their_answer',
    'needs_my_answer',
    true,
  ],
  [{ status: 'proposed' }, '07:00', 'not_answered', 'not_answered', false],
  [{}, '07:59', 'confirmed', 'confirmed', true],
  [
    { pendingMove },
    '07:59',
    'move_needs_my_answer',
    'move_needs_their_answer',
    true,
  ],
  [{ pendingMove }, '08:00', 'needs_my_done', 'needs_my_done', false],
  [{ doneBy: ['ana'] }, '08:00', 'needs_their_done', 'needs_my_done', false],
  [{ status: 'cancelled' }, '06:00', 'cancelled', 'cancelled', false],
])(
  '%j at %s is %s for the proposer and %s for the other',
  (traits, time, ...expected) => {
    const session = { ...SESSION, ...traits };
    const now = at(time);
    expect([
      standingOf(session, 'ana', now),
      standingOf(session, 'ben', now),
      isUpcoming(session, now),
    ]).toEqual(expected);
  }
);

test('a start is after now, and up to the same moment next year', () => {
  const now = at('07:00');
  expect(startProblem(now, now)).toMatch(/has passed/);
  expect(startProblem(at('07:00:01'), now)).toBeUndefined();
  expect(startProblem('2028-02-02T07:00:00Z', now)).toBeUndefined();
  expect(startProblem('2028-02-02T07:00:01Z', now)).toMatch(/a year ahead/);
});

test('a cancellation is late from two hours before the start', () => {
  expect(
    ['04:59:59', '05:00', '07:30'].map((time) =>
      isLateCancel(SESSION, at(time))
    )
  ).toEqual([false, true, true]);
});

test('a reminder takes the longest offset, up to the chosen one, that is still ahead', () => {
  const minutesLeft = fc.oneof(
    fc.integer({ min: -5, max: 70 }),
    fc.integer({ min: 1430, max: 1450 })
  );
  fc.assert(
    fc.property(
      minutesLeft,
      fc.constantFrom(...REMINDER_OFFSETS),
      (left, chosen) => {
        const start = at('07:00');
        const moment = reminderMoment(
          start,
          chosen,
          new Date(+start - left * 60_000)
        );
        const offset = moment && (+start - +moment) / 60_000;
        expect(offset).toBe(
          [1440, 60, 15].find((minutes) => minutes <= Math.min(chosen, left))
        );
      }
    ),
    { numRuns: 500 }
  );
});
