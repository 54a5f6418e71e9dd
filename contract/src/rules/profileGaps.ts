import type { Me } from '../api/profiles';
import { MATCH_WEIGHTS, type SharedSet } from './match';

export type ProfileGap = 'paused' | 'gym' | SharedSet | 'bio';

/** Below this, more choices would only pad a profile. */
const POINTS_WORTH_A_HINT = 10;

/** The one thing that would most improve a member's matches, by the score that it puts out of reach. */
export function widestGap(
  me: Pick<Me, 'findableBy' | 'gym' | SharedSet | 'bio'>
): ProfileGap | null {
  if (me.findableBy === 'nobody') return 'paused';
  if (!me.gym) return 'gym';

  const outOfReach = (set: SharedSet): number =>
    MATCH_WEIGHTS[set].most - MATCH_WEIGHTS[set].each * me[set].length;
  const widest = (['slots', 'goals', 'styles'] as const).reduce((wider, set) =>
    outOfReach(set) > outOfReach(wider) ? set : wider
  );
  if (outOfReach(widest) >= POINTS_WORTH_A_HINT) return widest;
  return me.bio ? null : 'bio';
}
