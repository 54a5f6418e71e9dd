import {
  type ClientPayload,
  type Message,
  type Refusal,
} from '@repfellow/contract';
import { Any } from 'typeorm';

import { type Action, type Context, transact } from '../../context';
import { MessageRow } from '../../db/entities';
import { idTaken } from '../../db/insertNew';
import { notify, type QueuedNotice } from '../notifications/outbox';
import { chatClosed, chatNotFound, findSeats } from './access';
import { appendMessages, type MessageDraft } from './append';
import { inBatches } from './batches';
import { presentMessage } from './present';

type Typed = ClientPayload<'message'> & { userId: string };

const senders = new WeakMap<Context, (typed: Typed) => Promise<Message>>();

/** Messages that reach a server together share one transaction, and so one commit. */
export async function sendText(
  ctx: Context,
  userId: string,
  payload: ClientPayload<'message'>
): Promise<{ message: Message }> {
  const send =
    senders.get(ctx) ??
    inBatches<Typed, Message>((batch) =>
      transact(ctx, async (tx) => {
        await lockChatMembers(tx, batch);
        // Timed once the locks are held, so that `sentAt` rises with `seq`.
        return storeTexts({ ...tx, now: tx.clock.now() }, batch);
      })
    );
  senders.set(ctx, send);
  return { message: await send({ ...payload, userId }) };
}

async function storeTexts(
  tx: Action,
  batch: Typed[]
): Promise<(Message | Refusal)[]> {
  const seatOf = await findSeats(tx, batch);
  const repeats = await tx.db.findBy(MessageRow, {
    id: Any(batch.map(({ id }) => id)),
  });

  const senderOf = new Map(repeats.map((row) => [row.id, row.senderId]));
  const drafts: MessageDraft[] = [];
  const notices: QueuedNotice[] = [];

  function admit(typed: Typed): Refusal | undefined {
    const { id, chatId, userId, text } = typed;
    const seat = seatOf(typed);
    if (!seat) return chatNotFound();
    if (senderOf.get(id) === userId) {
      // The fault that lost its acknowledgement may have lost its event too.
      tx.afterCommit(() =>
        tx.live.changed([seat.partnerId], 'chats', 'buddies')
      );
      return undefined;
    }
    if (senderOf.has(id)) return idTaken();
    if (!seat.open) return chatClosed();

    senderOf.set(id, userId);
    drafts.push({ id, chatId, senderId: userId, type: 'text', text });
    notices.push({
      userId: seat.partnerId,
      fromId: userId,
      type: 'message',
      title: seat.displayName,
      body: text,
      data: { chatId },
    });
    return undefined;
  }

  const refusals = batch.map(admit);
  const added = await appendMessages(tx, drafts);
  await notify(tx, notices);

  const stored = [...repeats.map((row) => presentMessage(row)), ...added];
  const byId = new Map(stored.map((message) => [message.id, message]));
  return batch.map(
    ({ id }, position) => refusals[position] ?? (byId.get(id) as Message)
  );
}

/** Takes the locks of `lockMembers`, so that a send falls wholly before or after a block. */
async function lockChatMembers(tx: Action, batch: Typed[]): Promise<void> {
  await tx.db.query(
    `SELECT FROM users WHERE id = ANY(ARRAY(
       SELECT unnest(ARRAY[first_id, second_id]) FROM chats WHERE id = ANY($1)))
     ORDER BY id FOR NO KEY UPDATE`,
    [batch.map(({ chatId }) => chatId)]
  );
}
