import { randomUUID } from 'node:crypto';

import type { Action } from '../../context';
import { ChatRow } from '../../db/entities';
import { type Pair, pairOf } from '../../db/pair';

/** Starts the pair's chat, or brings back the one they had, and gives its id. */
export async function openChat(tx: Action, pair: Pair): Promise<string> {
  const id = (await tx.db.findOneBy(ChatRow, pair))?.id ?? randomUUID();
  await tx.db.upsert(
    ChatRow,
    { id, ...pair, hidden: false, lastMessageAt: tx.now },
    ['id']
  );
  return id;
}

/** Takes the chat from both members until they connect again. */
export async function hideChat(
  tx: Action,
  userId: string,
  otherId: string
): Promise<void> {
  const { affected } = await tx.db.update(
    ChatRow,
    { ...pairOf(userId, otherId), hidden: false },
    { hidden: true }
  );
  if (affected)
    tx.afterCommit(() =>
      tx.live.changed([userId, otherId], 'buddies', 'chats')
    );
}
