import { z } from 'zod';

import { text, uuid } from '../fields';
import { LIMITS } from '../limits';
import { REQUEST_STATES } from '../vocabulary';
import { inviteCode } from './discover';
import type { RouteTable } from './route';

const RequestOutcome = z.object({
  id: z.string(),
  status: z.enum(REQUEST_STATES),
  /** Once accepted: the pair's chat. */
  chatId: z.string().optional(),
});

const answer = {
  method: 'POST',
  input: z.object({ id: uuid }),
  output: RequestOutcome,
} as const;

export const requestRoutes = {
  sendRequest: {
    method: 'POST',
    path: '/requests',
    summary:
      'Ask someone to be my buddy. If they already asked me, this accepts.',
    input: z.object({
      id: uuid,
      toId: uuid,
      note: text('The note', { max: LIMITS.requestNote }).default(''),
      inviteCode: inviteCode.optional(),
    }),
    output: RequestOutcome,
  },
  getRequestAllowance: {
    method: 'GET',
    path: '/requests/allowance',
    summary: 'How many requests I can still send today.',
    input: z.object({}),
    output: z.object({ left: z.int() }),
  },
  acceptRequest: {
    ...answer,
    path: '/requests/:id/accept',
    summary: 'Accept a request sent to me.',
  },
  declineRequest: {
    ...answer,
    path: '/requests/:id/decline',
    summary: 'Decline a request sent to me. The sender is not told.',
  },
  withdrawRequest: {
    ...answer,
    path: '/requests/:id/withdraw',
    summary: 'Withdraw a request that I sent.',
  },
} satisfies RouteTable;
