import { sharedPoints } from '@repfellow/contract';

import type { Context } from '../../../context';
import { bestOf, type RankedRow } from './bestOf';
import { citiesLargerThan } from './citySizes';
import { type Tier, tiersFor } from './kinds';
import { atGym, everyoneIn, ofKinds, type Pool, readyIn } from './pools';
import { byStanding, type Search } from './search';

/** Up to this many members, scoring them all is quicker than looking up kinds. */
const SMALL_CITY = 2000;
const FIRST_ROUND_KINDS = 50;
/** A page still short at a round this large will need most of the city. */
const GIVE_UP_KINDS = 3000;

/**
 * The exact best of the cities, found by scoring only those who could be among
 * them. "How the ranking stays exact and fast" in docs/rules/discover.md has why.
 */
export async function rank(
  ctx: Context,
  search: Search,
  smallCity = SMALL_CITY
): Promise<RankedRow[]> {
  const { viewer, metroIds, filters, after, limit, now } = search;
  let best: RankedRow[] = [];
  const scoreToReach = (): number => best[limit - 1]?.score ?? 0;

  async function consider(pool: Pool): Promise<RankedRow[]> {
    const found = await bestOf(ctx, search, pool, scoreToReach());
    const byId = new Map([...best, ...found].map((row) => [row.id, row]));
    best = [...byId.values()].sort(byStanding).slice(0, limit);
    return best;
  }

  if (filters.gymId) return consider(atGym(filters.gymId, metroIds));
  if (filters.readyToday) return consider(readyIn(metroIds, now));
  if (viewer.gymId) await consider(atGym(viewer.gymId, metroIds));

  // Everyone else scores their tier's points, and at most this much on top.
  const mostForSlots = sharedPoints('slots', viewer.slotMask);
  const canReachPage = ({ points }: Tier): boolean =>
    points + mostForSlots >= scoreToReach() &&
    points <= (after?.score ?? Infinity);
  let tiers = tiersFor(search).filter(canReachPage);
  if (tiers.length === 0) return best;

  const large = await citiesLargerThan(ctx, smallCity, metroIds);
  const small = metroIds.filter((id) => !large.includes(id));
  if (small.length > 0) await consider(everyoneIn(small));

  let wanted = FIRST_ROUND_KINDS;
  while (large.length > 0 && tiers.length > 0) {
    const kinds = takeKinds(tiers, wanted);
    if (best.length < limit && kinds.length > GIVE_UP_KINDS)
      return consider(everyoneIn(large));
    await consider(ofKinds(kinds, large));
    tiers = tiers.filter(canReachPage);
    wanted = kinds.length * 2;
  }
  return best;
}

/** Removes tiers from the front until they have given at least `wanted` kinds. */
function takeKinds(tiers: Tier[], wanted: number): number[] {
  let kinds: number[] = [];
  while (kinds.length < wanted) {
    const tier = tiers.shift();
    if (!tier) break;
    kinds = kinds.concat(tier.kinds());
  }
  return kinds;
}
