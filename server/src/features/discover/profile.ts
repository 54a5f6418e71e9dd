import {
  matchPoints,
  type MemberProfile,
  type ParsedInput,
  readInviteCode,
} from '@repfellow/contract';
import { millisecondsInDay } from 'date-fns/constants';

import type { UserRow } from '../../db/entities';
import type { MemberContext } from '../../feature';
import { endOfLocalDay } from '../../localTime';
import { photosOf } from '../photos/present';
import { findGym } from '../places/lookup';
import { requireFinishedProfile } from '../profiles/members';
import { trainingOf } from '../profiles/present';
import { sight, type Sighting } from '../safety/visibility';
import { holdsInviteCode } from './invites';
import { presentCandidate } from './present';

export async function getMember(
  ctx: MemberContext,
  { id, inviteCode }: ParsedInput<'getMember'>
): Promise<MemberProfile> {
  const viewer = ctx.member;
  if (id === viewer.id) requireFinishedProfile(viewer);
  const invited = await holdsInviteCode(ctx, viewer.id, id, inviteCode);
  const sighting = await sight(ctx, viewer, id, { invited });
  const { member } = sighting;

  const now = ctx.clock.now();
  const card = presentCandidate(viewer, member, now);
  const { goals, styles, slots } = trainingOf(member);
  const [photos, gym] = await Promise.all([
    photosOf(ctx, id),
    findGym(ctx, member.gymId),
  ]);
  // The code that opened the profile has to open its photos too.
  const pass =
    invited && inviteCode ? `?inviteCode=${readInviteCode(inviteCode)}` : '';

  return {
    ...card,
    goals,
    styles,
    slots,
    gym,
    avatarUrl: card.avatarUrl && card.avatarUrl + pass,
    cardUrl: card.cardUrl && card.cardUrl + pass,
    photos: photos.map((photo) => ({
      ...photo,
      url: photo.url + pass,
      cardUrl: photo.cardUrl + pass,
      avatarUrl: photo.avatarUrl + pass,
    })),
    bio: member.bio,
    sessionsDone: member.sessionsDone,
    active: activityOf(member, now),
    scoreParts: matchPoints(viewer, member),
    relationship: relationshipOf(viewer, sighting),
  };
}

/** The week and month roll, so that on a Monday yesterday still counts. */
function activityOf(
  { lastActiveAt, timeZone }: UserRow,
  now: Date
): MemberProfile['active'] {
  const days = (+now - +lastActiveAt) / millisecondsInDay;
  if (now <= endOfLocalDay(lastActiveAt, timeZone)) return 'today';
  if (days <= 7) return 'this_week';
  return days <= 30 ? 'this_month' : null;
}

function relationshipOf(
  viewer: UserRow,
  { member, chatId, request }: Sighting
): MemberProfile['relationship'] {
  if (chatId) return { kind: 'buddy', chatId };
  if (!request) return { kind: member.id === viewer.id ? 'self' : 'stranger' };
  return {
    kind: request.fromId === viewer.id ? 'request_sent' : 'request_received',
    requestId: request.id,
  };
}
