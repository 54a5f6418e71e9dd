import { ALL_SLOTS, LIMITS } from '@repfellow/contract';

import { drawPortrait } from '../../../dev/src/demo/portraits';
import {
  CITIES,
  linkBuddies,
  type MemberTraits,
} from '../../../dev/src/driver/fixtures';
import type { World } from '../../../dev/src/driver/world';

/** Each has 30 characters, the most that a name may. */
export const NAMES = {
  me: 'Maximiliana Featherstone-Wolff',
  buddy: 'Bartholomew Montgomery-Okonkwo',
  stranger: 'Wolfeschlegelsteinhausenberger',
};

export const GYM = {
  cityId: CITIES.london,
  name: 'Hammersmith and Fulham Community Strength and Conditioning Centre',
  address: 'Unit 14, The Old Biscuit Factory, 220 Great Western Road, W6 9XX',
};

export function longText(length: number) {
  return ''.padEnd(length, 'Heavy squats, then a long and easy cool-down. ');
}

/** A member with every field as full as it may be. */
export async function fullMember(world: World, traits: MemberTraits) {
  const founder = await world.member({ cityId: CITIES.sydney });
  const member = await world.member({
    mainPhotoId: null,
    bio: longText(LIMITS.bio),
    gymId: (await founder.api.addGym(GYM)).id,
    goals: ['build_muscle', 'endurance', 'general'],
    styles: ['weights', 'crossfit', 'running', 'calisthenics', 'swimming'],
    slots: ALL_SLOTS.filter((_, position) => position % 4 > 0),
    ...traits,
  });
  const file = await drawPortrait(member.displayName, 'man', 1);
  await member.api.uploadPhoto({ kind: 'profile', file });
  await member.api.uploadPhoto({ kind: 'gym', file });
  await member.api.setReadyToday({ ready: true });
  return member;
}

/** The app is opened as Ben. */
export async function fullPair(world: World) {
  const ana = await fullMember(world, { displayName: NAMES.buddy });
  const ben = await fullMember(world, { displayName: NAMES.me });
  return { ana, ben, chatId: await linkBuddies(world, ana, ben) };
}
