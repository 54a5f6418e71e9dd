import type { NoticeSwitches } from '@repfellow/contract';

import { NoticeSwitchesRow } from '../../db/entities';
import type { MemberContext } from '../../feature';

export async function getNoticeSwitches({
  db,
  member,
}: MemberContext): Promise<NoticeSwitches> {
  const row = await db.findOneBy(NoticeSwitchesRow, { userId: member.id });
  const { buddies = true, messages = true, reminders = true } = row ?? {};
  return { buddies, messages, reminders };
}

/** Switches that are left out stay as they are. */
export async function setNoticeSwitches(
  ctx: MemberContext,
  changes: Partial<NoticeSwitches>
): Promise<NoticeSwitches> {
  await ctx.db.upsert(
    NoticeSwitchesRow,
    { userId: ctx.member.id, ...changes },
    ['userId']
  );
  return getNoticeSwitches(ctx);
}
