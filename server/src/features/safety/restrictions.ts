import type { Action } from '../../context';
import { ModerationStepRow, UserRow } from '../../db/entities';

type Step = Pick<
  ModerationStepRow,
  'memberId' | 'moderatorId' | 'action' | 'reportId'
>;

const STATUS_AFTER = {
  hide: 'hidden',
  suspend: 'suspended',
  restore: 'active',
} as const;

/** Hides, suspends or restores a member whose lock the caller holds, and records who did. */
export async function changeStanding(
  tx: Action,
  step: Step & { action: keyof typeof STATUS_AFTER }
): Promise<void> {
  const { memberId, action } = step;
  await endRestriction(tx, memberId);
  await tx.db.insert(ModerationStepRow, {
    ...step,
    inForce: action !== 'restore',
    createdAt: tx.now,
  });
  await tx.db.update(
    UserRow,
    { id: memberId },
    { status: STATUS_AFTER[action] }
  );
  tx.afterCommit(() => tx.live.changed([memberId], 'me'));
}

export async function endRestriction(
  tx: Action,
  memberId: string
): Promise<void> {
  await tx.db.update(
    ModerationStepRow,
    { memberId, inForce: true },
    { inForce: false }
  );
}

/** A moderator hears nothing of a report about themselves. */
export async function tellModerators(
  tx: Action,
  aboutId: string
): Promise<void> {
  const moderators = await tx.db.find(UserRow, {
    select: { id: true },
    where: { role: 'moderator' },
  });
  const ids = moderators.map(({ id }) => id).filter((id) => id !== aboutId);
  tx.afterCommit(() => tx.live.changed(ids, 'moderation'));
}
