import type { Action } from '../../context';
import type { UserRow } from '../../db/entities';
import type { MemberContext } from '../../feature';
import { endOfLocalDay } from '../../localTime';
import { buddiesOf } from '../buddies/links';
import { notify } from '../notifications/outbox';
import { editOwnProfile, updateMember } from './edit';

export function setReadyToday(
  ctx: MemberContext,
  ready: boolean
): Promise<UserRow> {
  return editOwnProfile(ctx, async (tx, member) => {
    const until = ready ? endOfLocalDay(tx.now, member.timeZone) : null;
    if (until) await announceOnceADay(tx, member, until);
    return updateMember(tx, member, { readyTodayUntil: until });
  });
}

async function announceOnceADay(
  tx: Action,
  member: UserRow,
  dayEnd: Date
): Promise<void> {
  if (member.readyAnnouncedUntil && member.readyAnnouncedUntil >= tx.now)
    return;

  const buddies = await buddiesOf(tx, member.id);
  if (buddies.length === 0) return;

  await updateMember(tx, member, { readyAnnouncedUntil: dayEnd });
  await notify(
    tx,
    buddies.map(({ userId, chatId }) => ({
      userId,
      fromId: member.id,
      type: 'ready_today',
      title: `${member.displayName} is ready today`,
      body: 'Free too? Plan a workout together.',
      data: { chatId },
      expiresAt: dayEnd,
    }))
  );
}
