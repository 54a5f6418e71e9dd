import type { FindOptionsWhere } from 'typeorm';

import type { Action } from '../../context';
import { BuddyRow } from '../../db/entities';
import { otherOf, pairOf } from '../../db/pair';
import { openChat } from '../chat/lifecycle';
import { awardFirstBuddy } from '../rewards/award';

function linksOf(
  userId: string,
  otherId?: string
): FindOptionsWhere<BuddyRow>[] {
  return otherId
    ? [pairOf(userId, otherId)]
    : [{ firstId: userId }, { secondId: userId }];
}

export async function buddiesOf(
  tx: Action,
  userId: string,
  otherId?: string
): Promise<{ userId: string; chatId: string }[]> {
  const found = await tx.db.findBy(BuddyRow, linksOf(userId, otherId));
  return found.map((link) => ({
    userId: otherOf(link, userId),
    chatId: link.chatId,
  }));
}

/** Has the member's and their buddies' open apps fetch all that a link affects. */
export async function announceToBuddies(
  tx: Action,
  userId: string,
  otherId?: string
): Promise<void> {
  const buddies = await buddiesOf(tx, userId, otherId);
  const members = [userId, ...buddies.map((buddy) => buddy.userId)];
  tx.afterCommit(() => tx.live.changed(members, 'buddies', 'chats', 'members'));
}

/** Makes two members buddies, and gives their chat's id. */
export async function startBuddyLink(
  tx: Action,
  userId: string,
  otherId: string
): Promise<string> {
  const pair = pairOf(userId, otherId);
  const chatId = await openChat(tx, pair);
  await tx.db.insert(BuddyRow, { ...pair, chatId, createdAt: tx.now });
  await awardFirstBuddy(tx, userId);
  await awardFirstBuddy(tx, otherId);
  await announceToBuddies(tx, userId, otherId);
  return chatId;
}

/** Ends the member's link with one buddy, or with all. Their chats become read-only. */
export async function endBuddyLinks(
  tx: Action,
  userId: string,
  otherId?: string
): Promise<void> {
  await announceToBuddies(tx, userId, otherId);
  await tx.db.delete(BuddyRow, linksOf(userId, otherId));
}
