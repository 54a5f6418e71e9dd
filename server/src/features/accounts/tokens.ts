import { createHash, randomBytes } from 'node:crypto';
import { Refusal } from '@repfellow/contract';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Context } from '../../context';
import { LoginTokenRow, UserRow } from '../../db/entities';
import { columnsOf, queryPrepared } from '../../db/prepared';

export const TOKEN_IDLE_MS = 90 * millisecondsInDay;
/** A socket adds up to a minute, which keeps activity right to within ten. */
const ACTIVITY_STEP_MS = 9 * millisecondsInMinute;

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

export function bearerToken(header: string | undefined): string | undefined {
  return header?.match(/^Bearer +(\S+)$/i)?.[1];
}

export async function issueToken(
  ctx: Context,
  userId: string
): Promise<string> {
  const token = newSecret();
  await ctx.db.insert(LoginTokenRow, {
    hash: hashSecret(token),
    userId,
    lastUsedAt: ctx.clock.now(),
  });
  return token;
}

/** Finds the member behind a token, and records their activity. */
export async function authenticate(
  ctx: Context,
  token: string | undefined
): Promise<{ member: UserRow; tokenHash: string }> {
  const now = ctx.clock.now();
  const tokenHash = hashSecret(token ?? '');
  const [row] = await queryPrepared<UserRow & { lastUsedAt: Date }>(
    ctx.db,
    `SELECT ${columnsOf(ctx.db, UserRow, 'u')}, t.last_used_at AS "lastUsedAt"
     FROM login_tokens t JOIN users u ON u.id = t.user_id
     WHERE t.hash = $1 AND u.status IN ('active', 'hidden')`,
    [tokenHash]
  );
  if (!row || +now - +row.lastUsedAt >= TOKEN_IDLE_MS) {
    throw new Refusal('unauthenticated', 'Please sign in again.');
  }

  const { lastUsedAt, ...member } = row;
  if (Math.abs(+now - +lastUsedAt) >= ACTIVITY_STEP_MS) {
    await ctx.db.update(
      LoginTokenRow,
      { hash: tokenHash },
      { lastUsedAt: now }
    );
  }
  if (Math.abs(+now - +member.lastActiveAt) >= ACTIVITY_STEP_MS) {
    await ctx.db.update(UserRow, { id: member.id }, { lastActiveAt: now });
  }
  return { member, tokenHash };
}
