import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { EntityManager } from 'typeorm';

import { CityFileRow } from '../../../db/entities';
import { atlas } from './atlas';
import { CITY_FILE } from './cityFile';

const FIELDS = [
  'id',
  'name',
  'region',
  'country',
  'timeZone',
  'lat',
  'lng',
  'population',
  'metroId',
] as const;

// A place that left the file stays in the table, since a member may live there.
const UPSERT_CITIES = `
  INSERT INTO cities (id, name, region, country, time_zone, lat, lng, population, metro_id)
  SELECT * FROM unnest($1::int[], $2::text[], $3::text[], $4::text[], $5::text[],
                       $6::float8[], $7::float8[], $8::int[], $9::int[])
  ON CONFLICT (id) DO UPDATE SET
    (name, region, country, time_zone, lat, lng, population, metro_id) =
    (excluded.name, excluded.region, excluded.country, excluded.time_zone,
     excluded.lat, excluded.lng, excluded.population, excluded.metro_id)`;

const MOVE_MEMBERS = `
  UPDATE users SET metro_id = city.metro_id, time_zone = city.time_zone
  FROM cities city
  WHERE city.id = users.city_id
    AND (users.metro_id, users.time_zone) <> (city.metro_id, city.time_zone)`;

// Of twins that now share a city, one moves. The others stay their members' gym.
const MOVE_GYMS = `
  UPDATE gyms SET city_id = moved.metro_id
  FROM (SELECT DISTINCT ON (city.metro_id, gym.key) gym.id, city.metro_id
        FROM gyms gym JOIN cities city ON city.id = gym.city_id
        ORDER BY city.metro_id, gym.key, city.id = city.metro_id DESC) moved
  WHERE gyms.id = moved.id AND gyms.city_id <> moved.metro_id`;

/** Brings the table in line with the city file, unless it already holds this very file. */
export async function loadCities(db: EntityManager): Promise<void> {
  const checksum = createHash('sha256')
    .update(readFileSync(CITY_FILE))
    .digest('hex');
  if (await db.existsBy(CityFileRow, { checksum })) return;

  const { cities } = atlas();
  await db.transaction(async (tx) => {
    await tx.query(
      UPSERT_CITIES,
      FIELDS.map((field) => cities.map((city) => city[field]))
    );
    await tx.query(MOVE_MEMBERS);
    await tx.query(MOVE_GYMS);
    await tx.query('ANALYZE cities');
    await tx.clear(CityFileRow);
    await tx.insert(CityFileRow, { checksum });
  });
}
