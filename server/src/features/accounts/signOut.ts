import { transact } from '../../context';
import { LoginTokenRow } from '../../db/entities';
import type { MemberContext } from '../../feature';

export function signOut(ctx: MemberContext): Promise<void> {
  const { tokenHash } = ctx;
  return transact(ctx, async (tx) => {
    await tx.db.delete(LoginTokenRow, { hash: tokenHash });
    tx.afterCommit(() => tx.live.disconnect(tokenHash));
  });
}
