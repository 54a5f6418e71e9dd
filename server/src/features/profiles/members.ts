import { FORMER_MEMBER, type Person, Refusal } from '@repfellow/contract';
import { In } from 'typeorm';

import type { Action } from '../../context';
import { UserRow } from '../../db/entities';
import { photoUrl } from '../photos/present';

/** The one answer for a member who doesn't exist and one who may not be seen. */
export function memberNotFound(): Refusal {
  return new Refusal('not_found', 'This member isn’t available.');
}

/**
 * Every action on members starts here, so that actions on the same people
 * take turns. Locking in id order rules out deadlocks between them.
 */
export async function lockMembers<const Ids extends readonly string[]>(
  tx: Action,
  ids: Ids
): Promise<{ [Position in keyof Ids]: UserRow }> {
  const rows = await tx.db.find(UserRow, {
    where: { id: In([...ids]) },
    order: { id: 'ASC' },
    lock: { mode: 'for_no_key_update' },
  });
  return ids.map((id) => {
    const row = rows.find((member) => member.id === id);
    if (!row) throw memberNotFound();
    return row;
  }) as { [Position in keyof Ids]: UserRow };
}

export function hasFinishedProfile(member: UserRow): boolean {
  return member.cityId !== null && member.mainPhotoId !== null;
}

export function requireFinishedProfile(member: UserRow): void {
  if (!hasFinishedProfile(member)) {
    throw new Refusal(
      'profile_incomplete',
      'Finish your profile and add a photo first.'
    );
  }
}

export function readyUntil(
  { readyTodayUntil }: Pick<UserRow, 'readyTodayUntil'>,
  now: Date
): string | null {
  return readyTodayUntil && readyTodayUntil >= now
    ? readyTodayUntil.toISOString()
    : null;
}

export function presentPerson(
  member: Pick<
    UserRow,
    'id' | 'displayName' | 'mainPhotoId' | 'readyTodayUntil'
  >,
  now: Date
): Person {
  const readyTodayUntil = readyUntil(member, now);
  return {
    id: member.id,
    displayName: member.displayName,
    avatarUrl: member.mainPhotoId && photoUrl(member.mainPhotoId, 'avatar'),
    readyToday: readyTodayUntil !== null,
    readyTodayUntil,
    former: false,
  };
}

export function formerMember(id: string): Person {
  return {
    id,
    displayName: FORMER_MEMBER,
    avatarUrl: null,
    readyToday: false,
    readyTodayUntil: null,
    former: true,
  };
}
