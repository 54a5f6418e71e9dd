import { transact } from '../../context';
import { BuddyRow } from '../../db/entities';
import { pairOf } from '../../db/pair';
import type { Feature, MemberContext } from '../../feature';
import { listChats } from '../chat/summaries';
import { lockMembers } from '../profiles/members';
import { cancelSessionsOf } from '../sessions/cancel';
import { endBuddyLinks } from './links';

export const buddies: Feature = {
  routes: {
    listBuddies: (ctx, { cursor }) => listChats(ctx, { open: true, cursor }),
    removeBuddy,
  },
};

async function removeBuddy(
  ctx: MemberContext,
  { userId }: { userId: string }
): Promise<void> {
  const myId = ctx.member.id;
  // A repeat succeeds, and the answer never tells whether a stranger exists.
  if (!(await ctx.db.existsBy(BuddyRow, pairOf(myId, userId)))) return;

  await transact(ctx, async (tx) => {
    await lockMembers(tx, [myId, userId]);
    await cancelSessionsOf(tx, myId, userId);
    await endBuddyLinks(tx, myId, userId);
  });
}
