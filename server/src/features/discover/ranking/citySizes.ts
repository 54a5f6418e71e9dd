import type { EntityManager } from 'typeorm';

import type { Context } from '../../../context';
import { queryPrepared } from '../../../db/prepared';

/** A city once found large isn't counted again. Size picks the way to a ranking, never the result. */
const knownLarge = new WeakMap<EntityManager, Set<number>>();

export async function citiesLargerThan(
  { db }: Context,
  members: number,
  metroIds: number[]
): Promise<number[]> {
  const large = knownLarge.get(db) ?? new Set();
  knownLarge.set(db, large);

  const others = metroIds.filter((id) => !large.has(id));
  if (others.length > 0) {
    // The order is an index's, so a small city never costs a scan of the table.
    const grown = await queryPrepared<{ metro: number }>(
      db,
      `SELECT metro FROM unnest((SELECT $1::int[])) metro, LATERAL (
         SELECT FROM users WHERE metro_id = metro
         ORDER BY ready_today_until OFFSET ${members} LIMIT 1) beyond`,
      [others]
    );
    for (const { metro } of grown) large.add(metro);
  }
  return metroIds.filter((id) => large.has(id));
}
