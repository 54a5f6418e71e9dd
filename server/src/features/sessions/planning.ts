// With whom, and where, a member can plan.
import { Refusal } from '@repfellow/contract';

import type { Context } from '../../context';
import { ChatRow, type UserRow } from '../../db/entities';
import { otherOf } from '../../db/pair';
import { findCity } from '../places/lookup';
import { sight } from '../safety/visibility';

export async function partnerInChat(
  ctx: Context,
  memberId: string,
  id: string
): Promise<string> {
  const chat = await ctx.db.findOneBy(ChatRow, [
    { id, hidden: false, firstId: memberId },
    { id, hidden: false, secondId: memberId },
  ]);
  if (!chat) throw new Refusal('not_found', 'This chat isn’t available.');
  return otherOf(chat, memberId);
}

export async function requireBuddy(
  ctx: Context,
  me: UserRow,
  partnerId: string
): Promise<UserRow> {
  const { member, chatId } = await sight(ctx, me, partnerId);
  if (!chatId)
    throw new Refusal('forbidden', 'You can only plan sessions with buddies.');
  return member;
}

/** The place of a session without a gym. */
export async function homeOf(
  ctx: Context,
  { cityId, timeZone }: UserRow
): Promise<{ timeZone: string; placeName: string }> {
  const city = await findCity(ctx, cityId);
  return { timeZone, placeName: city?.name ?? timeZone };
}
