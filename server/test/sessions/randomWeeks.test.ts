// Two people do random things as the clock jumps.
import { randomUUID } from 'node:crypto';
import {
  isRefusal,
  isUpcoming,
  openActions,
  REMINDER_OFFSETS,
  type Session,
} from '@repfellow/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CITIES, type Member } from '../../../dev/src/driver/fixtures';
import { PointEventRow } from '../../src/db/entities';
import { pointsOwed, reminderLedger } from '../support/owed';
import { allSessions, planners } from '../support/planning';
import { START, testWorld } from '../support/world';

const world = await testWorld();
const MINUTE = 60_000;
const QUARTER = 15 * MINUTE;

const WEIGHTS = {
  jump: 1,
  tick: 22,
  propose: 10,
  confirm: 18,
  done: 14,
  move: 7,
  remind: 5,
  decline: 1,
  cancel: 1,
};
const deed = fc.record({
  kind: fc.oneof(
    ...Object.entries(WEIGHTS).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind as keyof typeof WEIGHTS),
      weight,
    }))
  ),
  byAna: fc.boolean(),
  pick: fc.nat(),
  /** Acts on any session, whether or not this person has the button. */
  blind: fc.constantFrom(true, ...Array<boolean>(7).fill(false)),
  quarters: fc.constantFrom(1, 2, 3, 5, 6, 7, 8, 9, 10, 12, 200),
  weeks: fc.constantFrom(null, null, null, null, 3),
  minutes: fc.constantFrom(...REMINDER_OFFSETS),
  insist: fc.boolean(),
});
type Deed = typeof deed extends fc.Arbitrary<infer Drawn> ? Drawn : never;

function perform(
  [one, other]: [Member, Member],
  chatId: string,
  sessions: Session[],
  deed: Deed,
  now: number
) {
  const { kind, weeks, minutes, insist } = deed;
  const startAt = new Date(
    (Math.floor(now / QUARTER) + deed.quarters) * QUARTER
  ).toISOString();
  if (kind === 'jump' || kind === 'tick') return;
  if (kind === 'propose')
    return one.api.proposeSession({
      id: randomUUID(),
      chatId,
      startAt,
      weeks,
      durationMin: 30,
      workoutType: 'Run',
      allowClash: insist,
    });

  const mayAct = (session: Session, { id }: Member) =>
    deed.blind ||
    (kind === 'remind'
      ? isUpcoming(session, new Date(now))
      : openActions(session, id, new Date(now)).includes(kind));
  const targets = sessions.filter(
    (session) => mayAct(session, one) || mayAct(session, other)
  );
  // Mostly the nearest, so that a run lives to see what comes of it.
  const target = targets[deed.blind ? deed.pick % targets.length : 0];
  if (!target) return;

  const { api } = mayAct(target, one) ? one : other;
  const call = {
    confirm: api.confirmSession,
    decline: api.declineSession,
    move: api.moveSession,
    cancel: api.cancelSession,
    done: api.markDone,
    remind: api.setReminder,
  }[kind];
  return call({
    ...target,
    startAt,
    minutes,
    allowClash: insist,
    andLater: insist,
  });
}

/** A tick stops just after the next end or possible reminder, of abandoned times too. */
function quartersToWait(
  { kind, quarters }: Deed,
  starts: Set<string>,
  now: number
) {
  if (kind !== 'tick') return kind === 'jump' ? quarters : 0;

  const waits = [...starts]
    .flatMap((start) =>
      [1440, 60, 15, -30].map(
        (minutes) => Date.parse(start) - minutes * MINUTE - now
      )
    )
    .filter((wait) => wait > 0);
  return waits.length > 0 ? Math.ceil(Math.min(...waits) / QUARTER) : 0;
}

test(
  'no reminder is stale, missing or doubled, and points equal their history',
  { timeout: 600_000 },
  async () => {
    const totals = { reminders: 0, points: 0 };

    const staysRight = fc.asyncProperty(
      fc.array(deed, { minLength: 160, maxLength: 160 }),
      async (deeds) => {
        // Starts fall on quarter hours and the clock stays between them, so that it
        // can run on during a step without passing anything.
        let now = Date.parse(START) + MINUTE;
        await world.setClock(new Date(now));
        const { ana, ben, chatId, pushes } = await planners(
          world,
          {},
          { cityId: CITIES.sydney }
        );
        const people = [
          {
            ...ana,
            timeZone: 'Europe/London',
            remindersDue: reminderLedger(ana.id),
          },
          {
            ...ben,
            timeZone: 'Australia/Sydney',
            remindersDue: reminderLedger(ben.id),
          },
        ];
        const startsSeen = new Set<string>();
        let sessions: Session[] = [];

        for (const deed of deeds) {
          now += 5000 + quartersToWait(deed, startsSeen, now) * QUARTER;
          await world.setClock(new Date(now));
          await perform(
            deed.byAna ? [ana, ben] : [ben, ana],
            chatId,
            sessions,
            deed,
            now
          )?.catch((error) => {
            if (!isRefusal(error)) throw error;
          });
          sessions = [
            ...(await allSessions(ana, 'upcoming')),
            ...(await allSessions(ana, 'past')),
          ];
          for (const { startAt } of sessions) startsSeen.add(startAt);

          for (const person of people) {
            const sent = await pushes(person, 'reminder');
            expect(
              sent
                .map(
                  ({ data, expiresAt }) =>
                    `${data.sessionId} ${expiresAt.toISOString()}`
                )
                .sort()
            ).toEqual(person.remindersDue(sessions, now));

            const { points } = await person.api.getMe();
            expect(points).toBe(
              pointsOwed(person.id, person.timeZone, sessions)
            );
            expect(
              (await world.ctx.db.sum(PointEventRow, 'points', {
                userId: person.id,
              })) ?? 0
            ).toBe(points);
          }
        }
        totals.reminders += (await pushes(ana, 'reminder')).length;
        totals.points += (await ana.api.getMe()).points;
      }
    );

    await fc.assert(staysRight, {
      numRuns: 3,
      unbiased: true,
      endOnFailure: true,
    });
    expect(totals.reminders).toBeGreaterThan(0);
    expect(totals.points).toBeGreaterThan(0);
  }
);
