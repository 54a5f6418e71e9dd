import { type City, type Gym, Refusal } from '@repfellow/contract';

import type { Context } from '../../context';
import { CityRow } from '../../db/entities';
import { columnsOf, queryPrepared } from '../../db/prepared';
import { atlas, metroOf } from './cities/atlas';
import { GYM_FIELDS, presentCity } from './present';

export { nearbyMetroIds } from './cities/atlas';

async function findCityRow(
  { db }: Context,
  id: number
): Promise<(CityRow & { metroName: string }) | undefined> {
  const listed = atlas().byId.get(id);
  if (listed) return { ...listed, metroName: metroOf(listed).name };

  // A place that has left the city file, where a member may still live.
  const [city] = await queryPrepared<CityRow & { metroName: string }>(
    db,
    `SELECT ${columnsOf(db, CityRow, 'city')}, metro.name AS "metroName"
     FROM cities city JOIN cities metro ON metro.id = city.metro_id
     WHERE city.id = $1`,
    [id]
  );
  return city;
}

export async function findCity(
  ctx: Context,
  id: number | null
): Promise<City | null> {
  const city = id === null ? undefined : await findCityRow(ctx, id);
  return city ? presentCity(city, city.metroName) : null;
}

/** The place that a call's `cityId` names. */
export async function requireCity(
  ctx: Context,
  cityId: string | number
): Promise<CityRow> {
  const city = await findCityRow(ctx, Number(cityId));
  if (!city) throw Refusal.ofField('cityId', 'Pick your city from the list.');
  return city;
}

export async function findGyms(
  ctx: Context,
  ids: (string | null)[]
): Promise<Map<string, Gym>> {
  const wanted = ids.filter((id) => id !== null);
  if (wanted.length === 0) return new Map();

  const gyms = await queryPrepared<Gym>(
    ctx.db,
    `SELECT ${GYM_FIELDS} FROM gyms gym JOIN cities city ON city.id = gym.city_id
     WHERE gym.id = ANY($1)`,
    [wanted]
  );
  return new Map(gyms.map((gym) => [gym.id, gym]));
}

export async function findGym(
  ctx: Context,
  id: string | null
): Promise<Gym | null> {
  const [gym] = (await findGyms(ctx, [id])).values();
  return gym ?? null;
}
