import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  isRefusal,
  openActions,
  sessionAsOf,
  sessionEnd,
  type SessionFacts,
  type SessionStep,
  transition,
} from '../src';

const HOUR = 3_600_000;
const T0 = Date.parse('2027-02-01T09:00:00Z');
const PROPOSAL: SessionFacts = {
  proposerId: 'ana',
  startAt: new Date(T0 + 5 * HOUR).toISOString(),
  durationMin: 60,
  status: 'proposed',
  revision: 1,
  doneBy: [],
};

const tap = fc.record({
  byId: fc.constantFrom('ana', 'ben'),
  type: fc.constantFrom(
    'confirm',
    'confirm',
    'confirm',
    'move',
    'move',
    'done',
    'done',
    'decline',
    'cancel'
  ),
  waitHours: fc.constantFrom(0, 0, 0, 0, 0, 1, 1, 3, 24, 48),
  inHours: fc.integer({ min: -1, max: 6 }),
  staleBy: fc.constantFrom(0, 0, 0, 1),
});

interface Turn {
  before: SessionFacts;
  step: SessionStep;
  now: Date;
  /** Missing if the step was refused. */
  after?: SessionFacts;
}

/** Random lives of one session, with every step that either person tried. */
const life = fc.array(tap, { minLength: 10, maxLength: 30 }).map((taps) => {
  let session = PROPOSAL;
  let now = new Date(T0);
  return taps.map(({ waitHours, inHours, staleBy, ...action }) => {
    now = new Date(+now + waitHours * HOUR);
    const startAt = new Date(+now + inHours * HOUR).toISOString();
    const step = { ...action, startAt, revision: session.revision - staleBy };
    const turn: Turn = { before: session, step, now };
    try {
      session = turn.after = transition(session, step, now);
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
    return turn;
  });
});

const changed = (turn: Turn): turn is Required<Turn> =>
  !!turn.after && turn.after !== turn.before;

function forEveryLife(check: (turns: Turn[]) => void) {
  fc.assert(fc.property(life, check), { numRuns: 500 });
}

function forEveryChange(check: (turn: Required<Turn>) => void) {
  forEveryLife((turns) => turns.filter(changed).forEach(check));
}

test('only a button on screen changes a session', () => {
  forEveryChange(({ before, step, now }) => {
    expect(openActions(before, step.byId, now)).toContain(step.type);
  });
});

test('a button on screen is refused only for a stale revision or a past start', () => {
  forEveryLife((turns) => {
    for (const { before, step, now, after } of turns) {
      if (after || !openActions(before, step.byId, now).includes(step.type))
        continue;
      if (step.type === 'move')
        expect(Date.parse(step.startAt)).toBeLessThanOrEqual(+now);
      else
        expect(step).toMatchObject({
          type: expect.stringMatching(/confirm|decline/),
          revision: before.revision - 1,
        });
    }
  });
});

test('a step that took effect can be repeated for ever after, and a move at once', () => {
  forEveryLife((turns) => {
    const last = turns.at(-1)!;
    const final = last.after ?? last.before;
    for (const { step, now, after } of turns.filter(changed)) {
      expect(transition(after, step, now)).toBe(after);
      if (step.type !== 'move')
        expect(transition(final, step, last.now)).toBe(final);
    }
  });
});

test('a time is agreed only ahead of it, by the person who did not suggest it and has seen it', () => {
  forEveryChange(({ before, step, now, after }) => {
    const isNewlyAgreed =
      after.status === 'confirmed' &&
      (before.status === 'proposed' || after.startAt !== before.startAt);
    if (!isNewlyAgreed) return;

    const offer = before.pendingMove ?? {
      byId: before.proposerId,
      startAt: before.startAt,
    };
    expect(step).toMatchObject({ type: 'confirm', revision: before.revision });
    expect(step.byId).not.toBe(offer.byId);
    expect(after.startAt).toBe(offer.startAt);
    expect(Date.parse(after.startAt)).toBeGreaterThan(+now);
  });
});

test('each new time, and nothing else, raises the revision', () => {
  forEveryChange(({ before, step, after }) => {
    const isNewTime = step.type === 'move' && step.startAt !== before.startAt;
    expect(after.revision).toBe(before.revision + Number(isNewTime));
  });
});

test('a declined, cancelled or completed session never changes again', () => {
  forEveryChange(({ before, now }) => {
    expect(sessionAsOf(before, now).status).toMatch(/proposed|confirmed/);
  });
});

test('Done comes after the end, and completes with both or 48 hours after the first', () => {
  const seen = new Set<number>();
  forEveryChange(({ before, step, now, after }) => {
    if (step.type !== 'done') return;

    seen.add(after.doneBy.length);
    const statusAfter = (ms: number) =>
      sessionAsOf(after, new Date(+now + ms)).status;
    expect(+sessionEnd(before)).toBeLessThanOrEqual(+now);
    expect(statusAfter(48 * HOUR - 1)).toBe(
      after.doneBy.length === 2 ? 'completed' : 'confirmed'
    );
    expect(statusAfter(48 * HOUR)).toBe('completed');
  });
  expect(seen).toEqual(new Set([1, 2]));
});
