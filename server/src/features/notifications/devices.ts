import { LIMITS, type ParsedInput } from '@repfellow/contract';

import { type Action, transact } from '../../context';
import { DeviceRow, LoginTokenRow } from '../../db/entities';
import type { MemberContext } from '../../feature';
import { lockMembers } from '../profiles/members';

/** A token belongs to the login that registered it last. */
export function registerDevice(
  ctx: MemberContext,
  { token, platform }: ParsedInput<'registerDevice'>
): Promise<void> {
  const { tokenHash } = ctx;
  const userId = ctx.member.id;

  return transact(ctx, async (tx) => {
    await lockMembers(tx, [userId]);
    const login = await tx.db.findOne(LoginTokenRow, {
      where: { hash: tokenHash },
      lock: { mode: 'for_key_share' },
    });
    // A sign-out overtook this call, and would have removed the token anyway.
    if (!login) return;

    await tx.db.upsert(
      DeviceRow,
      { token, platform, userId, tokenHash, updatedAt: tx.now },
      ['token']
    );
    await tx.db.query(
      `DELETE FROM devices WHERE user_id = $1 AND token IN (
         SELECT token FROM devices WHERE user_id = $1
         ORDER BY token = $2 DESC, updated_at DESC OFFSET $3)`,
      [userId, token, LIMITS.devices]
    );
  });
}

export async function forgetDevices(
  tx: Action,
  owner: { userId: string } | { tokenHash: string }
): Promise<void> {
  await tx.db.delete(DeviceRow, owner);
}
