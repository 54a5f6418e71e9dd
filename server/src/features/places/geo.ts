import type { Pin } from '@repfellow/contract';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

export function kmBetween(one: Pin, other: Pin): number {
  return distance(one.lng, one.lat, other.lng, other.lat);
}

/** How long a degree of longitude is here, in degrees of latitude. */
export function degreeWidthAt({ lat }: Pin): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Gives the items within `km` of a point, nearest first. */
export type Vicinity<Item> = (
  centre: Pin,
  km: number,
  limit?: number
) => Item[];

export function vicinityOf<Item extends Pin>(items: Item[]): Vicinity<Item> {
  const index = new KDBush(items.length);
  for (const { lng, lat } of items) index.add(lng, lat);
  index.finish();
  return ({ lng, lat }, km, limit) =>
    around(index, lng, lat, limit, km).map((at) => items[at] as Item);
}
