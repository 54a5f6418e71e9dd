import type { Message } from '@repfellow/contract';

import type { MessageRow, ReadMarkRow } from '../../db/entities';

/** `marks` are those of the message's own chat. */
export function presentMessage(
  { id, chatId, seq, senderId, type, text, sessionId, sentAt }: MessageRow,
  marks: Pick<ReadMarkRow, 'userId' | 'seq'>[] = []
): Message {
  const readers = marks
    .filter((mark) => mark.userId !== senderId && mark.seq >= seq)
    .map((mark) => mark.userId);
  return {
    id,
    chatId,
    seq,
    senderId,
    type,
    text,
    sessionId: sessionId ?? undefined,
    sentAt: sentAt.toISOString(),
    readBy: [senderId, ...readers],
  };
}
