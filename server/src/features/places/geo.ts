import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

export interface Point {
  lat: number;
  lng: number;
}

export function kmBetween(one: Point, other: Point): number {
  return distance(one.lng, one.lat, other.lng, other.lat);
}

/** Gives the items within `km` of a point, nearest first. */
export type Vicinity<Item> = (
  centre: Point,
  km: number,
  limit?: number
) => Item[];

export function vicinityOf<Item extends Point>(items: Item[]): Vicinity<Item> {
  const index = new KDBush(items.length);
  for (const { lng, lat } of items) index.add(lng, lat);
  index.finish();
  return ({ lng, lat }, km, limit) =>
    around(index, lng, lat, limit, km).map((at) => items[at] as Item);
}
