import type { Agenda } from '@repfellow/contract';

import { SessionRow } from '../../db/entities';
import { columnsOf, queryPrepared } from '../../db/prepared';
import type { MemberContext } from '../../feature';
import { END_SQL, nearestSql, sessionsStartingIn } from './find';
import { sessionPresenter } from './present';
import { wentUnanswered } from './rows';
import { isoWeekAround } from './wallClock';

// Any more come up as these are dealt with, and are in Upcoming and Past meanwhile.
const MOST_WAITING = 20;

// $1 is the member and $2 the time.
const AWAITING_ANSWER = `(
    (SELECT DISTINCT ON (coalesce(series_id, id)) * FROM sessions
     WHERE invitee_id = $1 AND status = 'proposed' AND start_at > $2
     ORDER BY coalesce(series_id, id), start_at)
    UNION ALL
    SELECT * FROM sessions WHERE move_invitee_id = $1 AND move_start_at > $2 AND ${END_SQL} > $2
  ) s ORDER BY start_at, id`;

const AWAITING_DONE = `(${nearestSql({
  statuses: ['confirmed'],
  where: `start_at < $2 AND ${END_SQL} <= $2 AND $1 <> ALL(done_by) AND coalesce(done_deadline > $2, true)`,
  order: 'DESC',
  limit: MOST_WAITING,
})}) s ORDER BY start_at DESC, id`;

export async function getAgenda(ctx: MemberContext): Promise<Agenda> {
  const { id, timeZone } = ctx.member;
  const now = ctx.clock.now();
  const week = isoWeekAround(now, timeZone);
  const waiting = (source: string): Promise<SessionRow[]> =>
    queryPrepared(
      ctx.db,
      `SELECT ${columnsOf(ctx.db, SessionRow, 's')} FROM ${source} LIMIT ${MOST_WAITING}`,
      [id, now]
    );

  const [planned, toAnswer, toMark] = await Promise.all([
    sessionsStartingIn(ctx, [id], ['proposed', 'confirmed', 'completed'], week),
    waiting(AWAITING_ANSWER),
    waiting(AWAITING_DONE),
  ]);
  const present = await sessionPresenter(ctx, id, [
    ...planned,
    ...toAnswer,
    ...toMark,
  ]);
  const thisWeek = planned
    .filter((row) => !wentUnanswered(row, now))
    .map(present);
  return {
    timeZone,
    weekStart: week.from.toISOString(),
    thisWeek,
    completedThisWeek: thisWeek.filter(
      ({ status, doneBy }) => status === 'completed' && doneBy.includes(id)
    ).length,
    awaitingAnswer: toAnswer.map(present),
    awaitingDone: toMark.map(present),
  };
}
