import { type Gym, LIMITS } from '@repfellow/contract';

import type { Context } from '../../../context';
import type { CityRow } from '../../../db/entities';
import { queryPrepared } from '../../../db/prepared';
import { atlas } from '../cities/atlas';
import { degreeWidthAt } from '../geo';
import { GYM_FIELDS } from '../present';
import { searchWords } from '../spelling';
import {
  containing,
  namePattern,
  typoPatterns,
  wordPatterns,
} from './searchText';

type Test = [sql: string, patterns: string | string[]];

const fitsAny = (patterns: string[]): Test => [
  'gym.search_text LIKE ANY',
  patterns,
];

// Only this test can use the index, which is on the lower case. Given lists of
// patterns, PostgreSQL would scan it once for each of their combinations.
const indexHas = (word: string): Test => [
  'lower(gym.search_text) LIKE',
  containing(word),
];

/** The place's own city, and each city that has a part within 30 km of it. */
function areaOf(place: CityRow): number[] {
  const near = atlas().within(place, LIMITS.nearbyKm);
  return [...new Set([place, ...near].map(({ metroId }) => metroId))];
}

/**
 * The first `count` gyms in and near a place that have every word. A match in
 * the name beats one in the address; then come the most used, then the nearest.
 */
export async function searchGyms(
  { db }: Context,
  place: CityRow,
  text: string,
  count: number
): Promise<Gym[]> {
  const words = searchWords(text);

  function find(tests: Test[]): Promise<Gym[]> {
    const conditions = tests.map(([sql], at) => `AND ${sql} ($${at + 8})`);
    const order = `
      gym.search_text LIKE $2 DESC, gym.member_count DESC, gym.city_id = $3 DESC,
      point((gym.lng - $4) * $5, gym.lat - $6) <-> point(0, 0) NULLS FIRST, gym.name, gym.id`;
    return queryPrepared<Gym>(
      db,
      `SELECT ${GYM_FIELDS}
       FROM (SELECT * FROM gyms gym WHERE gym.city_id = ANY($1) ${conditions.join(' ')}
             ORDER BY ${order} LIMIT $7) gym
       JOIN cities city ON city.id = gym.city_id
       ORDER BY ${order}`,
      [
        areaOf(place),
        namePattern(words[0] ?? ''),
        place.metroId,
        place.lng,
        degreeWidthAt(place),
        place.lat,
        count,
        ...tests.map(([, patterns]) => patterns),
      ]
    );
  }

  if (text && words.length === 0) {
    // Signs alone, which the search text leaves out.
    const signs = `%${text.replace(/[\\%_]/g, '\\$&')}%`;
    return find([["gym.name || ' ' || gym.address LIKE", signs]]);
  }
  const gyms = await find([
    ...words.map(wordPatterns).map(fitsAny),
    ...words.filter((word) => word.length > 1).map(indexHas),
  ]);
  return gyms.length > 0
    ? gyms
    : find(words.flatMap(typoPatterns).map(fitsAny));
}
