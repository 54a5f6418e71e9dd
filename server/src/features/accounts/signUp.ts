import { randomUUID } from 'node:crypto';
import {
  type CodeAnswer,
  type Login,
  type ParsedInput,
  Refusal,
} from '@repfellow/contract';

import type { Context } from '../../context';
import { PasswordRow, UserRow } from '../../db/entities';
import { insertNew } from '../../db/insertNew';
import { mailCode, redeemCode } from './codes';
import { hashPassword } from './passwords';
import { admit } from './signIn';

/** Gives the new member's id, or null if the address is taken. */
export async function createAccount(
  ctx: Context,
  {
    email,
    passwordHash,
  }: { email: string | null; passwordHash?: string | null }
): Promise<string | null> {
  const id = randomUUID();
  const now = ctx.clock.now();
  const account = { id, email, createdAt: now, lastActiveAt: now };
  if (!(await insertNew(ctx.db, UserRow, account))) return null;

  if (passwordHash)
    await ctx.db.insert(PasswordRow, { userId: id, hash: passwordHash });
  return id;
}

export async function signUp(
  ctx: Context,
  { email, password }: ParsedInput<'signUp'>
): Promise<{ ticket: string }> {
  const passwordHash = await hashPassword(password);
  return mailCode(ctx, { purpose: 'sign_up', email, passwordHash });
}

export function verifySignUp(ctx: Context, answer: CodeAnswer): Promise<Login> {
  return redeemCode(ctx, 'sign_up', answer, async (tx, request) => {
    const userId = await createAccount(tx, request);
    // The code has proved that the address is the caller's, so they may know.
    if (!userId)
      throw new Refusal(
        'invalid_state',
        'This address already has an account. Go back and sign in.'
      );
    return admit(tx, userId);
  });
}
