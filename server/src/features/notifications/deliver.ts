import { type NoticeContent, SWITCH_OF_NOTICE } from '@repfellow/contract';

import type { Push, PushOutcome } from '../../adapters/push/gateway';
import type { Context } from '../../context';
import type { Claim } from './claim';
import type { Receipt } from './record';

const FIRST_RETRY_MS = 10_000;
const SLOWEST_RETRY_MS = 600_000;

/** Doubles with each failure, and is spread out so that retries don't all arrive together. */
export function retryDelayMs(failures: number, askedMs = 0): number {
  const backoff = Math.min(FIRST_RETRY_MS * 2 ** failures, SLOWEST_RETRY_MS);
  return Math.max(backoff, askedMs) + (Math.random() * backoff) / 4;
}

/** Sends one notice to the member's open apps and phones. It never rejects. */
export async function deliver(ctx: Context, claim: Claim): Promise<Receipt> {
  const { id, noticeId, expiresAt, failures } = claim;
  const receipt: Receipt = { id, retries: [], deadTokens: [] };
  const switchedOn = claim.switches?.[SWITCH_OF_NOTICE[claim.type]] ?? true;
  if (!claim.stillTrue || !switchedOn) return receipt;

  const notice = noticeOf(claim);
  if (claim.deviceToken === null) {
    ctx.live.send([claim.userId], 'notice', { ...notice, id: noticeId });
  }

  const sentAt = ctx.clock.now();
  await Promise.all(
    claim.phones.map(async ({ token, platform }) => {
      const outcome = await attempt(ctx, {
        ...notice,
        token,
        platform,
        collapseId: noticeId,
        expiresAt,
      });
      if (outcome.result === 'dead_token') {
        receipt.deadTokens.push({ token, sentAt });
      } else if (outcome.result === 'retry') {
        const delayMs = retryDelayMs(failures, outcome.afterMs);
        // One that would come too late is cleared away when it expires.
        const dueAt = new Date(
          Math.min(+ctx.clock.now() + delayMs, +expiresAt)
        );
        receipt.retries.push({ id, token, dueAt });
      }
    })
  );
  return receipt;
}

function noticeOf({
  type,
  title,
  body,
  chatId,
  sessionId,
}: Claim): NoticeContent {
  const data = { ...(chatId && { chatId }), ...(sessionId && { sessionId }) };
  return { type, title, body, data };
}

async function attempt(ctx: Context, push: Push): Promise<PushOutcome> {
  let outcome: PushOutcome;
  try {
    outcome = await ctx.pushGateway.send(push);
  } catch (error) {
    outcome = { result: 'retry', reason: String(error) };
  }
  if ('reason' in outcome) {
    const { platform, collapseId } = push;
    ctx.log.warn({ ...outcome, platform, collapseId }, 'push not delivered');
  }
  return outcome;
}
