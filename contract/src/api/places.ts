import { z } from 'zod';

import { cursor, pageOf, text } from '../fields';
import { LIMITS } from '../limits';
import type { RouteTable } from './route';

/** A GeoNames id. */
export const cityId = z
  .string('Pick your city.')
  .regex(/^[1-9]\d{0,8}$/, 'Pick your city.');

export interface Pin {
  lat: number;
  lng: number;
}

export function pinOf({
  lat = null,
  lng = null,
}: {
  lat?: number | null;
  lng?: number | null;
}): Pin | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export const City = z.object({
  kind: z.literal('city'),
  id: z.string(),
  name: z.string(),
  region: z.string(),
  /** ISO 3166 alpha-2. */
  country: z.string(),
  countryName: z.string().optional(),
  timeZone: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** For a district: the name of the city whose members it matches with. */
  partOf: z.string().nullable(),
});
export type City = z.infer<typeof City>;

export const Gym = z.object({
  kind: z.literal('gym'),
  id: z.string(),
  name: z.string(),
  address: z.string(),
  cityName: z.string(),
  timeZone: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** It came from map data, so it shows with the OpenStreetMap credit. */
  imported: z.boolean().optional(),
});
export type Gym = z.infer<typeof Gym>;

/** One line with something to read in it, also where several lines were pasted. */
function line(subject: string, max: number): z.ZodString {
  return text(subject, { min: 1, max })
    .overwrite((value) => value.replace(/\s+/g, ' '))
    .regex(/[\p{L}\p{N}]/u, `${subject} needs a letter or a digit.`);
}

const query = text('The search', { max: LIMITS.placeQuery }).default('');

const NamedGym = z.object({
  cityId,
  name: line('The name', LIMITS.gymName),
  address: line('The address', LIMITS.gymAddress),
});

export const NewGym = NamedGym.extend({
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
}).refine(({ lat = null, lng = null }) => (lat === null) === (lng === null), {
  path: ['lat'],
  message: 'A pin needs both a latitude and a longitude.',
});

export const placeRoutes = {
  searchPlaces: {
    method: 'GET',
    path: '/places',
    summary:
      'Search cities, or the gyms in and near a city. An empty `q` gives the most used gyms.',
    input: z.object({
      q: query,
      kind: z.enum(['city', 'gym']).optional(),
      cityId: cityId.optional(),
      cursor,
    }),
    output: pageOf(z.discriminatedUnion('kind', [City, Gym])),
  },
  addGym: {
    method: 'POST',
    path: '/gyms',
    summary: 'Add a gym, or get the one that has this name and address.',
    rateLimit: 'addedGyms',
    input: NewGym,
    output: Gym,
  },
  listGymTwins: {
    method: 'GET',
    path: '/gyms/twins',
    summary: 'List the gyms that are likely the one about to be added.',
    input: NamedGym,
    output: pageOf(Gym),
  },
  listGymChains: {
    method: 'GET',
    path: '/gyms/chains',
    summary: 'Complete a name from the gym chains of a city’s country.',
    input: z.object({ cityId, q: query }),
    output: pageOf(z.string()),
  },
} satisfies RouteTable;
