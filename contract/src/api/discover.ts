import { z } from 'zod';

import { cursor, flag, nothing, pageOf, storableString, uuid } from '../fields';
import { GOALS, LEVELS, STYLES } from '../vocabulary';
import { Person } from './people';
import { Photo } from './photos';
import { Gym } from './places';
import { slot } from './profiles';
import type { RouteTable } from './route';

/** A query parameter that may be given once or several times. */
function anyOf<const Value extends string>(
  values: readonly Value[]
): z.ZodOptional<z.ZodType<Value[], Value | Value[]>> {
  const value = z.enum(values) as unknown as z.ZodType<Value, Value>;
  return z
    .union([z.array(value).max(20), value.transform((one) => [one])])
    .optional();
}

export const inviteCode = storableString().trim().min(1).max(200);

export const DiscoverFilters = z.object({
  goal: anyOf(GOALS),
  level: anyOf(LEVELS),
  style: anyOf(STYLES),
  gymId: uuid.optional(),
  readyToday: flag.optional(),
  sharesTime: flag.optional(),
  nearby: flag.optional(),
});
export type DiscoverFilters = z.output<typeof DiscoverFilters>;

export const Candidate = Person.extend({
  age: z.int(),
  level: z.enum(LEVELS),
  cardUrl: z.string().nullable(),
  score: z.int(),
  /** Their city's name, where it isn't mine. */
  otherCity: z.string().nullable(),
  shared: z.object({
    gym: z.boolean(),
    goals: z.array(z.enum(GOALS)),
    styles: z.array(z.enum(STYLES)),
    slots: z.array(slot),
  }),
});
export type Candidate = z.infer<typeof Candidate>;

const Relationship = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['self', 'stranger']) }),
  z.object({
    kind: z.enum(['request_sent', 'request_received']),
    requestId: z.string(),
  }),
  z.object({ kind: z.literal('buddy'), chatId: z.string() }),
]);

export const MemberProfile = Candidate.extend({
  bio: z.string(),
  photos: z.array(Photo),
  goals: z.array(z.enum(GOALS)),
  styles: z.array(z.enum(STYLES)),
  slots: z.array(slot),
  gym: Gym.nullable(),
  sessionsDone: z.int(),
  active: z.enum(['today', 'this_week', 'this_month']).nullable(),
  /** They add up to `score`. */
  scoreParts: z.object({
    gym: z.int(),
    goals: z.int(),
    level: z.int(),
    styles: z.int(),
    slots: z.int(),
  }),
  relationship: Relationship,
});
export type MemberProfile = z.infer<typeof MemberProfile>;

export const discoverRoutes = {
  discover: {
    method: 'GET',
    path: '/discover',
    summary: 'Partners in my city, best match first.',
    input: DiscoverFilters.extend({ cursor }),
    output: pageOf(Candidate),
  },
  getMember: {
    method: 'GET',
    path: '/users/:id',
    summary: 'The profile of someone I may see.',
    input: z.object({ id: uuid, inviteCode: inviteCode.optional() }),
    output: MemberProfile,
  },
  skip: {
    method: 'POST',
    path: '/skips',
    summary: 'Keep someone out of my Discover for 14 days.',
    input: z.object({ userId: uuid }),
    output: nothing,
  },
  undoSkip: {
    method: 'DELETE',
    path: '/skips/:userId',
    summary: 'Undo a skip.',
    input: z.object({ userId: uuid }),
    output: nothing,
  },
} satisfies RouteTable;
