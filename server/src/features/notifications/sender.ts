import { setTimeout as pause } from 'node:timers/promises';
import pLimit from 'p-limit';

import type { Context } from '../../context';
import { BATCH, claimDue } from './claim';
import { deliver } from './deliver';
import { OUTBOX_JOB } from './outbox';
import { type Receipt, recordReceipts } from './record';

/** How long a full batch's slow phones may keep the next batch waiting. */
const PATIENCE_MS = 250;
/** The rest after a small batch, in which a busy chat's notices gather into one. */
const GATHER_MS = 25;

interface Sender {
  /** Starts all that is due, and doesn't wait for slow phones. */
  startDue(stopping: AbortSignal): Promise<void>;
  /** Resolves once all that was started is sent and recorded. */
  finish(): Promise<void>;
}

function createSender(ctx: Context): Sender {
  const underWay = new Set<Promise<void>>();
  // Receipts outlast a failed write, so a lost connection repeats no push.
  const unrecorded = new Set<Receipt>();
  const inTurn = pLimit(1);

  async function record(): Promise<void> {
    const receipts = [...unrecorded];
    if (receipts.length === 0) return;
    const held = await recordReceipts(ctx, receipts);
    for (const receipt of receipts) {
      if (!held.includes(receipt.id)) unrecorded.delete(receipt);
    }
  }

  async function startBatch(): Promise<Promise<void>[]> {
    await inTurn(record);
    return (await claimDue(ctx)).map((claim) => {
      const delivery = deliver(ctx, claim).then((receipt) => {
        underWay.delete(delivery);
        unrecorded.add(receipt);
        ctx.wake(OUTBOX_JOB);
      });
      underWay.add(delivery);
      return delivery;
    });
  }

  return {
    async startDue(stopping) {
      let batch = await startBatch();
      while (batch.length === BATCH && !stopping.aborted) {
        await Promise.race([Promise.all(batch), pause(PATIENCE_MS)]);
        batch = await startBatch();
      }
      if (batch.length > 0) await pause(GATHER_MS);
    },
    async finish() {
      await Promise.all(underWay);
      await inTurn(record);
    },
  };
}

const senders = new WeakMap<Context, Sender>();

/** This server's sender. */
export function senderOf(ctx: Context): Sender {
  const sender = senders.get(ctx) ?? createSender(ctx);
  senders.set(ctx, sender);
  return sender;
}
