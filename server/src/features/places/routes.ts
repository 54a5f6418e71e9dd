import { CityRow } from '../../db/entities';
import type { Feature } from '../../feature';

const FIRST_CITIES = [
  [2643743, 'London', 'England', 'GB', 'Europe/London', 51.50853, -0.12574],
  [2643123, 'Manchester', 'England', 'GB', 'Europe/London', 53.48095, -2.23743],
  [
    5128581,
    'New York City',
    'New York',
    'US',
    'America/New_York',
    40.71427,
    -74.00597,
  ],
  [
    5368361,
    'Los Angeles',
    'California',
    'US',
    'America/Los_Angeles',
    34.05223,
    -118.24368,
  ],
  [
    2147714,
    'Sydney',
    'New South Wales',
    'AU',
    'Australia/Sydney',
    -33.86785,
    151.20732,
  ],
] as const;

export const places: Feature = {
  routes: {},
  async prepare({ db }) {
    await db.upsert(
      CityRow,
      FIRST_CITIES.map(([id, name, region, country, timeZone, lat, lng]) => ({
        id,
        name,
        region,
        country,
        timeZone,
        lat,
        lng,
        population: 0,
        metroId: id,
      })),
      ['id']
    );
  },
};
