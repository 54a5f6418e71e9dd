import {
  type BlockedMember,
  FORMER_MEMBER,
  type Page,
  type ParsedInput,
  Refusal,
} from '@repfellow/contract';

import { type Action, type Context, transact } from '../../context';
import { BlockRow } from '../../db/entities';
import type { MemberContext } from '../../feature';
import { readCursor, toPage } from '../../http/paging';
import { endBuddyLinks } from '../buddies/links';
import { hideChat } from '../chat/lifecycle';
import { holdsInviteCode } from '../discover/invites';
import { withdrawNoticesOf } from '../notifications/outbox';
import { lockMembers } from '../profiles/members';
import { withdrawRequestsOf } from '../requests/answer';
import { cancelSessionsOf } from '../sessions/cancel';
import { PAGE_SIZE, TimePosition } from './position';
import { requireEncounter } from './visibility';

export async function block(
  ctx: MemberContext,
  { userId: blockedId, inviteCode }: ParsedInput<'block'>
): Promise<void> {
  const blockerId = ctx.member.id;
  if (blockedId === blockerId)
    throw Refusal.ofField('userId', 'You can’t block yourself.');
  const invited = await holdsInviteCode(ctx, blockerId, blockedId, inviteCode);

  await transact(ctx, async (tx) => {
    const [blocker] = await lockMembers(tx, [blockerId, blockedId]);
    if (await tx.db.existsBy(BlockRow, { blockerId, blockedId })) return;

    const { visibleName } = await requireEncounter(tx, blocker, blockedId, {
      invited,
    });
    await tx.db.insert(BlockRow, {
      blockerId,
      blockedId,
      blockedName: visibleName,
      createdAt: tx.now,
    });
    await withdrawRequestsOf(tx, blockerId, blockedId);
    await endBuddyLinks(tx, blockerId, blockedId);
    await hideChat(tx, blockerId, blockedId);
    await cancelSessionsOf(tx, blockerId, blockedId);
    await withdrawNoticesOf(tx, blockerId, blockedId);
    tx.afterCommit(() => refreshBoth(tx, blockerId, blockedId));
  });
}

export async function unblock(
  ctx: MemberContext,
  { userId: blockedId }: ParsedInput<'unblock'>
): Promise<void> {
  const blockerId = ctx.member.id;
  const { affected } = await ctx.db.delete(BlockRow, { blockerId, blockedId });
  if (affected) refreshBoth(ctx, blockerId, blockedId);
}

/** Only the blocker's event may name the blocked list. */
function refreshBoth(
  { live }: Context,
  blockerId: string,
  blockedId: string
): void {
  live.changed(
    [blockerId, blockedId],
    'discover',
    'members',
    'sessions',
    'rewards'
  );
  live.changed([blockerId], 'blocks');
}

export async function listBlocks(
  ctx: MemberContext,
  { cursor }: ParsedInput<'listBlocks'>
): Promise<Page<BlockedMember>> {
  const query = ctx.db
    .createQueryBuilder(BlockRow, 'block')
    .where({ blockerId: ctx.member.id })
    .orderBy({ 'block.createdAt': 'DESC', 'block.blockedId': 'DESC' })
    .limit(PAGE_SIZE + 1);
  const last = readCursor(TimePosition, cursor);
  if (last)
    query.andWhere('(block.createdAt, block.blockedId) < (:at, :id)', last);

  const blocked = (await query.getMany()).map((row) => ({
    id: row.blockedId,
    displayName: row.blockedName ?? FORMER_MEMBER,
    blockedAt: row.createdAt.toISOString(),
  }));
  return toPage(blocked, PAGE_SIZE, ({ blockedAt, id }) => ({
    at: blockedAt,
    id,
  }));
}

export async function eraseFromBlockedLists(
  tx: Action,
  blockedId: string
): Promise<void> {
  await tx.db.update(BlockRow, { blockedId }, { blockedName: null });
}
