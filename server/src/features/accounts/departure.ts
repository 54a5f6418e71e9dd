// What deletion and suspension have in common.
import type { Action } from '../../context';
import { type UserRow } from '../../db/entities';
import { announceToBuddies, buddiesOf } from '../buddies/links';
import { withdrawNoticesOf } from '../notifications/outbox';
import { lockMembers } from '../profiles/members';
import { withdrawRequestsOf } from '../requests/answer';
import { cancelSessionsOf } from '../sessions/cancel';
import { signOutEverywhere } from './signOut';

/** Two buddies who leave at the same moment share rows, so they take turns. */
export async function lockWithBuddies(
  tx: Action,
  userId: string
): Promise<UserRow> {
  const buddies = await buddiesOf(tx, userId);
  const [member] = await lockMembers(tx, [
    userId,
    ...buddies.map((buddy) => buddy.userId),
  ]);
  return member;
}

/** Ends a member's logins, and all that others are waiting on from them. */
export async function windDown(tx: Action, userId: string): Promise<void> {
  await signOutEverywhere(tx, userId);
  await withdrawRequestsOf(tx, userId);
  await cancelSessionsOf(tx, userId);
  await withdrawNoticesOf(tx, userId);
  await announceToBuddies(tx, userId);
}
