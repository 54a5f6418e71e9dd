// With whom, and where, a member can plan.
import { Refusal } from '@repfellow/contract';

import type { Context } from '../../context';
import type { UserRow } from '../../db/entities';
import { requireSeat } from '../chat/access';
import { findCity } from '../places/lookup';

/** Gives the id of the buddy on the chat's other side. */
export async function requireBuddy(
  ctx: Context,
  userId: string,
  chatId: string
): Promise<string> {
  const { open, partnerId } = await requireSeat(ctx, { userId, chatId });
  if (!open)
    throw new Refusal(
      'forbidden',
      'You can only plan sessions with your buddies.'
    );
  return partnerId;
}

/** The place of a session without a gym. */
export async function homeOf(
  ctx: Context,
  { cityId, timeZone }: UserRow
): Promise<{ timeZone: string; placeName: string }> {
  const city = await findCity(ctx, cityId);
  return { timeZone, placeName: city?.name ?? timeZone };
}
