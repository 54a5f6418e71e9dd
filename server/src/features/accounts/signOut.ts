import { type Action, transact } from '../../context';
import { LoginTokenRow } from '../../db/entities';
import type { MemberContext } from '../../feature';
import { forgetDevices } from '../notifications/devices';

export function signOut(ctx: MemberContext): Promise<void> {
  const { tokenHash } = ctx;
  return transact(ctx, async (tx) => {
    await forgetDevices(tx, { tokenHash });
    await tx.db.delete(LoginTokenRow, { hash: tokenHash });
    tx.afterCommit(() => tx.live.disconnect(tokenHash));
  });
}

/** The caller holds the member's lock, so that no sign-in slips past. */
export async function signOutEverywhere(
  tx: Action,
  userId: string
): Promise<void> {
  await forgetDevices(tx, { userId });
  await tx.db.delete(LoginTokenRow, { userId });
  tx.afterCommit(() => tx.live.disconnect(userId));
}
