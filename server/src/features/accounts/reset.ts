import { type Login, type ParsedInput, Refusal } from '@repfellow/contract';

import type { Context } from '../../context';
import { PasswordRow, UserRow } from '../../db/entities';
import { endCodesOf, mailCode, redeemCode } from './codes';
import { hashPassword } from './passwords';
import { admit } from './signIn';
import { signOutEverywhere } from './signOut';

export function requestReset(
  ctx: Context,
  { email }: ParsedInput<'requestReset'>
): Promise<{ ticket: string }> {
  return mailCode(ctx, { purpose: 'reset', email, passwordHash: null });
}

/** Also gives a first password to a member who came by Apple or Google. */
export async function verifyReset(
  ctx: Context,
  { password, ...answer }: ParsedInput<'verifyReset'>
): Promise<Login> {
  const hash = await hashPassword(password);
  return redeemCode(ctx, 'reset', answer, async (tx, { email }) => {
    const member = await tx.db.findOne(UserRow, {
      where: { email },
      lock: { mode: 'for_no_key_update' },
    });
    if (!member)
      throw new Refusal('invalid_state', 'This account has been deleted.');

    await tx.db.upsert(PasswordRow, { userId: member.id, hash }, ['userId']);
    await endCodesOf(tx, email);
    await signOutEverywhere(tx, member.id);
    return admit(tx, member.id);
  });
}
