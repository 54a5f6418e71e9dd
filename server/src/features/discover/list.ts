import {
  type Candidate,
  LIMITS,
  type Page,
  type ParsedInput,
} from '@repfellow/contract';

import type { MemberContext } from '../../feature';
import { nearbyMetroIds } from '../places/lookup';
import { requireFinishedProfile } from '../profiles/members';
import { openStanding, sealStanding } from './cursor';
import { presentCandidate } from './present';
import { rank } from './ranking/rank';

export async function listCandidates(
  ctx: MemberContext,
  { cursor, ...filters }: ParsedInput<'discover'>
): Promise<Page<Candidate>> {
  const viewer = ctx.member;
  requireFinishedProfile(viewer);
  const home = Number(viewer.metroId);
  const now = ctx.clock.now();

  const ranked = await rank(ctx, {
    viewer,
    filters,
    now,
    metroIds: filters.nearby ? nearbyMetroIds(home) : [home],
    after:
      cursor === undefined ? undefined : openStanding(viewer.cursorKey, cursor),
    limit: LIMITS.discoverPage + 1,
  });
  const page = ranked.slice(0, LIMITS.discoverPage);
  const last = ranked.length > page.length ? page.at(-1) : undefined;
  return {
    items: page.map((member) => presentCandidate(viewer, member, now)),
    nextCursor: last && sealStanding(viewer.cursorKey, last),
  };
}
