import { LIMITS, type ParsedInput, Refusal } from '@repfellow/contract';

import { type Context, transact } from '../../context';
import { ReportRow } from '../../db/entities';
import { idTaken, insertNew } from '../../db/insertNew';
import { pairOf } from '../../db/pair';
import type { MemberContext } from '../../feature';
import { holdsInviteCode } from '../discover/invites';
import { lockMembers, requireFinishedProfile } from '../profiles/members';
import { lastMessages } from './evidence';
import { changeStanding, tellModerators } from './restrictions';
import { requireEncounter } from './visibility';

export async function report(
  ctx: MemberContext,
  { inviteCode, ...input }: ParsedInput<'report'>
): Promise<void> {
  const { id, targetId } = input;
  const reporterId = ctx.member.id;
  requireFinishedProfile(ctx.member);
  if (targetId === reporterId)
    throw Refusal.ofField('targetId', 'You can’t report yourself.');
  const invited = await holdsInviteCode(ctx, reporterId, targetId, inviteCode);

  await transact(ctx, async (tx) => {
    const [reporter, target] = await lockMembers(tx, [reporterId, targetId]);
    if (await tx.db.existsBy(ReportRow, { id, reporterId })) return;
    await requireEncounter(tx, reporter, targetId, { invited });

    const earlier = await openReportersOf(tx, targetId);
    const inserted = await insertNew(tx.db, ReportRow, {
      ...input,
      reporterId,
      messages: await lastMessages(tx, pairOf(reporterId, targetId)),
      status: 'open',
      createdAt: tx.now,
    });
    if (!inserted) throw idTaken();

    // Once a moderator has restored a profile, the same members can't hide it again.
    const tipsOver =
      !earlier.includes(reporterId) &&
      earlier.length + 1 >= LIMITS.reportersToHide;
    if (tipsOver && target.status === 'active')
      await changeStanding(tx, {
        memberId: targetId,
        moderatorId: null,
        action: 'hide',
        reportId: id,
      });
    await tellModerators(tx, targetId);
    tx.afterCommit(() => tx.live.changed([reporterId], 'discover'));
  });
}

export async function openReportersOf(
  ctx: Context,
  targetId: string
): Promise<string[]> {
  const open = await ctx.db.find(ReportRow, {
    select: { reporterId: true },
    where: { targetId, status: 'open' },
  });
  return [...new Set(open.map(({ reporterId }) => reporterId))];
}
