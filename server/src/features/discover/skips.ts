import { LIMITS, Refusal } from '@repfellow/contract';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { LessThan } from 'typeorm';

import { SkipRow } from '../../db/entities';
import type { MemberContext } from '../../feature';
import type { Job } from '../../jobs';
import { sight } from '../safety/visibility';

export async function skip(
  ctx: MemberContext,
  skippedId: string
): Promise<void> {
  const userId = ctx.member.id;
  if (skippedId === userId)
    throw Refusal.ofField('userId', 'You can’t skip yourself.');
  await sight(ctx, ctx.member, skippedId);

  const expiresAt = new Date(
    +ctx.clock.now() + LIMITS.skipDays * millisecondsInDay
  );
  await ctx.db.upsert(SkipRow, { userId, skippedId, expiresAt }, [
    'userId',
    'skippedId',
  ]);
}

export async function undoSkip(
  ctx: MemberContext,
  skippedId: string
): Promise<void> {
  await ctx.db.delete(SkipRow, { userId: ctx.member.id, skippedId });
}

export const clearOldSkips: Job = {
  name: 'old skips',
  everyMs: millisecondsInHour,
  async run({ db, clock }) {
    await db.delete(SkipRow, { expiresAt: LessThan(clock.now()) });
  },
};
