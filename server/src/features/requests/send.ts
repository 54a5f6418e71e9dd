import {
  LIMITS,
  type ParsedInput,
  Refusal,
  type RequestOutcome,
} from '@repfellow/contract';
import { MoreThan, MoreThanOrEqual } from 'typeorm';

import { type Action, type Context, transact } from '../../context';
import { RequestRow, type UserRow } from '../../db/entities';
import { idTaken, insertNew } from '../../db/insertNew';
import { pairKey } from '../../db/pair';
import type { MemberContext } from '../../feature';
import { endOfLocalDay } from '../../localTime';
import { holdsInviteCode } from '../discover/invites';
import { notify } from '../notifications/outbox';
import { lockMembers, requireFinishedProfile } from '../profiles/members';
import { sight } from '../safety/visibility';
import { accept, announceRequests, daysAfter, outcomeOf } from './answer';

export async function requestsLeft(
  ctx: Context,
  fromId: string,
  now: Date
): Promise<number> {
  const counted = await ctx.db.countBy(RequestRow, {
    fromId,
    countsUntil: MoreThanOrEqual(now),
  });
  return Math.max(0, LIMITS.requestsPerDay - counted);
}

export async function sendRequest(
  ctx: MemberContext,
  { inviteCode, ...input }: ParsedInput<'sendRequest'>
): Promise<RequestOutcome> {
  const { id, toId } = input;
  requireFinishedProfile(ctx.member);
  if (toId === ctx.member.id)
    throw Refusal.ofField('toId', 'You can’t send a request to yourself.');
  const invited = await holdsInviteCode(ctx, ctx.member.id, toId, inviteCode);

  return transact(ctx, async (tx) => {
    const [me] = await lockMembers(tx, [ctx.member.id, toId]);
    const repeat = await tx.db.findOneBy(RequestRow, { id, fromId: me.id });
    if (repeat) return outcomeOf(tx, repeat);

    const { chatId, request: open } = await sight(tx, me, toId, { invited });
    if (chatId) throw new Refusal('invalid_state', 'You are already buddies.');
    if (open?.fromId === me.id)
      throw new Refusal('invalid_state', 'You have already sent a request.');

    const request = draftRequest(me, input, tx.now);
    return outcomeOf(
      tx,
      open
        ? await cross(tx, me, request, open.id)
        : await deliver(tx, me, request)
    );
  });
}

function draftRequest(
  sender: UserRow,
  input: Pick<RequestRow, 'id' | 'toId' | 'note'>,
  now: Date
): RequestRow {
  const expiresAt = daysAfter(now, LIMITS.requestDays);
  return {
    ...input,
    fromId: sender.id,
    pair: pairKey(sender.id, input.toId),
    status: 'pending',
    createdAt: now,
    expiresAt,
    respondedAt: null,
    countsUntil: endOfLocalDay(now, sender.timeZone),
    askAgainAt: daysAfter(expiresAt, LIMITS.retryAfterLapseDays),
  };
}

async function store(tx: Action, request: RequestRow): Promise<void> {
  if (!(await insertNew(tx.db, RequestRow, request))) throw idTaken();
}

/** Meeting the other side's request is an accept, so it doesn't count toward the day's limit. */
async function cross(
  tx: Action,
  me: UserRow,
  draft: RequestRow,
  theirId: string
): Promise<RequestRow> {
  const mine: RequestRow = {
    ...draft,
    status: 'accepted',
    countsUntil: new Date(0),
  };
  await store(tx, mine);
  const theirs = await tx.db.findOneByOrFail(RequestRow, { id: theirId });
  await accept(tx, me, theirs, mine);
  return mine;
}

async function deliver(
  tx: Action,
  me: UserRow,
  request: RequestRow
): Promise<RequestRow> {
  await requireMayAsk(tx, me, request.toId);
  // A row that is still pending has run out, and holds the pair's one place.
  await tx.db.update(
    RequestRow,
    { pair: request.pair, status: 'pending' },
    { status: 'expired' }
  );
  await store(tx, request);
  await notify(tx, [
    {
      userId: request.toId,
      fromId: me.id,
      type: 'request',
      title: `${me.displayName} wants to train with you`,
      body: request.note || 'See their profile and answer.',
      data: {},
    },
  ]);
  announceRequests(tx, [request]);
  tx.afterCommit(() => tx.live.changed([request.toId], 'discover'));
  return request;
}

async function requireMayAsk(
  tx: Action,
  me: UserRow,
  toId: string
): Promise<void> {
  if (me.status !== 'active') {
    throw new Refusal(
      'forbidden',
      'Your profile is hidden for now, so you can’t send requests.'
    );
  }
  const askedLately = await tx.db.existsBy(RequestRow, {
    fromId: me.id,
    toId,
    askAgainAt: MoreThan(tx.now),
  });
  // With no date, since the length of the wait would give a decline away.
  if (askedLately) {
    throw new Refusal(
      'too_soon',
      'You asked this member recently. Give it some time before you ask again.'
    );
  }
  if ((await requestsLeft(tx, me.id, tx.now)) === 0) {
    throw new Refusal(
      'limit_reached',
      `You’ve reached today’s limit of ${LIMITS.requestsPerDay} requests. You can send more tomorrow.`
    );
  }
}
