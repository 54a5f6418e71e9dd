import { isRepeatedStep, type SessionStep } from '@repfellow/contract';

import type { Action } from '../../context';
import { SessionRow } from '../../db/entities';
import { lockSession, type Pairing } from './find';
import { sendCards } from './present';
import { factsOf, wentUnanswered } from './rows';

// Keeps a statement under PostgreSQL's 65,535 parameters.
const ROWS_PER_WRITE = 1000;

interface StepScope extends Pairing {
  /** The session that the step is about, and that the caller gets back. */
  session: SessionRow;
  /** The rest of its series; while it is proposed, the weeks that are open with it. */
  otherWeeks: SessionRow[];
}

/** Locks a session, and finds the weeks that a step on it may reach. */
export async function beginStep(
  tx: Action,
  id: string,
  step: SessionStep
): Promise<StepScope> {
  const { session: named, ...pairing } = await lockSession(tx, step.byId, id);
  if (!named.seriesId) return { ...pairing, session: named, otherWeeks: [] };

  const series = await tx.db.find(SessionRow, {
    where: { seriesId: named.seriesId },
    order: { startAt: 'ASC' },
  });
  const weeks = series.filter((week) => !wentUnanswered(week, tx.now));

  // A series' card is its first week, and goes on standing for the weeks ahead.
  const [next] = weeks;
  const passesOn =
    next &&
    wentUnanswered(named, tx.now) &&
    (next.status === 'proposed' || isRepeatedStep(factsOf(next), step));
  const session = passesOn ? next : named;
  const otherWeeks = weeks.filter(
    ({ id, status }) =>
      id !== session.id &&
      (session.status !== 'proposed' || status === 'proposed')
  );
  return { ...pairing, session, otherWeeks };
}

export async function saveSessions(
  tx: Action,
  rows: SessionRow[]
): Promise<void> {
  for (let first = 0; first < rows.length; first += ROWS_PER_WRITE) {
    await tx.db.upsert(SessionRow, rows.slice(first, first + ROWS_PER_WRITE), [
      'id',
    ]);
  }
  sendCards(tx, rows);
}
