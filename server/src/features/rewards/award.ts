import { POINTS } from '@repfellow/contract';

import type { Action } from '../../context';
import { PointEventRow, UserRow } from '../../db/entities';

/** Writes history and balance together, once per member, reason and occasion. */
export async function awardOnce(
  tx: Action,
  award: Omit<PointEventRow, 'id' | 'createdAt'>
): Promise<void> {
  const inserted = await tx.db
    .createQueryBuilder()
    .insert()
    .into(PointEventRow)
    .values({ ...award, createdAt: tx.now })
    .orIgnore()
    .execute();
  if (inserted.raw.length === 0) return;

  await tx.db.increment(UserRow, { id: award.userId }, 'points', award.points);
  tx.afterCommit(() => tx.live.changed([award.userId], 'me', 'rewards'));
}

export function awardFirstBuddy(tx: Action, userId: string): Promise<void> {
  return awardOnce(tx, {
    userId,
    reason: 'first_buddy',
    occasion: '',
    points: POINTS.first_buddy,
    sessionId: null,
  });
}
