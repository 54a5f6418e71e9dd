import {
  GOALS,
  LEVELS,
  MATCH_WEIGHTS,
  type SharedSet,
  STYLES,
  toMask,
} from '@repfellow/contract';

import type { Context } from '../../../context';
import type { UserRow } from '../../../db/entities';
import { queryPrepared } from '../../../db/prepared';
import { blockedIdsSql, findableSql, listedSql } from '../../safety/visibility';
import type { CardRow } from '../present';
import type { Bind, Pool } from './pools';
import type { Search, Standing } from './search';

export type RankedRow = CardRow & Standing;

const ACTIVE_AT = "date_part('epoch', u.last_active_at)";

const CARD_COLUMNS = `u.id, u.display_name AS "displayName", u.birth_year AS "birthYear",
  u.main_photo_id AS "mainPhotoId", u.ready_today_until AS "readyTodayUntil",
  u.metro_id AS "metroId", u.gym_id AS "gymId", u.level_rank AS "levelRank",
  u.goal_mask AS "goalMask", u.style_mask AS "styleMask", u.slot_mask AS "slotMask"`;

/** The best of one pool whom the viewer may meet, with all that their cards show. */
export function bestOf(
  ctx: Context,
  search: Search,
  pool: Pool,
  leastScore: number
): Promise<RankedRow[]> {
  const values: unknown[] = [];
  const bind: Bind = (value, type) => `$${values.push(value)}::${type}`;
  const now = bind(search.now, 'timestamptz');
  const { viewer, after } = search;

  const ready = `coalesce(u.ready_today_until >= ${now}, false)`;
  const audience = {
    gender: bind(viewer.gender, 'text'),
    findableBy: bind(viewer.findableBy, 'text'),
  };

  // OFFSET 0 keeps the subquery apart, so that each score is worked out once.
  const text = `
    SELECT u.score, ${ready} AS ready, ${ACTIVE_AT} AS "activeAt", ${CARD_COLUMNS}
    FROM (SELECT u.*, ${scoreSql(viewer, bind)} AS score FROM ${pool(bind)} OFFSET 0) u
    WHERE u.score >= ${bind(leastScore, 'int')}
      AND ${after ? afterSql(after, ready, bind) : 'true'}
      AND (${bind(!search.filters.readyToday, 'bool')} OR ${ready})
      AND ${filtersSql(search, bind)}
      AND ${listedSql('u')}
      AND ${findableSql('u', audience)}
      AND u.id NOT IN (${excludedIdsSql(bind(viewer.id, 'uuid'), now)})
    ORDER BY score DESC, ready DESC, "activeAt" DESC, id
    LIMIT ${search.limit}`;
  return queryPrepared(ctx.db, text, values);
}

/** The contract's `matchScore`. */
function scoreSql(viewer: UserRow, bind: Bind): string {
  const { gym, level } = MATCH_WEIGHTS;
  const shared = (set: SharedSet, column: string, mask: number): string => {
    const { each, most } = MATCH_WEIGHTS[set];
    return `least(${most}, ${each} * bit_count((${column} & ${bind(mask, 'int')})::bit(32))::int)`;
  };
  return `CASE WHEN u.gym_id = ${bind(viewer.gymId, 'uuid')} THEN ${gym} ELSE 0 END
    + CASE abs(u.level_rank - ${bind(viewer.levelRank, 'int')})
        WHEN 0 THEN ${level.same} WHEN 1 THEN ${level.adjacent} ELSE 0 END
    + ${shared('goals', 'u.goal_mask', viewer.goalMask)}
    + ${shared('styles', 'u.style_mask', viewer.styleMask)}
    + ${shared('slots', 'u.slot_mask', viewer.slotMask)}`;
}

/** An unset filter wants every bit, so that all filters share one prepared statement. */
function filtersSql({ viewer, filters }: Search, bind: Bind): string {
  const anyOf = (bits: string, wanted: number): string =>
    `(${bits} & ${bind(wanted || -1, 'int')}) <> 0`;
  return [
    anyOf('u.goal_mask', toMask(GOALS, filters.goal ?? [])),
    anyOf('u.style_mask', toMask(STYLES, filters.style ?? [])),
    anyOf('(1 << u.level_rank)', toMask(LEVELS, filters.level ?? [])),
    anyOf('u.slot_mask', filters.sharesTime ? viewer.slotMask : 0),
  ].join(' AND ');
}

function excludedIdsSql(me: string, now: string): string {
  return `SELECT ${me}
    UNION ALL ${blockedIdsSql(me)}
    UNION ALL SELECT second_id FROM buddies WHERE first_id = ${me}
    UNION ALL SELECT first_id FROM buddies WHERE second_id = ${me}
    UNION ALL SELECT to_id FROM requests WHERE from_id = ${me} AND ask_again_at > ${now}
    UNION ALL SELECT from_id FROM requests WHERE to_id = ${me} AND status = 'pending' AND expires_at > ${now}
    UNION ALL SELECT skipped_id FROM skips WHERE user_id = ${me} AND expires_at > ${now}`;
}

/** The ids change sides, because they alone are in rising order. */
function afterSql(after: Standing, ready: string, bind: Bind): string {
  return `(u.score, ${ready}, ${ACTIVE_AT}, ${bind(after.id, 'uuid')})
    < (${bind(after.score, 'int')}, ${bind(after.ready, 'bool')}, ${bind(after.activeAt, 'float8')}, u.id)`;
}
