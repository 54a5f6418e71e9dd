/** The match score's weights. They add up to at most 100. */
export const MATCH_WEIGHTS = {
  gym: 30,
  goals: { each: 8, most: 24 },
  level: { same: 15, adjacent: 7 },
  styles: { each: 5, most: 15 },
  slots: { each: 2, most: 16 },
} as const;

export type MatchPoints = Record<keyof typeof MATCH_WEIGHTS, number>;

export type SharedSet = 'goals' | 'styles' | 'slots';

/** All of a profile that the score reads. */
export interface MatchTraits {
  gymId: string | null;
  goalMask: number;
  levelRank: number | null;
  styleMask: number;
  slotMask: number;
}

export function countBits(mask: number): number {
  return mask === 0 ? 0 : 1 + countBits(mask & (mask - 1));
}

export function sharedPoints(set: SharedSet, sharedMask: number): number {
  const { each, most } = MATCH_WEIGHTS[set];
  return Math.min(most, each * countBits(sharedMask));
}

export function levelPoints(one: number | null, other: number | null): number {
  if (one === null || other === null) return 0;
  const { same, adjacent } = MATCH_WEIGHTS.level;
  return [same, adjacent][Math.abs(one - other)] ?? 0;
}

export function matchPoints(one: MatchTraits, other: MatchTraits): MatchPoints {
  return {
    gym:
      one.gymId !== null && one.gymId === other.gymId ? MATCH_WEIGHTS.gym : 0,
    goals: sharedPoints('goals', one.goalMask & other.goalMask),
    level: levelPoints(one.levelRank, other.levelRank),
    styles: sharedPoints('styles', one.styleMask & other.styleMask),
    slots: sharedPoints('slots', one.slotMask & other.slotMask),
  };
}

export function matchScore(one: MatchTraits, other: MatchTraits): number {
  return Object.values(matchPoints(one, other)).reduce(
    (sum, points) => sum + points
  );
}
