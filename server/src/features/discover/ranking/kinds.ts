// A member's kind is their level, goals and styles, packed into one number.
import {
  countBits,
  GOALS,
  levelPoints,
  LEVELS,
  LIMITS,
  sharedPoints,
  STYLES,
  toMask,
} from '@repfellow/contract';

import type { Search } from './search';

const GOAL_SHIFT = 14;
const LEVEL_SHIFT = 28;

/** SQL: where a city's kinds begin in `users_kind_idx`. */
export function cityKeySql(metroId: string): string {
  return `((${metroId})::int8 << 32)`;
}

/** SQL: the expression of `users_kind_idx`, which must stay the same as its migration's. */
export const KIND_KEY_SQL = `(${cityKeySql('u.metro_id')} | (u.level_rank::int << ${LEVEL_SHIFT}) | (u.goal_mask << ${GOAL_SHIFT}) | u.style_mask)`;

/** Kinds whose level, goals and styles earn the same points with the viewer. */
export interface Tier {
  points: number;
  kinds(): number[];
}

const GOAL_MASKS = validMasks(GOALS.length, LIMITS.goals);
const STYLE_MASKS = validMasks(STYLES.length, LIMITS.styles);

/** Every kind that passes the filters, in tiers, best first. */
export function tiersFor({ viewer, filters }: Search): Tier[] {
  const { level = [], goal = [], style = [] } = filters;
  const levels = groupByPoints(
    (level.length > 0 ? level : LEVELS).map((name) => LEVELS.indexOf(name)),
    (rank) => levelPoints(viewer.levelRank, rank)
  );
  const goals = groupByPoints(
    withAnyOf(GOAL_MASKS, toMask(GOALS, goal)),
    (mask) => sharedPoints('goals', viewer.goalMask & mask)
  );
  const styles = groupByPoints(
    withAnyOf(STYLE_MASKS, toMask(STYLES, style)),
    (mask) => sharedPoints('styles', viewer.styleMask & mask)
  );

  const tiers: Tier[] = [];
  for (const [forLevel, ranks] of levels)
    for (const [forGoals, goalMasks] of goals)
      for (const [forStyles, styleMasks] of styles)
        tiers.push({
          points: forLevel + forGoals + forStyles,
          kinds: () => combine(ranks, goalMasks, styleMasks),
        });
  return tiers.sort((a, b) => b.points - a.points);
}

function validMasks(choices: number, most: number): number[] {
  return Array.from({ length: 2 ** choices }, (_, mask) => mask).filter(
    (mask) => mask > 0 && countBits(mask) <= most
  );
}

function withAnyOf(masks: number[], wanted: number): number[] {
  return wanted === 0 ? masks : masks.filter((mask) => mask & wanted);
}

function groupByPoints(
  values: number[],
  pointsOf: (value: number) => number
): Map<number, number[]> {
  const groups = new Map<number, number[]>();
  for (const value of values) {
    const points = pointsOf(value);
    const group = groups.get(points) ?? [];
    group.push(value);
    groups.set(points, group);
  }
  return groups;
}

function combine(
  ranks: number[],
  goalMasks: number[],
  styleMasks: number[]
): number[] {
  const kinds: number[] = [];
  for (const rank of ranks)
    for (const goalMask of goalMasks)
      for (const styleMask of styleMasks)
        kinds.push(
          (rank << LEVEL_SHIFT) | (goalMask << GOAL_SHIFT) | styleMask
        );
  return kinds;
}
