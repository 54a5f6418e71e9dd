import type { City } from '@repfellow/contract';

import type { CityRow } from '../../db/entities';

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

export function countryNameOf(country: string): string {
  return countryNames.of(country) ?? country;
}

export function presentCity(city: CityRow, metroName: string): City {
  const { name, region, country, timeZone, lat, lng } = city;
  return {
    kind: 'city',
    id: String(city.id),
    name,
    region,
    country,
    countryName: countryNameOf(country),
    timeZone,
    lat,
    lng,
    partOf: city.metroId === city.id ? null : metroName,
  };
}

/** A select list that gives a `Gym` from the aliases `gym` and `city`. */
export const GYM_FIELDS = `
  'gym' AS kind, gym.id, gym.name, gym.address, gym.lat, gym.lng, gym.imported,
  city.name AS "cityName", city.time_zone AS "timeZone"`;
