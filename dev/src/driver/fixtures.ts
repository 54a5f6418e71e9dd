import { randomUUID } from 'node:crypto';
import {
  type Backend,
  type Goal,
  GOALS,
  type Level,
  LEVELS,
  type Slot,
  slotsToMask,
  type Style,
  STYLES,
  toMask,
} from '@repfellow/contract';
import {
  BuddyRow,
  ChatRow,
  CityRow,
  PhotoRow,
  UserRow,
} from '@repfellow/server/db/entities';
import { pairOf } from '@repfellow/server/db/pair';
import { issueToken } from '@repfellow/server/features/accounts/tokens';

import type { DevServer } from '../server/startDevServer';
import { httpDriver } from './http';

/** GeoNames ids. */
export const CITIES = {
  london: '2643743',
  manchester: '2643123',
  newYork: '5128581',
  losAngeles: '5368361',
  sydney: '2147714',
} as const;

export interface MemberTraits extends Partial<Omit<UserRow, 'cityId'>> {
  cityId?: string;
  goals?: Goal[];
  level?: Level;
  styles?: Style[];
  slots?: Slot[];
}

export interface Member {
  id: string;
  token: string;
  displayName: string;
  api: Backend;
}

/** A signed-in member with a finished profile, written straight to the database. The photo has no file. */
export async function addMember(
  server: DevServer,
  traits: MemberTraits = {}
): Promise<Member> {
  const { db, clock } = server.ctx;
  const {
    id = randomUUID(),
    displayName = 'Kim',
    mainPhotoId = randomUUID(),
    cityId = CITIES.london,
    goals = ['strength'],
    level = 'intermediate',
    styles = ['weights'],
    slots = [{ weekday: 0, part: 'morning' }],
    ...columns
  } = traits;
  const city = await db.findOneByOrFail(CityRow, { id: Number(cityId) });
  const createdAt = clock.now();

  await db.insert(UserRow, {
    id,
    displayName,
    mainPhotoId,
    createdAt,
    email: `${id}@example.com`,
    lastActiveAt: createdAt,
    birthYear: 1995,
    cityId: city.id,
    metroId: city.metroId,
    timeZone: city.timeZone,
    goalMask: toMask(GOALS, goals),
    levelRank: LEVELS.indexOf(level),
    styleMask: toMask(STYLES, styles),
    slotMask: slotsToMask(slots),
    ...columns,
  });
  if (mainPhotoId)
    await db.insert(PhotoRow, {
      id: mainPhotoId,
      userId: id,
      kind: 'profile',
      position: 0,
      createdAt,
    });

  const token = await issueToken(server.ctx, id);
  return { id, token, displayName, api: httpDriver(server.url, token) };
}

/** Links two members without a request or its points, and gives their chat's id. */
export async function linkBuddies(
  server: DevServer,
  one: { id: string },
  other: { id: string }
): Promise<string> {
  const { db, clock } = server.ctx;
  const chatId = randomUUID();
  const pair = pairOf(one.id, other.id);
  await db.insert(ChatRow, { id: chatId, ...pair, lastMessageAt: clock.now() });
  await db.insert(BuddyRow, { ...pair, chatId, createdAt: clock.now() });
  return chatId;
}
