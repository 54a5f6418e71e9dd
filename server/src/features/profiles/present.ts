import {
  fromMask,
  GOALS,
  LEVELS,
  type Me,
  slotsFromMask,
  STYLES,
} from '@repfellow/contract';

import type { Context } from '../../context';
import type { UserRow } from '../../db/entities';
import { photosOf } from '../photos/present';
import { findCity, findGym } from '../places/lookup';
import { genderLockedUntil } from './audience';
import { hasFinishedProfile, readyUntil } from './members';

export function trainingOf(
  member: Pick<UserRow, 'goalMask' | 'levelRank' | 'styleMask' | 'slotMask'>
): Pick<Me, 'goals' | 'level' | 'styles' | 'slots'> {
  return {
    goals: fromMask(GOALS, member.goalMask),
    level: LEVELS[member.levelRank ?? -1] ?? null,
    styles: fromMask(STYLES, member.styleMask),
    slots: slotsFromMask(member.slotMask),
  };
}

export async function presentMe(ctx: Context, member: UserRow): Promise<Me> {
  const {
    id,
    email,
    role,
    status,
    points,
    sessionsDone,
    displayName,
    birthYear,
    bio,
    findableBy,
    gender,
  } = member;
  const now = ctx.clock.now();
  return {
    id,
    email,
    role,
    status,
    points,
    sessionsDone,
    displayName,
    birthYear,
    bio,
    findableBy,
    gender,
    ...trainingOf(member),
    genderLockedUntil: genderLockedUntil(member, now)?.toISOString() ?? null,
    readyTodayUntil: readyUntil(member, now),
    profileComplete: hasFinishedProfile(member),
    city: await findCity(ctx, member.cityId),
    gym: await findGym(ctx, member.gymId),
    photos: await photosOf(ctx, id),
  };
}
