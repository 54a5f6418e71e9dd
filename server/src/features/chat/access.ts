import { Refusal } from '@repfellow/contract';

import type { Context } from '../../context';
import { queryPrepared } from '../../db/prepared';
import { reachableSql } from '../safety/visibility';

/** A member's place in a chat that they may see. */
export interface Seat {
  chatId: string;
  userId: string;
  displayName: string;
  partnerId: string;
  lastSeq: number;
  /** The two are buddies, and can write to each other. */
  open: boolean;
}

/** The one answer for a chat that doesn't exist, is someone else's, or is behind a block. */
export function chatNotFound(): Refusal {
  return new Refusal('not_found', 'This chat isn’t available.');
}

export function chatClosed(): Refusal {
  return new Refusal('forbidden', 'You can only message your buddies.');
}

/** SQL: the chats that a member may see, with `partner_id`, their `ready_today_until`, and `open`. */
export function chatsOfSql(userId: string): string {
  return `SELECT c.*, u.id AS partner_id, u.ready_today_until,
      (b.chat_id IS NOT NULL AND ${reachableSql('u', userId)}) AS open
    FROM chats c
    JOIN users u ON u.id = CASE c.first_id WHEN ${userId} THEN c.second_id ELSE c.first_id END
    LEFT JOIN buddies b ON b.chat_id = c.id
    WHERE ${userId} IN (c.first_id, c.second_id) AND NOT c.hidden`;
}

// The LIMIT keeps each lookup on the chat's own key, whatever the statistics say.
const SEATS = `
  SELECT chat.id AS "chatId", asked.user_id AS "userId", chat.display_name AS "displayName",
    chat.partner_id AS "partnerId", chat.last_seq AS "lastSeq", chat.open
  FROM unnest($1::uuid[], $2::uuid[]) asked(chat_id, user_id), LATERAL (
    SELECT mine.*, me.display_name FROM (${chatsOfSql('asked.user_id')}) mine, users me
    WHERE mine.id = asked.chat_id AND me.id = asked.user_id AND me.status IN ('active', 'hidden')
    LIMIT 1) chat`;

type SeatKey = Pick<Seat, 'chatId' | 'userId'>;

/** Looks up any number of seats in one query. */
export async function findSeats(
  ctx: Context,
  asked: SeatKey[]
): Promise<(key: SeatKey) => Seat | undefined> {
  const rows = await queryPrepared<Seat>(ctx.db, SEATS, [
    asked.map(({ chatId }) => chatId),
    asked.map(({ userId }) => userId),
  ]);
  const seats = new Map(rows.map((seat) => [seat.chatId + seat.userId, seat]));
  return ({ chatId, userId }) => seats.get(chatId + userId);
}

export async function requireSeat(ctx: Context, key: SeatKey): Promise<Seat> {
  const seat = (await findSeats(ctx, [key]))(key);
  if (!seat) throw chatNotFound();
  return seat;
}
