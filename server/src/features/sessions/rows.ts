// Between stored sessions and the contract's rules.
import {
  sessionEnd,
  type SessionFacts,
  type SessionStep,
  standingOf,
  transition,
} from '@repfellow/contract';

import type { SessionRow } from '../../db/entities';
import { slotAt, type Span } from './wallClock';

export const DEFAULT_REMINDER_MIN = 60;

export type Plan = Pick<
  SessionRow,
  | 'id'
  | 'chatId'
  | 'proposerId'
  | 'inviteeId'
  | 'startAt'
  | 'durationMin'
  | 'timeZone'
  | 'placeName'
  | 'gymId'
  | 'workoutType'
  | 'notes'
>;

export function proposalOf(plan: Plan): SessionRow {
  return {
    ...plan,
    authorId: plan.proposerId,
    slot: slotAt(plan.startAt, plan.timeZone).slot,
    status: 'proposed',
    revision: 1,
    version: 1,
    answers: [],
    moveStartAt: null,
    moveInviteeId: null,
    seriesId: null,
    series: null,
    doneBy: [],
    doneDeadline: null,
    reminderMin: {
      [plan.proposerId]: DEFAULT_REMINDER_MIN,
      [plan.inviteeId]: DEFAULT_REMINDER_MIN,
    },
  };
}

export function participantsOf(row: SessionRow): [string, string] {
  return [row.authorId, partnerIn(row, row.authorId)];
}

export function partnerIn(row: SessionRow, memberId: string): string {
  return row.proposerId === memberId ? row.inviteeId : row.proposerId;
}

export function spanOf({
  startAt,
  durationMin,
}: Pick<SessionRow, 'startAt' | 'durationMin'>): Span {
  return {
    from: startAt,
    until: sessionEnd({ startAt: startAt.toISOString(), durationMin }),
  };
}

/** Back to back is no overlap. */
export function overlaps(one: Span, other: Span): boolean {
  return one.from < other.until && other.from < one.until;
}

export function startingAt(row: SessionRow, startAt: Date): SessionRow {
  return { ...row, startAt, slot: slotAt(startAt, row.timeZone).slot };
}

export function factsOf(
  row: SessionRow
): SessionFacts & Pick<SessionRow, 'answers'> {
  const { proposerId, durationMin, status, revision, answers, doneBy } = row;
  return {
    proposerId,
    durationMin,
    status,
    revision,
    answers,
    doneBy,
    startAt: row.startAt.toISOString(),
    doneDeadline: row.doneDeadline?.toISOString(),
    pendingMove:
      row.moveStartAt && row.moveInviteeId
        ? {
            startAt: row.moveStartAt.toISOString(),
            byId: partnerIn(row, row.moveInviteeId),
          }
        : undefined,
  };
}

export function wentUnanswered(row: SessionRow, now: Date): boolean {
  return standingOf(factsOf(row), row.inviteeId, now) === 'not_answered';
}

/** The row after a step, or nothing if the step changes nothing. */
export function afterStep(
  row: SessionRow,
  step: SessionStep,
  now: Date
): SessionRow | undefined {
  const before = factsOf(row);
  const after = transition(before, step, now);
  if (after === before) return undefined;

  const { startAt, doneDeadline, pendingMove, ...columns } = after;
  return {
    ...startingAt(row, new Date(startAt)),
    ...columns,
    version: row.version + 1,
    inviteeId: partnerIn(row, after.proposerId),
    doneDeadline: doneDeadline ? new Date(doneDeadline) : null,
    moveStartAt: pendingMove ? new Date(pendingMove.startAt) : null,
    moveInviteeId: pendingMove ? partnerIn(row, pendingMove.byId) : null,
  };
}
