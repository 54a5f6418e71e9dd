import {
  LIMITS,
  Refusal,
  type RequestOutcome,
  type RequestState,
} from '@repfellow/contract';
import { addHours } from 'date-fns';
import { In, MoreThan } from 'typeorm';

import { type Action, transact } from '../../context';
import { ChatRow, RequestRow, type UserRow } from '../../db/entities';
import { pairKey, pairOf } from '../../db/pair';
import type { MemberContext } from '../../feature';
import { startBuddyLink } from '../buddies/links';
import { appendMessage } from '../chat/append';
import { notify } from '../notifications/outbox';
import { lockMembers } from '../profiles/members';
import { contactsOf } from '../safety/visibility';

/** How long the sender waits, after each answer, before asking again. */
const WAIT_DAYS = {
  accepted: 0,
  declined: LIMITS.retryAfterDeclineDays,
  withdrawn: LIMITS.retryAfterLapseDays,
};
type Answer = keyof typeof WAIT_DAYS;

/** Days of 24 hours, whatever the server's own zone does. */
export function daysAfter(moment: Date, days: number): Date {
  return addHours(moment, days * 24);
}

function statusOf(request: RequestRow, now: Date): RequestState {
  return request.status === 'pending' && request.expiresAt <= now
    ? 'expired'
    : request.status;
}

export async function outcomeOf(
  tx: Action,
  request: RequestRow
): Promise<RequestOutcome> {
  const status = statusOf(request, tx.now);
  const chat =
    status === 'accepted'
      ? await tx.db.findOneBy(ChatRow, pairOf(request.fromId, request.toId))
      : null;
  return { id: request.id, status, chatId: chat?.id };
}

export function announceRequests(tx: Action, requests: RequestRow[]): void {
  const members = requests.flatMap(({ fromId, toId }) => [fromId, toId]);
  tx.afterCommit(() => tx.live.changed(members, 'requests', 'members'));
}

async function settle(
  tx: Action,
  requests: RequestRow[],
  status: Answer
): Promise<void> {
  await tx.db.update(
    RequestRow,
    { id: In(requests.map(({ id }) => id)) },
    {
      status,
      respondedAt: tx.now,
      askAgainAt: daysAfter(tx.now, WAIT_DAYS[status]),
    }
  );
  announceRequests(tx, requests);
}

/** `crossing` is the acceptor's own request, where that is how they accepted. */
export async function accept(
  tx: Action,
  acceptor: UserRow,
  request: RequestRow,
  crossing?: RequestRow
): Promise<void> {
  const requests = crossing ? [request, crossing] : [request];
  await settle(tx, requests, 'accepted');
  const chatId = await startBuddyLink(tx, acceptor.id, request.fromId);
  for (const { fromId: senderId, note: text } of requests) {
    if (text) await appendMessage(tx, { chatId, senderId, type: 'text', text });
  }
  await notify(tx, [
    {
      userId: request.fromId,
      fromId: acceptor.id,
      type: 'buddy',
      title: `${acceptor.displayName} is now your buddy`,
      body: 'Say hello and plan a workout.',
      data: { chatId },
    },
  ]);
}

export function answerRequest(
  ctx: MemberContext,
  id: string,
  answer: Answer
): Promise<RequestOutcome> {
  const myId = ctx.member.id;
  const notFound = (): Refusal =>
    new Refusal('not_found', 'This request isn’t available.');

  return transact(ctx, async (tx) => {
    const found = await tx.db.findOneBy(RequestRow, [
      { id, fromId: myId },
      { id, toId: myId },
    ]);
    if (!found) throw notFound();

    const mine = found.fromId === myId;
    const otherId = mine ? found.toId : found.fromId;
    const [me] = await lockMembers(tx, [myId, otherId]);
    const personOf = await contactsOf(tx, myId, [otherId]);
    if (personOf(otherId).former) throw notFound();
    if (mine !== (answer === 'withdrawn')) {
      throw new Refusal(
        'forbidden',
        mine
          ? 'You can’t answer your own request.'
          : 'Only its sender can withdraw a request.'
      );
    }

    // It may have been answered while we waited for the lock.
    const request = await tx.db.findOneByOrFail(RequestRow, { id });
    const status = statusOf(request, tx.now);
    if (status === answer) return outcomeOf(tx, request);
    if (status !== 'pending') {
      throw new Refusal(
        'invalid_state',
        status === 'expired'
          ? 'This request has expired.'
          : 'This request is no longer open.'
      );
    }

    if (answer === 'accepted') await accept(tx, me, request);
    else await settle(tx, [request], answer);
    return outcomeOf(tx, { ...request, status: answer });
  });
}

/** Withdraws the member's open requests in both directions: with one other, or with anyone. */
export async function withdrawRequestsOf(
  tx: Action,
  userId: string,
  otherId?: string
): Promise<void> {
  const ends = otherId
    ? [{ pair: pairKey(userId, otherId) }]
    : [{ fromId: userId }, { toId: userId }];
  const open = await tx.db.findBy(
    RequestRow,
    ends.map((end) => ({
      ...end,
      status: 'pending' as const,
      expiresAt: MoreThan(tx.now),
    }))
  );
  await settle(tx, open, 'withdrawn');
}
