import {
  type Login,
  type ParsedInput,
  PROVIDER_NAMES,
  Refusal,
  type SocialProvider,
  Unavailable,
} from '@repfellow/contract';

import type { Identity } from '../../adapters/identityVerifier';
import { type Action, type Context, transact } from '../../context';
import { IdentityRow, SpentNonceRow, UserRow } from '../../db/entities';
import { admit } from './signIn';
import { createAccount } from './signUp';
import { hashSecret } from './tokens';

export async function signInWithProvider(
  ctx: Context,
  { provider, idToken, nonce }: ParsedInput<'signInWithProvider'>
): Promise<Login> {
  const name = PROVIDER_NAMES[provider];
  const identity = await ctx.identityVerifier
    .verify(provider, idToken, ctx.clock.now())
    .catch((cause: unknown) => {
      throw new Unavailable(`We can’t reach ${name} right now.`, { cause });
    });
  const rejected = new Refusal(
    'unauthenticated',
    `Signing in with ${name} didn’t work. Try again, or use your email.`
  );
  if (identity?.nonce !== hashSecret(nonce)) throw rejected;

  return transact(ctx, async (tx) => {
    // Two calls for one person take turns, even before there is a member to lock.
    await tx.db.query(
      'SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))',
      [provider, identity.subject]
    );
    const { nonce: hash, expiresAt } = identity;
    if (await tx.db.existsBy(SpentNonceRow, { hash })) throw rejected;
    await tx.db.insert(SpentNonceRow, { hash, expiresAt });

    return admit(tx, await accountOf(tx, provider, identity));
  });
}

/** The account that this identity has joined, else that of its verified address, else a new one. */
async function accountOf(
  tx: Action,
  provider: SocialProvider,
  { subject, email }: Identity
): Promise<string> {
  const known = await tx.db.findOneBy(IdentityRow, { provider, subject });
  if (known) return known.userId;

  const userId =
    (await createAccount(tx, { email })) ??
    (await tx.db.findOneByOrFail(UserRow, { email: email ?? '' })).id;
  await tx.db.insert(IdentityRow, { provider, subject, userId });
  return userId;
}
