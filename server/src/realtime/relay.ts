import { randomUUID } from 'node:crypto';
import type { Server } from 'socket.io';

export const RELAY_EVERY_MS = 10;
/** How long a batch waits for an earlier one, which may have been lost. */
const GAP_MS = 1000;

/** What has come from one other server. */
interface Inbox {
  next: number;
  early: Map<number, string>;
}

/**
 * Hands items to `receive` on the other servers, in the order sent. They go in
 * batches, to spare a NOTIFY for each. The adapter lets a small batch overtake
 * a large one, so batches are numbered.
 */
export function relayOver<Item>(
  io: Server,
  receive: (item: Item) => void
): (item: Item) => void {
  const self = randomUUID();
  const unsent: Item[] = [];
  const inboxes: Record<string, Inbox> = {};
  let sent = 0;

  // As JSON text, since the adapter's encoding of a large batch turns each
  // absent field into a null, which the contract refuses.
  function flush(): void {
    io.serverSideEmit('batch', self, sent++, JSON.stringify(unsent.splice(0)));
  }

  function handOn(inbox: Inbox, overdue = 0): void {
    for (const [number, batch] of [...inbox.early].sort(([a], [b]) => a - b)) {
      if (number > Math.max(inbox.next, overdue)) return;
      inbox.early.delete(number);
      inbox.next = Math.max(inbox.next, number + 1);
      (JSON.parse(batch) as Item[]).forEach(receive);
    }
  }

  io.on('batch', (sender: string, number: number, batch: string) => {
    const inbox = (inboxes[sender] ??= { next: 0, early: new Map() });
    inbox.early.set(number, batch);
    handOn(inbox);
    if (inbox.early.has(number)) setTimeout(handOn, GAP_MS, inbox, number);
  });

  return (item) => {
    if (unsent.push(item) === 1) setTimeout(flush, RELAY_EVERY_MS);
  };
}
