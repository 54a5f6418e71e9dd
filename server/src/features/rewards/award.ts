import { POINTS } from '@repfellow/contract';

import type { Action } from '../../context';
import { PointEventRow, UserRow } from '../../db/entities';
import { insertNew } from '../../db/insertNew';

/** Writes history and balance together, once per member, reason and occasion. */
export async function awardOnce(
  tx: Action,
  award: Omit<PointEventRow, 'id' | 'createdAt'>
): Promise<void> {
  if (!(await insertNew(tx.db, PointEventRow, { ...award, createdAt: tx.now })))
    return;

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
