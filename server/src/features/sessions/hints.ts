import {
  ALL_SLOTS,
  fromMask,
  type ParsedInput,
  type PlanHints,
  type Style,
  STYLES,
} from '@repfellow/contract';
import { millisecondsInWeek } from 'date-fns/constants';

import type { Context } from '../../context';
import { SessionRow, UserRow } from '../../db/entities';
import { columnsOf, queryPrepared } from '../../db/prepared';
import type { MemberContext } from '../../feature';
import { findGyms } from '../places/lookup';
import { presentPerson } from '../profiles/members';
import { findOwnSession, type Pairing } from './find';
import { homeOf, requireBuddy } from './planning';
import { suggestStarts, suggestToday } from './suggestions';
import { weeksLater } from './wallClock';

const FIRST_WORKOUT: Record<Style, string> = {
  weights: 'Full body',
  crossfit: 'WOD',
  running: 'Run',
  yoga: 'Yoga',
  hiit: 'HIIT',
  calisthenics: 'Bodyweight',
  boxing: 'Boxing',
  swimming: 'Swim',
};

export async function getPlanHints(
  ctx: MemberContext,
  { id: chatId, repeatOf }: ParsedInput<'getPlanHints'>
): Promise<PlanHints> {
  const me = ctx.member;
  const now = ctx.clock.now();
  const partner = await ctx.db.findOneByOrFail(UserRow, {
    id: await requireBuddy(ctx, me.id, chatId),
  });
  const repeated = repeatOf
    ? await findOwnSession(ctx, me.id, { id: repeatOf, chatId })
    : undefined;
  const habits = await latestInEachSlot(ctx, chatId);
  const { gymId, durationMin, workoutType } =
    repeated ?? habits[0] ?? fromProfiles({ me, partner });

  const gymIds = [...new Set([gymId, me.gymId, partner.gymId])];
  const [gyms, home] = await Promise.all([
    findGyms(ctx, gymIds),
    homeOf(ctx, me),
  ]);
  const gym = (gymId && gyms.get(gymId)) || null;
  const timeZone = gym?.timeZone ?? home.timeZone;
  const outlook = { me, partner, chatId, now, timeZone, durationMin, habits };
  const [starts, today] = await Promise.all([
    suggestStarts(ctx, outlook),
    suggestToday(ctx, outlook),
  ]);

  return {
    ...home,
    gym,
    durationMin,
    workoutType,
    partner: presentPerson(partner, now),
    gyms: gymIds.flatMap((id) => (id && gyms.get(id)) || []),
    suggestions: starts.map((start) => start.toISOString()),
    todayAt: today?.toISOString() ?? null,
    repeat: repeated ? nextRound(repeated, now) : null,
  };
}

/** Of the sessions that the pair agreed on; the latest first. */
function latestInEachSlot(ctx: Context, chatId: string): Promise<SessionRow[]> {
  return queryPrepared(
    ctx.db,
    `SELECT ${columnsOf(ctx.db, SessionRow, 's')}
     FROM generate_series(0, ${ALL_SLOTS.length - 1}) wanted, LATERAL (
       SELECT * FROM sessions WHERE chat_id = $1 AND slot = wanted AND status IN ('confirmed', 'completed')
       ORDER BY start_at DESC LIMIT 1) s
     ORDER BY start_at DESC`,
    [chatId]
  );
}

function fromProfiles({
  me,
  partner,
}: Pairing): Pick<SessionRow, 'gymId' | 'durationMin' | 'workoutType'> {
  const [style = 'weights'] = fromMask(
    STYLES,
    me.styleMask & partner.styleMask || me.styleMask
  );
  return {
    gymId: me.gymId ?? partner.gymId,
    durationMin: 60,
    workoutType: FIRST_WORKOUT[style],
  };
}

function nextRound(
  { startAt, timeZone, notes, series }: SessionRow,
  now: Date
): PlanHints['repeat'] {
  let weeksOn = Math.max(1, Math.floor((+now - +startAt) / millisecondsInWeek));
  while (weeksLater(startAt, weeksOn, timeZone) <= now) weeksOn++;
  return {
    startAt: weeksLater(startAt, weeksOn, timeZone).toISOString(),
    notes,
    weeks: series?.weeks ?? null,
  };
}
