import { z } from 'zod';

import { pageOf, text } from '../fields';
import { LIMITS } from '../limits';
import type { RouteTable } from './route';

/** A GeoNames id. */
export const cityId = z
  .string('Pick your city.')
  .regex(/^[1-9]\d{0,8}$/, 'Pick your city.');

export const City = z.object({
  kind: z.literal('city'),
  id: z.string(),
  name: z.string(),
  region: z.string(),
  country: z.string(),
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
});
export type Gym = z.infer<typeof Gym>;

export const NewGym = z.object({
  cityId,
  name: text('The name', { min: 1, max: LIMITS.gymName }),
  address: text('The address', { min: 1, max: LIMITS.gymAddress }),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
});

export const placeRoutes = {
  searchPlaces: {
    method: 'GET',
    path: '/places',
    summary:
      'Search cities, or the gyms in and near a city. An empty `q` gives the most used gyms.',
    input: z.object({
      q: text('The search', { max: LIMITS.placeQuery }).default(''),
      kind: z.enum(['city', 'gym']).optional(),
      cityId: cityId.optional(),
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
} satisfies RouteTable;
