import {
  type City,
  type Gym,
  LIMITS,
  type Page,
  type ParsedInput,
  Refusal,
} from '@repfellow/contract';
import { z } from 'zod';

import type { MemberContext } from '../../feature';
import { readCursor, toPage } from '../../http/paging';
import { searchCities } from './cities/search';
import { searchGyms } from './gyms/search';
import { requireCity } from './lookup';

const Offset = z.int32().min(0);

/**
 * Gyms are those of `cityId`, else of the member's own city. With no `kind`,
 * gyms come first if the call names a city, and cities first if it doesn't.
 */
export async function searchPlaces(
  ctx: MemberContext,
  { q, kind, cityId, cursor }: ParsedInput<'searchPlaces'>
): Promise<Page<City | Gym>> {
  const start = readCursor(Offset, cursor) ?? 0;
  const end = start + LIMITS.placesPage;
  const placeId = cityId ?? ctx.member.cityId;
  if (kind === 'gym' && placeId === null) {
    throw Refusal.ofField('cityId', 'Pick your city first.');
  }

  const cities = kind === 'gym' ? [] : searchCities(q, end + 1);
  const gyms =
    kind === 'city' || placeId === null
      ? []
      : await searchGyms(ctx, await requireCity(ctx, placeId), q, end + 1);
  const places = cityId ? [...gyms, ...cities] : [...cities, ...gyms];
  return toPage(places.slice(start), LIMITS.placesPage, () => end);
}
