import { type Me, mustConfirmAdult } from '@repfellow/contract';

import { services } from '../services';
import { serverNow } from './clock';
import { rememberMe } from './me';

/** The profile as its forms hold it, finished or not. */
export interface ProfileDraft extends Pick<
  Me,
  | 'displayName'
  | 'city'
  | 'goals'
  | 'level'
  | 'styles'
  | 'slots'
  | 'gym'
  | 'bio'
> {
  birthYear: string;
  confirmsAdult: boolean;
}

// Arabic, Persian and full-width number pads type their own digits.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

export function readYear(typed: string): number {
  return Number(
    typed.replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
  );
}

export function draftOf(me: Me): ProfileDraft {
  const { displayName, city, goals, level, styles, slots, gym, bio } = me;
  return {
    displayName,
    city,
    goals,
    level,
    styles,
    slots,
    gym,
    bio,
    birthYear: String(me.birthYear ?? ''),
    // A saved year that needs the tick was saved with it.
    confirmsAdult:
      me.birthYear !== null && mustConfirmAdult(me.birthYear, serverNow()),
  };
}

export async function saveProfile(draft: ProfileDraft): Promise<void> {
  const { city, level, gym, birthYear, ...rest } = draft;
  if (!city || !level) throw new Error('A step of the profile was skipped.');

  rememberMe(
    await services().api.saveProfile({
      ...rest,
      level,
      birthYear: readYear(birthYear),
      cityId: city.id,
      gymId: gym?.id,
    })
  );
}
