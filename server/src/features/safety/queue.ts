// What moderators read. Reports about the moderator who asks are left out,
// since they would show who made them.
import {
  FORMER_MEMBER,
  type ModerationStep,
  type Page,
  type ParsedInput,
  type QueuedReport,
  Refusal,
  type ReportFile,
  type ReviewedMember,
} from '@repfellow/contract';
import { In, LessThan, Not } from 'typeorm';
import { z } from 'zod';

import type { Context } from '../../context';
import { ModerationStepRow, ReportRow, UserRow } from '../../db/entities';
import type { MemberContext } from '../../feature';
import { readCursor, toPage } from '../../http/paging';
import { photosOf, photoUrl } from '../photos/present';
import { findCity, findGym } from '../places/lookup';
import { PAGE_SIZE, TimePosition } from './position';
import { openReportersOf } from './reports';

type Roster = (id: string) => ReviewedMember;

export async function listReports(
  ctx: MemberContext,
  { cursor }: ParsedInput<'listReports'>
): Promise<Page<QueuedReport>> {
  const query = ctx.db
    .createQueryBuilder(ReportRow, 'report')
    .where({ status: 'open', targetId: Not(ctx.member.id) })
    .orderBy({ 'report.createdAt': 'ASC', 'report.id': 'ASC' })
    .limit(PAGE_SIZE + 1);
  const last = readCursor(TimePosition, cursor);
  if (last) query.andWhere('(report.createdAt, report.id) > (:at, :id)', last);

  const rows = await query.getMany();
  const roster = await rosterOf(
    ctx,
    rows.flatMap((row) => [row.reporterId, row.targetId])
  );
  return toPage(
    rows.map((row) => presentReport(row, roster)),
    PAGE_SIZE,
    ({ createdAt, id }) => ({ at: createdAt, id })
  );
}

export async function findReport(
  ctx: MemberContext,
  id: string
): Promise<ReportRow> {
  const row = await ctx.db.findOneBy(ReportRow, {
    id,
    targetId: Not(ctx.member.id),
  });
  if (!row) throw new Refusal('not_found', 'This report can’t be found.');
  return row;
}

export async function getReport(
  ctx: MemberContext,
  { id }: ParsedInput<'getReport'>
): Promise<ReportFile> {
  const row = await findReport(ctx, id);
  const target = await ctx.db.findOneByOrFail(UserRow, { id: row.targetId });
  const history = await ctx.db.find(ModerationStepRow, {
    where: { memberId: target.id },
    order: { id: 'DESC' },
    take: PAGE_SIZE,
  });
  return {
    ...presentReport(row, await rosterOf(ctx, [row.reporterId, target.id])),
    bio: target.bio,
    birthYear: target.birthYear,
    cityName: (await findCity(ctx, target.cityId))?.name ?? null,
    gymName: (await findGym(ctx, target.gymId))?.name ?? null,
    photos: await photosOf(ctx, target.id),
    messages: row.messages,
    openReporters: (await openReportersOf(ctx, target.id)).length,
    history: await presentSteps(ctx, history),
  };
}

export async function listRestrictions(
  ctx: MemberContext,
  { cursor }: ParsedInput<'listRestrictions'>
): Promise<Page<ModerationStep>> {
  const last = readCursor(z.int32().positive(), cursor);
  const rows = await ctx.db.find(ModerationStepRow, {
    where: {
      inForce: true,
      memberId: Not(ctx.member.id),
      ...(last && { id: LessThan(last) }),
    },
    order: { id: 'DESC' },
    take: PAGE_SIZE + 1,
  });
  return toPage(await presentSteps(ctx, rows), PAGE_SIZE, ({ id }) =>
    Number(id)
  );
}

async function rosterOf(ctx: Context, ids: string[]): Promise<Roster> {
  const members = await ctx.db.find(UserRow, {
    select: { id: true, displayName: true, mainPhotoId: true, status: true },
    where: { id: In(ids) },
  });
  return (id) => {
    const member = members.find((row) => row.id === id);
    return {
      id,
      displayName: member?.displayName || FORMER_MEMBER,
      avatarUrl: member?.mainPhotoId
        ? photoUrl(member.mainPhotoId, 'avatar')
        : null,
      status: member?.status ?? 'deleted',
    };
  };
}

function presentReport(row: ReportRow, roster: Roster): QueuedReport {
  return {
    id: row.id,
    target: roster(row.targetId),
    reporterName: roster(row.reporterId).displayName,
    reason: row.reason,
    text: row.text,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
  };
}

async function presentSteps(
  ctx: Context,
  rows: ModerationStepRow[]
): Promise<ModerationStep[]> {
  const roster = await rosterOf(
    ctx,
    rows.flatMap((row) => [row.memberId, row.moderatorId ?? []].flat())
  );
  return rows.map((row) => ({
    id: String(row.id),
    member: roster(row.memberId),
    action: row.action,
    reportId: row.reportId,
    moderatorName: row.moderatorId && roster(row.moderatorId).displayName,
    createdAt: row.createdAt.toISOString(),
  }));
}
