import { z } from 'zod';

import { cursor, instant, nothing, pageOf, text, uuid } from '../fields';
import { LIMITS } from '../limits';
import { REPORT_REASONS } from '../vocabulary';
import { inviteCode } from './discover';
import { moderationRoutes } from './moderation';
import type { RouteTable } from './route';

export const NewReport = z.object({
  id: uuid,
  targetId: uuid,
  reason: z.enum(REPORT_REASONS, 'Pick a reason.'),
  text: text('The details', { max: LIMITS.reportText }).default(''),
  inviteCode: inviteCode.optional(),
});

/** The name is as it was at the block, so the list is no way to watch someone. */
export const BlockedMember = z.object({
  id: z.string(),
  displayName: z.string(),
  blockedAt: instant,
});
export type BlockedMember = z.infer<typeof BlockedMember>;

export const safetyRoutes = {
  block: {
    method: 'POST',
    path: '/blocks',
    summary: 'Block someone. They are not told.',
    input: z.object({ userId: uuid, inviteCode: inviteCode.optional() }),
    output: nothing,
  },
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    summary: 'The members whom I blocked, newest first.',
    input: z.object({ cursor }),
    output: pageOf(BlockedMember),
  },
  unblock: {
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Lift my block. Nothing is restored.',
    input: z.object({ userId: uuid }),
    output: nothing,
  },
  report: {
    method: 'POST',
    path: '/reports',
    summary: 'Report someone to the moderators.',
    rateLimit: 'reports',
    input: NewReport,
    output: nothing,
  },
  ...moderationRoutes,
} satisfies RouteTable;
