import { transact } from '../../context';
import { IdentityRow, PasswordRow, UserRow } from '../../db/entities';
import type { MemberContext } from '../../feature';
import { endBuddyLinks } from '../buddies/links';
import { eraseNotices } from '../notifications/erase';
import { eraseProfile } from '../profiles/erase';
import { eraseFromBlockedLists } from '../safety/blocks';
import { endRestriction } from '../safety/restrictions';
import { endCodesOf } from './codes';
import { lockWithBuddies, windDown } from './departure';

/** An empty row stays, as the "Former member" of other people's chats and sessions. */
export function eraseAccount(ctx: MemberContext): Promise<void> {
  return transact(ctx, async (tx) => {
    const { id: userId, email } = await lockWithBuddies(tx, ctx.member.id);
    // First, so that nothing which the later steps send or store has the name.
    await tx.db.update(
      UserRow,
      { id: userId },
      { status: 'deleted', email: null, role: 'member' }
    );
    await eraseProfile(tx, userId);

    await windDown(tx, userId);
    await endBuddyLinks(tx, userId);
    await eraseNotices(tx, userId);
    await eraseFromBlockedLists(tx, userId);
    await endRestriction(tx, userId);

    await tx.db.delete(PasswordRow, { userId });
    await tx.db.delete(IdentityRow, { userId });
    if (email) await endCodesOf(tx, email);
  });
}
