import { Refusal } from '@repfellow/contract';

import { type Action, transact } from '../../context';
import { UserRow } from '../../db/entities';
import type { MemberContext } from '../../feature';
import { buddiesOf } from '../buddies/links';
import { lockMembers } from './members';

/** A transaction on the caller's own profile. Their other phones and their buddies' open lists follow it. */
export function editOwnProfile<Result>(
  ctx: MemberContext,
  edit: (tx: Action, member: UserRow) => Promise<Result>
): Promise<Result> {
  return transact(ctx, async (tx) => {
    const [member] = await lockMembers(tx, [ctx.member.id]);
    // A deletion that took the lock first must not be filled in again.
    if (member.status === 'deleted')
      throw new Refusal('unauthenticated', 'This account has been deleted.');

    const buddyIds = (await buddiesOf(tx, member.id)).map(
      ({ userId }) => userId
    );
    tx.afterCommit(() => {
      tx.live.changed([member.id], 'me', 'members');
      tx.live.changed(buddyIds, 'buddies', 'members', 'sessions');
    });
    return edit(tx, member);
  });
}

export async function updateMember(
  tx: Action,
  member: UserRow,
  changes: Partial<UserRow>
): Promise<UserRow> {
  await tx.db.update(UserRow, { id: member.id }, changes);
  return { ...member, ...changes };
}
