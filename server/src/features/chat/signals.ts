import { type ClientPayload, Refusal } from '@repfellow/contract';

import type { Context } from '../../context';
import { queryPrepared } from '../../db/prepared';
import { chatClosed, requireSeat } from './access';

export async function showTyping(
  ctx: Context,
  userId: string,
  { chatId }: ClientPayload<'typing'>
): Promise<void> {
  const seat = await requireSeat(ctx, { chatId, userId });
  if (!seat.open) throw chatClosed();
  ctx.live.send([seat.partnerId], 'typing', { chatId, userId });
}

/** Marks this message and all before it as read. A mark never moves back. */
export async function advanceReadMark(
  ctx: Context,
  userId: string,
  { chatId, messageId }: ClientPayload<'read'>
): Promise<void> {
  const now = ctx.clock.now();
  const seat = await requireSeat(ctx, { chatId, userId });
  const [mark] = await queryPrepared<{ seq: number; moved: boolean }>(
    ctx.db,
    `WITH message AS (SELECT seq FROM messages WHERE id = $3 AND chat_id = $1), moved AS (
       INSERT INTO read_marks (chat_id, user_id, seq, read_at) SELECT $1, $2, seq, $4 FROM message
       ON CONFLICT (chat_id, user_id) DO UPDATE SET seq = excluded.seq, read_at = excluded.read_at
       WHERE read_marks.seq < excluded.seq RETURNING seq)
     SELECT seq, EXISTS (TABLE moved) AS moved FROM message`,
    [chatId, userId, messageId, now]
  );
  if (!mark) throw new Refusal('not_found', 'This message isn’t in the chat.');
  if (!mark.moved) return;

  // The reader's own phones clear their count. A former buddy hears nothing.
  ctx.live.send(seat.open ? [userId, seat.partnerId] : [userId], 'read', {
    chatId,
    userId,
    messageId,
    seq: mark.seq,
    at: now.toISOString(),
  });
}
