import type { DiscoverFilters } from '@repfellow/contract';

import type { UserRow } from '../../../db/entities';

/** Where a member stands in one viewer's ranking. */
export interface Standing {
  score: number;
  ready: boolean;
  /** Seconds since 1970. A `Date` would round what PostgreSQL holds. */
  activeAt: number;
  id: string;
}

/** The question behind one page of Discover. */
export interface Search {
  viewer: UserRow;
  metroIds: number[];
  filters: DiscoverFilters;
  /** Where the page before ended. */
  after?: Standing;
  limit: number;
  now: Date;
}

export function byStanding(a: Standing, b: Standing): number {
  return (
    b.score - a.score ||
    Number(b.ready) - Number(a.ready) ||
    b.activeAt - a.activeAt ||
    (a.id < b.id ? -1 : 1)
  );
}
