import { z } from 'zod';

import { cursor, instant, pageOf } from '../fields';
import { POINT_REASONS } from '../vocabulary';
import type { RouteTable } from './route';

export const PointEntry = z.object({
  id: z.string(),
  reason: z.enum(POINT_REASONS),
  points: z.int(),
  createdAt: instant,
  sessionId: z.string().optional(),
  workoutType: z.string().optional(),
  partnerName: z.string().optional(),
});
export type PointEntry = z.infer<typeof PointEntry>;

export const rewardRoutes = {
  getRewards: {
    method: 'GET',
    path: '/rewards',
    summary: 'My balance and badges, with a page of history, newest first.',
    input: z.object({ cursor }),
    output: pageOf(PointEntry).extend({
      points: z.int(),
      badges: z.array(z.object({ threshold: z.int(), earned: z.boolean() })),
    }),
  },
} satisfies RouteTable;
