import { randomUUID } from 'node:crypto';
import type { Message } from '@repfellow/contract';

import type { Action } from '../../context';
import type { Pair } from '../../db/pair';
import { presentMessage } from './present';

export type MessageDraft = Omit<Message, 'seq' | 'sentAt' | 'readBy'>;

const APPEND = `
  WITH draft AS (
    SELECT *, count(*) OVER (PARTITION BY chat_id ORDER BY position DESC) - 1 AS followers
    FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::text[], $5::text[], $6::uuid[])
      WITH ORDINALITY given(id, chat_id, sender_id, type, text, session_id, position)
  ), chat AS (
    UPDATE chats SET last_seq = last_seq + added.count, last_message_at = $7
    FROM (SELECT chat_id, count(*) FROM draft GROUP BY chat_id) added
    WHERE id = added.chat_id RETURNING chats.*
  ), numbered AS (
    SELECT draft.*, (last_seq - followers)::int AS seq, first_id, second_id
    FROM draft JOIN chat ON chat.id = draft.chat_id
  ), stored AS (
    INSERT INTO messages (id, chat_id, seq, sender_id, type, text, session_id, sent_at)
    SELECT id, chat_id, seq, sender_id, type, text, session_id, $7 FROM numbered
  )
  SELECT seq, first_id AS "firstId", second_id AS "secondId" FROM numbered ORDER BY position`;

const FIELDS = [
  'id',
  'chatId',
  'senderId',
  'type',
  'text',
  'sessionId',
] as const;

/** Numbers, stores and delivers messages in the order given. Checks and pushes are the caller's. */
export async function appendMessages(
  tx: Action,
  drafts: MessageDraft[]
): Promise<Message[]> {
  if (drafts.length === 0) return [];

  const places = await tx.db.query<(Pair & { seq: number })[]>(APPEND, [
    ...FIELDS.map((field) => drafts.map((draft) => draft[field])),
    tx.now,
  ]);
  return places.map(({ seq, firstId, secondId }, position) => {
    const { sessionId = null, ...draft } = drafts[position] as MessageDraft;
    const message = presentMessage({
      ...draft,
      sessionId,
      seq,
      sentAt: tx.now,
    });
    tx.afterCommit(() => tx.live.send([firstId, secondId], 'message', message));
    return message;
  });
}

/** Adds a message as part of a larger action. */
export async function appendMessage(
  tx: Action,
  draft: Omit<MessageDraft, 'id'>
): Promise<void> {
  await appendMessages(tx, [{ ...draft, id: randomUUID() }]);
}
