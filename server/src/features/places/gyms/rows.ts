import { createHash, randomUUID } from 'node:crypto';
import { pinOf } from '@repfellow/contract';
import type { EntityManager } from 'typeorm';

import type { GymRow } from '../../../db/entities';
import { atlas, placeAt } from '../cities/atlas';
import { plainKey } from '../spelling';
import { searchTextOf } from './searchText';

type GymFields = Pick<GymRow, 'cityId' | 'name' | 'address'> &
  Partial<Pick<GymRow, 'id' | 'lat' | 'lng' | 'imported'>> & {
    chain?: string;
  };

/** Hashed, because a long text in Latin letters may not fit an index. */
function keyOf(name: string, address: string): string {
  return createHash('sha1')
    .update(`${plainKey(name)}|${plainKey(address)}`)
    .digest('base64url');
}

export function newGymRow({ chain = '', ...gym }: GymFields): GymRow {
  const pin = pinOf(gym);
  const places = [atlas().byId.get(gym.cityId), pin && placeAt(pin)].map(
    (place) => place?.name ?? ''
  );
  return {
    id: randomUUID(),
    key: keyOf(gym.name, gym.address),
    searchText: searchTextOf([gym.name, chain], gym.address, places),
    imported: false,
    memberCount: 0,
    ...gym,
    lat: gym.lat ?? null,
    lng: gym.lng ?? null,
  };
}

/**
 * Stores gyms and gives their ids. Where the city already has one with that
 * key, it stays as it is, but for taking the pin if it had none.
 */
export async function storeGyms(
  db: EntityManager,
  gyms: GymRow[]
): Promise<string[]> {
  const stored = await db.query<{ id: string }[]>(
    `INSERT INTO gyms (id, city_id, name, address, lat, lng, key, search_text, imported)
     SELECT * FROM json_to_recordset($1) AS gym (
       id uuid, "cityId" int, name text, address text, lat float8, lng float8,
       key text, "searchText" text, imported boolean)
     ON CONFLICT (city_id, key) DO UPDATE SET
       lat = coalesce(gyms.lat, excluded.lat), lng = coalesce(gyms.lng, excluded.lng),
       imported = gyms.imported OR (gyms.lat IS NULL AND excluded.imported)
     RETURNING id`,
    [JSON.stringify(gyms)]
  );
  return stored.map(({ id }) => id);
}
