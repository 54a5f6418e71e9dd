import { randomInt } from 'node:crypto';
import {
  INVITE_ALPHABET,
  INVITE_LENGTH,
  isRefusal,
  readInviteCode,
  Refusal,
} from '@repfellow/contract';

import { type Action, type Context, transact } from '../../context';
import { InviteHolderRow, InviteRow } from '../../db/entities';
import type { MemberContext } from '../../feature';
import { lockMembers } from '../profiles/members';
import { sight } from '../safety/visibility';

/** A member gets their code when they first ask for it. */
export async function getInvite(ctx: MemberContext): Promise<{ code: string }> {
  return transact(ctx, async (tx) => {
    const [{ id: ownerId }] = await lockMembers(tx, [ctx.member.id]);
    const invite = await tx.db.findOneBy(InviteRow, { ownerId });
    return { code: invite?.code ?? (await issueCode(tx, ownerId)) };
  });
}

export function renewInvite(ctx: MemberContext): Promise<{ code: string }> {
  return transact(ctx, async (tx) => {
    const [{ id: ownerId }] = await lockMembers(tx, [ctx.member.id]);
    await tx.db.delete(InviteRow, { ownerId });
    return { code: await issueCode(tx, ownerId) };
  });
}

export async function openInvite(
  ctx: MemberContext,
  code: string
): Promise<{ userId: string; inviteCode: string }> {
  // One answer for a wrong code and for an owner who may not be seen.
  const message = 'This invite doesn’t work. Check it, or ask for a new one.';
  const unknown = new Refusal('not_found', message, {
    fields: { code: message },
  });
  const invite = await ctx.db.findOneBy(InviteRow, { code });
  if (!invite) throw unknown;
  await sight(ctx, ctx.member, invite.ownerId, { invited: true }).catch(
    (error: unknown) => {
      throw isRefusal(error) ? unknown : error;
    }
  );

  await addHolder(ctx, code, ctx.member.id);
  return { userId: invite.ownerId, inviteCode: code };
}

/**
 * Says whether `given` is this member's code. Until the viewer has given it
 * rightly once, each try counts toward the rate limit: if only wrong ones did,
 * a guesser past the limit could still tell the right one. Call it outside a
 * transaction, because counting takes a connection of its own.
 */
export async function holdsInviteCode(
  ctx: Context,
  viewerId: string,
  memberId: string,
  given: string | undefined
): Promise<boolean> {
  if (given === undefined) return false;

  const code = readInviteCode(given) ?? '';
  const right = await ctx.db.existsBy(InviteRow, { code, ownerId: memberId });
  if (!(await ctx.db.existsBy(InviteHolderRow, { code, holderId: viewerId }))) {
    await ctx.throttle.count('inviteCodes', { account: viewerId });
    if (right) await addHolder(ctx, code, viewerId);
  }
  return right;
}

async function issueCode(tx: Action, ownerId: string): Promise<string> {
  const code = Array.from(
    { length: INVITE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]
  ).join('');
  await tx.db.insert(InviteRow, { code, ownerId });
  return code;
}

async function addHolder(
  ctx: Context,
  code: string,
  holderId: string
): Promise<void> {
  // The lock makes this do nothing if the code is being renewed right now.
  await ctx.db.query(
    `INSERT INTO invite_holders (code, holder_id)
     SELECT code, $2 FROM invites WHERE code = $1 FOR KEY SHARE
     ON CONFLICT DO NOTHING`,
    [code, holderId]
  );
}
