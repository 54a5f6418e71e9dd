import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import {
  sessionAsOf,
  type SessionFacts,
  type Standing,
  standingOf,
  startProblem,
} from './sessionStanding';

export interface SessionAnswer {
  type: 'confirm' | 'decline';
  byId: string;
  revision: number;
}

export type SessionStep =
  | SessionAnswer
  | { type: 'move'; byId: string; startAt: string }
  | { type: 'cancel' | 'done'; byId: string };

export type SessionAction = SessionStep['type'];

/** The server also keeps the answers given, which tell a repeat from a stale one. */
type Tracked = SessionFacts & { answers?: SessionAnswer[] };

/** What each standing allows, and why it allows nothing else. */
const OPTIONS: Record<Standing, { open: SessionAction[]; otherwise: string }> =
  {
    needs_my_answer: {
      open: ['confirm', 'decline', 'move'],
      otherwise: 'This proposal waits for your answer. Confirm or decline it.',
    },
    needs_their_answer: {
      open: ['move', 'cancel'],
      otherwise: 'This proposal waits for your partner’s answer.',
    },
    not_answered: {
      open: [],
      otherwise: 'This proposal’s time has passed. Plan a new session.',
    },
    confirmed: {
      open: ['move', 'cancel'],
      otherwise: 'This session is confirmed, and no time waits for an answer.',
    },
    move_needs_my_answer: {
      open: ['confirm', 'decline', 'move', 'cancel'],
      otherwise: 'A new time waits for your answer.',
    },
    move_needs_their_answer: {
      open: ['move', 'cancel'],
      otherwise: 'The new time waits for your partner’s answer.',
    },
    needs_my_done: { open: ['done'], otherwise: 'This session has ended.' },
    needs_their_done: { open: [], otherwise: 'This session has ended.' },
    completed: { open: [], otherwise: 'This session is completed.' },
    declined: { open: [], otherwise: 'This session was declined.' },
    cancelled: { open: [], otherwise: 'This session was cancelled.' },
  };

/** The buttons to draw. `transition` accepts exactly these, and repeats. */
export function openActions(
  session: SessionFacts,
  viewerId: string,
  now: Date
): readonly SessionAction[] {
  return OPTIONS[standingOf(session, viewerId, now)].open;
}

/** A proposal is upcoming until it starts, a confirmed session until it ends. */
export function isUpcoming(session: SessionFacts, now: Date): boolean {
  return openActions(session, session.proposerId, now).includes('cancel');
}

/**
 * The session after one person's step. A step that has already taken effect
 * gives the same object back, and one that isn't open throws a `Refusal`.
 */
export function transition<Facts extends Tracked>(
  stored: Facts,
  step: SessionStep,
  now: Date
): Facts {
  const session = sessionAsOf(stored, now);
  const standing = standingOf(session, step.byId, now);
  if (isRepeatedStep(session, step)) return stored;
  if (!OPTIONS[standing].open.includes(step.type))
    throw new Refusal('invalid_state', whyClosed(stored, standing, step));

  const changes = changesOf(session, step, now);
  return changes ? { ...session, ...changes } : stored;
}

/** Whether this very step has already taken effect. */
export function isRepeatedStep(session: Tracked, step: SessionStep): boolean {
  switch (step.type) {
    case 'confirm':
    case 'decline':
      return (session.answers ?? []).some(
        ({ type, byId, revision }) =>
          type === step.type && byId === step.byId && revision === step.revision
      );
    case 'cancel':
      return session.status === 'cancelled';
    case 'done':
      return session.doneBy.includes(step.byId);
    case 'move':
      return isSameTime(session.pendingMove?.startAt, step.startAt);
  }
}

function whyClosed(
  { status, pendingMove }: SessionFacts,
  standing: Standing,
  step: SessionStep
): string {
  if (step.type === 'done' && standing === 'completed')
    return `The ${LIMITS.doneHours} hours to mark this session Done have passed.`;
  if (step.type === 'done' && status === 'confirmed')
    return 'You can mark a session Done once it has ended.';
  if (pendingMove && standing === 'confirmed')
    return 'The suggested time has passed, so the agreed one stands.';
  return OPTIONS[standing].otherwise;
}

function changesOf(
  session: Tracked,
  step: SessionStep,
  now: Date
): Partial<Tracked> | undefined {
  switch (step.type) {
    case 'confirm':
    case 'decline':
      return afterAnswer(session, step);
    case 'move':
      return afterMove(session, step, now);
    case 'cancel':
      return { status: 'cancelled', pendingMove: undefined };
    case 'done':
      return afterDone(session, step.byId, now);
  }
}

function afterAnswer(
  { revision, pendingMove, answers = [] }: Tracked,
  answer: SessionAnswer
): Partial<Tracked> {
  if (answer.revision !== revision) {
    throw new Refusal(
      'invalid_state',
      'The time has changed. Have a look at the new one first.'
    );
  }
  const answered = { answers: [...answers, answer], pendingMove: undefined };
  if (answer.type === 'decline')
    return pendingMove ? answered : { ...answered, status: 'declined' };
  return pendingMove
    ? { ...answered, startAt: pendingMove.startAt }
    : { ...answered, status: 'confirmed' };
}

function afterMove(
  session: SessionFacts,
  { byId, ...move }: { byId: string; startAt: string },
  now: Date
): Partial<SessionFacts> | undefined {
  if (isSameTime(session.startAt, move.startAt)) {
    // Going back to the agreed time takes back one's own suggestion.
    return session.pendingMove?.byId === byId
      ? { pendingMove: undefined }
      : undefined;
  }
  const problem = startProblem(move.startAt, now);
  if (problem) throw Refusal.ofField('startAt', problem);

  const startAt = new Date(move.startAt).toISOString();
  const revision = session.revision + 1;
  return session.status === 'proposed'
    ? { revision, startAt, proposerId: byId }
    : { revision, pendingMove: { startAt, byId } };
}

function afterDone(
  session: SessionFacts,
  byId: string,
  now: Date
): Partial<SessionFacts> {
  const doneBy = [...session.doneBy, byId];
  if (doneBy.length === 2) return { doneBy, status: 'completed' };

  const deadline = new Date(+now + LIMITS.doneHours * 3_600_000);
  return { doneBy, doneDeadline: deadline.toISOString() };
}

function isSameTime(one: string | undefined, other: string): boolean {
  return one !== undefined && Date.parse(one) === Date.parse(other);
}
