import { type Login, type ParsedInput, Refusal } from '@repfellow/contract';

import { type Action, type Context, transact } from '../../context';
import { PasswordRow, UserRow } from '../../db/entities';
import { lockMembers } from '../profiles/members';
import { presentMe } from '../profiles/present';
import { passwordMatches } from './passwords';
import { issueToken } from './tokens';

function wrongCredentials(): Refusal {
  return new Refusal('unauthenticated', 'The email or password isn’t right.');
}

/** The last step of every way in. The lock makes it take turns with a suspension or deletion. */
export async function admit(tx: Action, userId: string): Promise<Login> {
  const [member] = await lockMembers(tx, [userId]);
  if (member.status === 'deleted') throw wrongCredentials();
  if (member.status === 'suspended')
    throw new Refusal(
      'forbidden',
      'This account was suspended by a moderator, and can’t sign in.'
    );
  return {
    token: await issueToken(tx, userId),
    user: await presentMe(tx, member),
  };
}

export async function signIn(
  ctx: Context,
  { email, password }: ParsedInput<'signIn'>
): Promise<Login> {
  const stored = await ctx.db
    .createQueryBuilder(PasswordRow, 'password')
    .innerJoin(UserRow, 'member', 'member.id = password.userId')
    .where('member.email = :email', { email })
    .getOne();
  const matches = await passwordMatches(stored?.hash, password);
  if (!stored || !matches) throw wrongCredentials();

  return transact(ctx, async (tx) => {
    const login = await admit(tx, stored.userId);
    // A reset may have replaced the password while it was being checked.
    if (!(await tx.db.existsBy(PasswordRow, stored))) throw wrongCredentials();
    return login;
  });
}
