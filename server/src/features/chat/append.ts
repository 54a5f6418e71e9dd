import { randomUUID } from 'node:crypto';
import type { Message } from '@repfellow/contract';

import type { Action } from '../../context';
import { ChatRow, MessageRow } from '../../db/entities';

/** Adds a message as part of a larger action. Pushes are the caller's to queue. */
export async function appendMessage(
  tx: Action,
  draft: Pick<Message, 'chatId' | 'senderId' | 'type' | 'text' | 'sessionId'>
): Promise<void> {
  await tx.db.update(
    ChatRow,
    { id: draft.chatId },
    { lastSeq: () => 'last_seq + 1', lastMessageAt: tx.now }
  );
  const chat = await tx.db.findOneByOrFail(ChatRow, { id: draft.chatId });
  const message = { ...draft, id: randomUUID(), seq: chat.lastSeq };
  await tx.db.insert(MessageRow, { ...message, sentAt: tx.now });
  tx.afterCommit(() =>
    tx.live.send([chat.firstId, chat.secondId], 'message', {
      ...message,
      sentAt: tx.now.toISOString(),
      readBy: [draft.senderId],
    })
  );
}
