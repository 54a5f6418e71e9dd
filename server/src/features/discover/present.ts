import {
  ageOf,
  type Candidate,
  fromMask,
  GOALS,
  LEVELS,
  matchPoints,
  matchScore,
  type MatchTraits,
  slotsFromMask,
  STYLES,
} from '@repfellow/contract';

import type { UserRow } from '../../db/entities';
import { photoUrl } from '../photos/present';
import { atlas } from '../places/cities/atlas';
import { presentPerson } from '../profiles/members';

export type CardRow = MatchTraits &
  Pick<
    UserRow,
    | 'id'
    | 'displayName'
    | 'birthYear'
    | 'mainPhotoId'
    | 'readyTodayUntil'
    | 'metroId'
  >;

export function presentCandidate(
  viewer: UserRow,
  member: CardRow,
  now: Date
): Candidate {
  const { metroId, mainPhotoId } = member;
  return {
    ...presentPerson(member, now),
    age: ageOf(member.birthYear ?? now.getUTCFullYear(), now),
    level: LEVELS[member.levelRank ?? 0] ?? LEVELS[0],
    cardUrl: mainPhotoId && photoUrl(mainPhotoId, 'card'),
    score: matchScore(viewer, member),
    otherCity:
      metroId === viewer.metroId
        ? null
        : (atlas().byId.get(Number(metroId))?.name ?? null),
    shared: {
      gym: matchPoints(viewer, member).gym > 0,
      goals: fromMask(GOALS, viewer.goalMask & member.goalMask),
      styles: fromMask(STYLES, viewer.styleMask & member.styleMask),
      slots: slotsFromMask(viewer.slotMask & member.slotMask),
    },
  };
}
