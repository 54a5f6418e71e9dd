import { LIMITS, type ParsedInput, Refusal } from '@repfellow/contract';
import { IsNull, Not } from 'typeorm';

import { type Action, transact } from '../../context';
import { ModerationStepRow, ReportRow } from '../../db/entities';
import type { MemberContext } from '../../feature';
import { lockWithBuddies, windDown } from '../accounts/departure';
import { announceToBuddies } from '../buddies/links';
import { lockMembers, memberNotFound } from '../profiles/members';
import { findReport } from './queue';
import { openReportersOf } from './reports';
import { changeStanding, tellModerators } from './restrictions';

export async function decideReport(
  ctx: MemberContext,
  { id: reportId, verdict: action }: ParsedInput<'decideReport'>
): Promise<void> {
  const { targetId: memberId } = await findReport(ctx, reportId);
  const step = { memberId, moderatorId: ctx.member.id, reportId };

  await transact(ctx, async (tx) => {
    const { status } = await lockWithBuddies(tx, memberId);
    const earlier = await tx.db.findOneBy(ModerationStepRow, {
      ...step,
      moderatorId: Not(IsNull()),
    });
    if (earlier?.action === action) return;
    if (earlier)
      throw new Refusal(
        'invalid_state',
        'This report has already been decided.'
      );

    await tx.db.update(
      ReportRow,
      { id: reportId },
      { status: action === 'dismiss' ? 'dismissed' : 'actioned' }
    );
    // Hiding must not lift a suspension, and nothing brings a deleted member back.
    if (action === 'dismiss' || status === 'suspended' || status === 'deleted')
      await tx.db.insert(ModerationStepRow, {
        ...step,
        action,
        createdAt: tx.now,
      });
    else await changeStanding(tx, { ...step, action });

    if (action === 'dismiss') await liftHidingByReports(tx, memberId);
    if (action === 'suspend') await windDown(tx, memberId);
    await tellModerators(tx, memberId);
  });
}

/** A moderator's own hiding stays, however few reports are left. */
async function liftHidingByReports(
  tx: Action,
  memberId: string
): Promise<void> {
  const hiddenByReports = await tx.db.existsBy(ModerationStepRow, {
    memberId,
    moderatorId: IsNull(),
    inForce: true,
  });
  const reporters = await openReportersOf(tx, memberId);
  if (hiddenByReports && reporters.length < LIMITS.reportersToHide)
    await changeStanding(tx, {
      memberId,
      moderatorId: null,
      action: 'restore',
      reportId: null,
    });
}

export async function restoreMember(
  ctx: MemberContext,
  { userId: memberId }: ParsedInput<'restoreMember'>
): Promise<void> {
  const moderatorId = ctx.member.id;
  if (memberId === moderatorId)
    throw new Refusal('forbidden', 'Another moderator has to decide this.');

  await transact(ctx, async (tx) => {
    const [{ status }] = await lockMembers(tx, [memberId]);
    if (status === 'deleted') throw memberNotFound();
    if (status === 'active') return;

    await changeStanding(tx, {
      memberId,
      moderatorId,
      action: 'restore',
      reportId: null,
    });
    await announceToBuddies(tx, memberId);
    await tellModerators(tx, memberId);
  });
}
