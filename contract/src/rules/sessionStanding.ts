import type { Session } from '../api/sessions';
import { LIMITS } from '../limits';
import { REMINDER_OFFSETS, type ReminderOffset } from '../vocabulary';

const MINUTE_MS = 60_000;

/** The part of a session that its rules read. */
export type SessionFacts = Pick<
  Session,
  | 'proposerId'
  | 'startAt'
  | 'durationMin'
  | 'status'
  | 'revision'
  | 'pendingMove'
  | 'doneBy'
  | 'doneDeadline'
>;

/** Where a session stands for one of its two people. */
export type Standing =
  | 'needs_my_answer'
  | 'needs_their_answer'
  | 'not_answered'
  | 'confirmed'
  | 'move_needs_my_answer'
  | 'move_needs_their_answer'
  | 'needs_my_done'
  | 'needs_their_done'
  | 'completed'
  | 'declined'
  | 'cancelled';

export function sessionEnd(
  session: Pick<Session, 'startAt' | 'durationMin'>
): Date {
  return new Date(
    Date.parse(session.startAt) + session.durationMin * MINUTE_MS
  );
}

function isReached(instant: string | Date, now: Date): boolean {
  return new Date(instant) <= now;
}

/** Applies what time alone does: a move lapses, and one Done becomes enough. */
export function sessionAsOf<Facts extends SessionFacts>(
  session: Facts,
  now: Date
): Facts {
  const { status, doneDeadline, pendingMove } = session;
  if (status === 'confirmed' && doneDeadline && isReached(doneDeadline, now))
    return { ...session, status: 'completed' };

  const hasLapsed =
    pendingMove &&
    (isReached(pendingMove.startAt, now) ||
      isReached(sessionEnd(session), now));
  return hasLapsed ? { ...session, pendingMove: undefined } : session;
}

export function standingOf(
  stored: SessionFacts,
  viewerId: string,
  now: Date
): Standing {
  const session = sessionAsOf(stored, now);
  if (session.status === 'proposed') {
    if (isReached(session.startAt, now)) return 'not_answered';
    return session.proposerId === viewerId
      ? 'needs_their_answer'
      : 'needs_my_answer';
  }
  if (session.status !== 'confirmed') return session.status;

  if (isReached(sessionEnd(session), now)) {
    return session.doneBy.includes(viewerId)
      ? 'needs_their_done'
      : 'needs_my_done';
  }
  if (!session.pendingMove) return 'confirmed';
  return session.pendingMove.byId === viewerId
    ? 'move_needs_their_answer'
    : 'move_needs_my_answer';
}

export function latestStart(now: Date): Date {
  return new Date(new Date(now).setUTCFullYear(now.getUTCFullYear() + 1));
}

/** Why a session can't start then, if it can't. */
export function startProblem(
  startAt: string | Date,
  now: Date
): string | undefined {
  if (isReached(startAt, now)) return 'That time has passed. Pick a later one.';
  return isReached(startAt, latestStart(now))
    ? undefined
    : 'You can plan up to a year ahead.';
}

/** Whether cancelling now leaves a note in the chat. */
export function isLateCancel(
  session: Pick<Session, 'startAt'>,
  now: Date
): boolean {
  const minutesLeft = (Date.parse(session.startAt) - +now) / MINUTE_MS;
  return minutesLeft <= LIMITS.lateCancelHours * 60;
}

/** The chosen offset before the start, else the next shorter one still ahead. */
export function reminderMoment(
  startAt: string | Date,
  chosen: ReminderOffset,
  now: Date
): Date | undefined {
  return REMINDER_OFFSETS.filter((minutes) => minutes <= chosen)
    .map((minutes) => new Date(+new Date(startAt) - minutes * MINUTE_MS))
    .filter((moment) => moment >= now)
    .at(-1);
}
