import type { City, Gym } from '@repfellow/contract';

import type { Context } from '../../context';
import { CityRow, GymRow } from '../../db/entities';

export async function findCity(
  ctx: Context,
  id: number | null
): Promise<City | null> {
  const city = id === null ? null : await ctx.db.findOneBy(CityRow, { id });
  if (!city) return null;

  const metro =
    city.metroId === city.id
      ? null
      : await ctx.db.findOneBy(CityRow, { id: city.metroId });
  const { name, region, country, timeZone, lat, lng } = city;
  return {
    kind: 'city',
    id: String(id),
    name,
    region,
    country,
    timeZone,
    lat,
    lng,
    partOf: metro?.name ?? null,
  };
}

export async function findGyms(
  ctx: Context,
  ids: (string | null)[]
): Promise<Map<string, Gym>> {
  const wanted = ids.filter((id) => id !== null);
  if (wanted.length === 0) return new Map();

  const gyms = await ctx.db
    .createQueryBuilder(GymRow, 'gym')
    .innerJoin(CityRow, 'city', 'city.id = gym.cityId')
    .select([
      "'gym' AS kind",
      'gym.id AS id',
      'gym.name AS name',
      'gym.address AS address',
      'gym.lat AS lat',
      'gym.lng AS lng',
      'city.name AS "cityName"',
      'city.timeZone AS "timeZone"',
    ])
    .where('gym.id = ANY(:wanted)', { wanted })
    .getRawMany<Gym>();
  return new Map(gyms.map((gym) => [gym.id, gym]));
}

export async function findGym(
  ctx: Context,
  id: string | null
): Promise<Gym | null> {
  const [gym] = (await findGyms(ctx, [id])).values();
  return gym ?? null;
}
