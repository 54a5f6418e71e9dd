import { type Gym, LIMITS } from '@repfellow/contract';

import type { Context } from '../../../context';
import type { CityRow } from '../../../db/entities';
import { queryPrepared } from '../../../db/prepared';
import { atlas } from '../cities/atlas';
import { degreeWidthAt } from '../geo';
import { GYM_FIELDS } from '../present';
import { searchWords } from '../spelling';
import { namePattern, typoPatterns, wordPatterns } from './searchText';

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

  function find(column: string, patternLists: string[][]): Promise<Gym[]> {
    const tests = patternLists.map(
      (_, at) => `AND ${column} LIKE ANY($${at + 8})`
    );
    const order = `
      gym.search_text LIKE $2 DESC, gym.member_count DESC, gym.city_id = $3 DESC,
      point((gym.lng - $4) * $5, gym.lat - $6) <-> point(0, 0) NULLS FIRST, gym.name, gym.id`;
    return queryPrepared<Gym>(
      db,
      `SELECT ${GYM_FIELDS}
       FROM (SELECT * FROM gyms gym WHERE gym.city_id = ANY($1) ${tests.join(' ')}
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
        ...patternLists,
      ]
    );
  }

  if (text && words.length === 0) {
    // Signs alone, which the search text leaves out.
    return find("(gym.name || ' ' || gym.address)", [
      [`%${text.replace(/[\\%_]/g, '\\$&')}%`],
    ]);
  }
  const gyms = await find('gym.search_text', words.map(wordPatterns));
  return gyms.length > 0
    ? gyms
    : find('gym.search_text', words.flatMap(typoPatterns));
}
