import { LIMITS, Refusal, type SessionState } from '@repfellow/contract';
import { subMinutes } from 'date-fns';
import {
  And,
  type FindOptionsWhere,
  In,
  LessThan,
  MoreThanOrEqual,
} from 'typeorm';

import type { Action, Context } from '../../context';
import { SessionRow, type UserRow } from '../../db/entities';
import { lockMembers } from '../profiles/members';
import { partnerIn } from './rows';
import type { Span } from './wallClock';

type Where = FindOptionsWhere<SessionRow>;

export function takingPart(memberIds: string[], where: Where): Where[] {
  return [
    { ...where, proposerId: In(memberIds) },
    { ...where, inviteeId: In(memberIds) },
  ];
}

/** Other people's sessions answer like those that don't exist. */
export async function findOwnSession(
  ctx: Context,
  memberId: string,
  where: { id: string; chatId?: string }
): Promise<SessionRow> {
  const row = await ctx.db.findOneBy(SessionRow, takingPart([memberId], where));
  if (!row) throw new Refusal('not_found', 'This session isn’t available.');
  return row;
}

export interface Pairing {
  me: UserRow;
  partner: UserRow;
}

/** Holding both people also holds all their other sessions still, for the clash check. */
export async function lockSession(
  tx: Action,
  memberId: string,
  id: string
): Promise<Pairing & { session: SessionRow }> {
  const unlocked = await findOwnSession(tx, memberId, { id });
  const [me, partner] = await lockMembers(tx, [
    memberId,
    partnerIn(unlocked, memberId),
  ]);
  const session = await tx.db.findOneByOrFail(SessionRow, { id });
  return { me, partner, session };
}

export function sessionsStartingIn(
  ctx: Context,
  memberIds: string[],
  statuses: SessionState[],
  { from, until }: Span
): Promise<SessionRow[]> {
  return ctx.db.find(SessionRow, {
    where: takingPart(memberIds, {
      status: In(statuses),
      startAt: And(MoreThanOrEqual(from), LessThan(until)),
    }),
    order: { startAt: 'ASC', id: 'ASC' },
  });
}

/** How early a session can have started that is still running then. */
export function earliestStartRunningAt(instant: Date): Date {
  return subMinutes(instant, LIMITS.durationMin.max);
}

export const END_SQL = `start_at + duration_min * interval '1 minute'`;

/**
 * SQL: the first sessions of member $1 in each status and on either side. Each
 * part reads an index in order and stops, however long the member's history is.
 * The limit is a subquery: if the planner saw it, it would expect fewer rows
 * than that, as most members have, and would fetch and sort them all.
 */
export function nearestSql(query: {
  statuses: readonly SessionState[];
  where: string;
  order: 'ASC' | 'DESC';
  limit: number;
}): string {
  const sides = ['proposer_id', 'invitee_id'].map(
    (
      side
    ) => `(SELECT * FROM sessions WHERE ${side} = $1 AND status = wanted AND ${query.where}
      ORDER BY start_at ${query.order} FETCH FIRST (SELECT ${query.limit}) ROWS WITH TIES)`
  );
  return `SELECT found.* FROM unnest('{${query.statuses.join()}}'::text[]) wanted,
    LATERAL (${sides.join(' UNION ALL ')}) found`;
}
