import { z } from 'zod';

import { instant, nothing, text, uuid } from '../fields';
import { LIMITS } from '../limits';
import {
  ACCOUNT_STATES,
  AUDIENCES,
  DAY_PARTS,
  GENDERS,
  GOALS,
  LEVELS,
  ROLES,
  STYLES,
} from '../vocabulary';
import { Photo } from './photos';
import { City, cityId, Gym } from './places';
import type { RouteTable } from './route';

export const slot = z.object({
  weekday: z.int().min(0).max(6),
  part: z.enum(DAY_PARTS),
});

const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;
// A name stands inside sentences, which these would break or turn around.
const BREAKS_A_LINE = /[\p{Control}\u2028-\u202e\u2066-\u2069]/u;

export const ProfileFields = z.object({
  displayName: text('Your name', LIMITS.displayName)
    .refine((name) => VISIBLE.test(name), 'Your name can’t be blank.')
    .refine(
      (name) => !BREAKS_A_LINE.test(name),
      'Your name has a line break or a hidden character. Please retype it.'
    ),
  birthYear: z.int('Enter the year you were born.'),
  confirmsAdult: z.boolean().optional(),
  cityId,
  goals: z
    .array(z.enum(GOALS))
    .min(1, 'Pick at least one goal.')
    .max(LIMITS.goals, `Pick up to ${LIMITS.goals} goals.`),
  level: z.enum(LEVELS, 'Pick your level.'),
  styles: z
    .array(z.enum(STYLES))
    .min(1, 'Pick at least one style.')
    .max(LIMITS.styles, `Pick up to ${LIMITS.styles} styles.`),
  slots: z.array(slot).min(1, 'Pick at least one time.').max(21),
  gymId: uuid.nullish(),
  bio: text('Your bio', { max: LIMITS.bio }).default(''),
});

/** The signed-in member. Profile fields are empty until onboarding is saved. */
export const Me = z.object({
  id: z.string(),
  email: z.string().nullable(),
  role: z.enum(ROLES),
  status: z.enum(ACCOUNT_STATES),
  points: z.int(),
  sessionsDone: z.int(),
  readyTodayUntil: instant.nullable(),
  /** Onboarding is saved and there is a profile photo. */
  profileComplete: z.boolean(),
  displayName: z.string(),
  birthYear: z.int().nullable(),
  city: City.nullable(),
  gym: Gym.nullable(),
  goals: z.array(z.enum(GOALS)),
  level: z.enum(LEVELS).nullable(),
  styles: z.array(z.enum(STYLES)),
  slots: z.array(slot),
  bio: z.string(),
  photos: z.array(Photo),
  findableBy: z.enum(AUDIENCES),
  gender: z.enum(GENDERS).nullable(),
  /** Set while the gender can't be changed. */
  genderLockedUntil: instant.nullable(),
});
export type Me = z.infer<typeof Me>;

export const profileRoutes = {
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'My account and profile.',
    input: nothing,
    output: Me,
  },
  saveProfile: {
    method: 'PUT',
    path: '/me/profile',
    summary: 'Save my whole profile.',
    input: ProfileFields,
    output: Me,
  },
  setReadyToday: {
    method: 'PUT',
    path: '/me/ready-today',
    summary: 'Set or clear Ready Today.',
    input: z.object({ ready: z.boolean() }),
    output: Me,
  },
  setVisibility: {
    method: 'PUT',
    path: '/me/visibility',
    summary: 'Choose who can find me.',
    input: z.object({
      findableBy: z.enum(AUDIENCES),
      gender: z.enum(GENDERS).nullish(),
    }),
    output: Me,
  },
} satisfies RouteTable;
