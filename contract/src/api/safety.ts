import { z } from 'zod';

import { nothing, text, uuid } from '../fields';
import { LIMITS } from '../limits';
import { REPORT_REASONS } from '../vocabulary';
import type { RouteTable } from './route';

export const NewReport = z.object({
  id: uuid,
  targetId: uuid,
  reason: z.enum(REPORT_REASONS, 'Pick a reason.'),
  text: text('The details', { max: LIMITS.reportText }).default(''),
});

export const safetyRoutes = {
  block: {
    method: 'POST',
    path: '/blocks',
    summary: 'Block someone. They are not told.',
    input: z.object({ userId: uuid }),
    output: nothing,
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
} satisfies RouteTable;
