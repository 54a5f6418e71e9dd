import { earnedBy, POINTS } from '@repfellow/contract';

import type { Action } from '../../context';
import { type SessionRow, UserRow } from '../../db/entities';
import { awardOnce } from '../rewards/award';
import { sessionsStartingIn } from './find';
import { isoWeekAround, midnightOf, readingOf } from './wallClock';

/** Counts a session, already saved as completed, for a member who marked it Done. */
export async function creditSession(
  tx: Action,
  member: UserRow,
  session: SessionRow
): Promise<void> {
  const dayOf = (row: SessionRow): number =>
    midnightOf(readingOf(row.startAt, member.timeZone));
  const week = isoWeekAround(session.startAt, member.timeZone);
  const completed = await sessionsStartingIn(
    tx,
    [member.id],
    ['completed'],
    week
  );
  const thatWeek = completed.filter((row) => row.doneBy.includes(member.id));
  const thatDay = thatWeek.filter((row) => dayOf(row) === dayOf(session));

  for (const reason of earnedBy({
    day: thatDay.length,
    week: thatWeek.length,
  })) {
    const isBonus = reason === 'streak_week';
    await awardOnce(tx, {
      userId: member.id,
      reason,
      points: POINTS[reason],
      occasion: isBonus ? week.monday : session.id,
      sessionId: isBonus ? null : session.id,
    });
  }
  await tx.db.increment(UserRow, { id: member.id }, 'sessionsDone', 1);
  tx.afterCommit(() => tx.live.changed([member.id], 'me'));
}
