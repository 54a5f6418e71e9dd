// Each pool is worded so that its index is the best plan whatever the values,
// since a prepared statement soon stops looking at them.
import { cityKeySql, KIND_KEY_SQL } from './kinds';

/** Turns a value into a parameter of this PostgreSQL type. */
export type Bind = (value: unknown, type: string) => string;

/** Members that one index finds: SQL for after FROM, which calls them `u`. */
export type Pool = (bind: Bind) => string;

/** Unlike `= ANY`, `array_position` can't draw the plan to the city's index. */
export function atGym(gymId: string, metroIds: number[]): Pool {
  return (bind) => `users u WHERE u.gym_id = ${bind(gymId, 'uuid')}
    AND array_position(${bind(metroIds, 'int[]')}, u.metro_id) > 0`;
}

/** The planner takes a closed range for few rows, and an open one for a third of the table. */
export function readyIn(metroIds: number[], now: Date): Pool {
  return (bind) => `users u WHERE u.metro_id = ANY(${bind(metroIds, 'int[]')})
    AND u.ready_today_until BETWEEN ${bind(now, 'timestamptz')} AND 'infinity'`;
}

/** By a range of keys: for `metro_id =`, one large city would make every town scan the table. */
export function everyoneIn(metroIds: number[]): Pool {
  return (bind) => `unnest(${bind(metroIds, 'int[]')}) metro, LATERAL (
      SELECT * FROM users u
      WHERE ${KIND_KEY_SQL} >= ${cityKeySql('metro')} AND ${KIND_KEY_SQL} < ${cityKeySql('metro + 1')}
      OFFSET 0) u`;
}

export function ofKinds(kinds: number[], metroIds: number[]): Pool {
  return (bind) => `users u WHERE ${KIND_KEY_SQL} = ANY(ARRAY(
    SELECT ${cityKeySql('metro')} | unnest(${bind(`{${kinds}}`, 'int[]')})
    FROM unnest(${bind(metroIds, 'int[]')}) metro))`;
}
