import {
  ageProblem,
  GOALS,
  LEVELS,
  type ParsedInput,
  Refusal,
  slotsToMask,
  STYLES,
  toMask,
} from '@repfellow/contract';
import { min } from 'date-fns';

import { CityRow, type UserRow } from '../../db/entities';
import type { MemberContext } from '../../feature';
import { endOfLocalDay } from '../../localTime';
import { findGym } from '../places/lookup';
import { editOwnProfile, updateMember } from './edit';

export function saveProfile(
  ctx: MemberContext,
  profile: ParsedInput<'saveProfile'>
): Promise<UserRow> {
  return editOwnProfile(ctx, async (tx, member) => {
    const problem = ageProblem(profile, tx.now);
    if (problem) throw Refusal.ofField(problem.field, problem.message);

    const city = await tx.db.findOneBy(CityRow, { id: Number(profile.cityId) });
    if (!city) throw Refusal.ofField('cityId', 'Pick your city from the list.');

    const gymId = profile.gymId ?? null;
    if (gymId && !(await findGym(tx, gymId)))
      throw Refusal.ofField('gymId', 'Pick your gym from the list.');

    tx.afterCommit(() => tx.live.changed([member.id], 'discover'));
    return updateMember(tx, member, {
      displayName: profile.displayName,
      birthYear: profile.birthYear,
      bio: profile.bio,
      cityId: city.id,
      metroId: city.metroId,
      timeZone: city.timeZone,
      gymId,
      goalMask: toMask(GOALS, profile.goals),
      levelRank: LEVELS.indexOf(profile.level),
      styleMask: toMask(STYLES, profile.styles),
      slotMask: slotsToMask(profile.slots),
      // Midnight may come sooner in a new city.
      readyTodayUntil:
        member.readyTodayUntil &&
        min([member.readyTodayUntil, endOfLocalDay(tx.now, city.timeZone)]),
    });
  });
}
