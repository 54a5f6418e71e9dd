import {
  badgesAt,
  type ParsedInput,
  type PointEntry,
  type RouteOutput,
} from '@repfellow/contract';
import { z } from 'zod';

import { queryPrepared } from '../../db/prepared';
import type { MemberContext } from '../../feature';
import { readCursor, toPage } from '../../http/paging';
import { contactsOf } from '../safety/visibility';
import { completeOverdue } from '../sessions/done';

const PAGE_SIZE = 30;

type HistoryRow = Pick<PointEntry, 'id' | 'reason' | 'points'> & {
  balance: number;
  createdAt: Date;
  sessionId: string | null;
  workoutType: string | null;
  partnerId: string | null;
};

export async function getRewards(
  ctx: MemberContext,
  { cursor }: ParsedInput<'getRewards'>
): Promise<RouteOutput<'getRewards'>> {
  const { id } = ctx.member;
  const before = readCursor(z.int(), cursor) ?? Number.MAX_SAFE_INTEGER;
  await completeOverdue(ctx, id);

  // One statement reads balance and history, so no award can come between them.
  // The row comparison and the subquery keep it reading the member's index in order.
  const rows = await queryPrepared<HistoryRow>(
    ctx.db,
    `SELECT e.id, e.reason, e.points, e.created_at AS "createdAt", e.session_id AS "sessionId",
       s.workout_type AS "workoutType", coalesce(nullif(s.proposer_id, $1), s.invitee_id) AS "partnerId",
       (SELECT points FROM users WHERE id = $1) AS balance
     FROM point_events e LEFT JOIN sessions s ON s.id = e.session_id
     WHERE e.user_id = $1 AND (e.user_id, e.id) < ($1, $2)
     ORDER BY e.id DESC LIMIT (SELECT ${PAGE_SIZE + 1})`,
    [id, before]
  );
  const page = toPage(rows, PAGE_SIZE, (last) => Number(last.id));
  const contact = await contactsOf(
    ctx,
    id,
    page.items.flatMap((row) => row.partnerId ?? [])
  );
  const points = rows[0]?.balance ?? ctx.member.points;

  return {
    ...page,
    points,
    badges: badgesAt(points),
    items: page.items.map((row) => ({
      id: row.id,
      reason: row.reason,
      points: row.points,
      createdAt: row.createdAt.toISOString(),
      sessionId: row.sessionId ?? undefined,
      workoutType: row.workoutType ?? undefined,
      partnerName: row.partnerId
        ? contact(row.partnerId).displayName
        : undefined,
    })),
  };
}
