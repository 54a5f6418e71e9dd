import type { PointReason } from '../vocabulary';

export const POINTS: Record<PointReason, number> = {
  session_completed: 10,
  streak_week: 20,
  first_buddy: 5,
};

const PAID_SESSIONS_A_DAY = 2;
export const WEEKLY_GOAL = 3;
const BADGE_THRESHOLDS = [50, 200, 500] as const;

/**
 * What a completed session earns a member who marked it Done. The counts are
 * of such sessions, this one included, in the day and the week of its start.
 */
export function earnedBy(counts: { day: number; week: number }): PointReason[] {
  const reasons: PointReason[] = [];
  if (counts.day <= PAID_SESSIONS_A_DAY) reasons.push('session_completed');
  if (counts.week >= WEEKLY_GOAL) reasons.push('streak_week');
  return reasons;
}

export function badgesAt(
  points: number
): { threshold: number; earned: boolean }[] {
  return BADGE_THRESHOLDS.map((threshold) => ({
    threshold,
    earned: points >= threshold,
  }));
}
