import { type KeptMessage, LIMITS } from '@repfellow/contract';
import { Not } from 'typeorm';

import type { Context } from '../../context';
import { ChatRow, MessageRow, RequestRow } from '../../db/entities';
import type { Pair } from '../../db/pair';

/** The last that two members wrote to each other, oldest first. */
export async function lastMessages(
  ctx: Context,
  pair: Pair
): Promise<KeptMessage[]> {
  return [
    ...(await chatMessages(ctx, pair)),
    ...(await requestNotes(ctx, pair)),
  ]
    .sort((a, b) => a.sentAt.localeCompare(b.sentAt))
    .slice(-LIMITS.reportMessages);
}

async function chatMessages(ctx: Context, pair: Pair): Promise<KeptMessage[]> {
  const chat = await ctx.db.findOneBy(ChatRow, pair);
  if (!chat) return [];

  const messages = await ctx.db.find(MessageRow, {
    where: { chatId: chat.id },
    order: { seq: 'DESC' },
    take: LIMITS.reportMessages,
  });
  return messages.reverse().map(({ id, senderId, type, text, sentAt }) => ({
    id,
    senderId,
    type,
    text,
    sentAt: sentAt.toISOString(),
  }));
}

/** A note reaches the chat only once it is accepted, and may be the very thing reported. */
async function requestNotes(
  ctx: Context,
  { firstId, secondId }: Pair
): Promise<KeptMessage[]> {
  const unaccepted = { status: Not('accepted' as const), note: Not('') };
  const requests = await ctx.db.findBy(RequestRow, [
    { ...unaccepted, fromId: firstId, toId: secondId },
    { ...unaccepted, fromId: secondId, toId: firstId },
  ]);
  return requests.map(({ id, fromId, note, createdAt }) => ({
    id,
    senderId: fromId,
    type: 'text',
    text: note,
    sentAt: createdAt.toISOString(),
  }));
}
