import { z } from 'zod';

import { cursor, instant, nothing, pageOf, text, uuid } from '../fields';
import { LIMITS } from '../limits';
import { LEVELS, REQUEST_STATES } from '../vocabulary';
import { inviteCode } from './discover';
import { Person } from './people';
import type { RouteTable } from './route';

const RequestBox = z.enum(['incoming', 'sent']);
export type RequestBox = z.infer<typeof RequestBox>;

/** A request that waits for an answer, with the member at its other end. */
export const OpenRequest = z.object({
  id: z.string(),
  user: Person.extend({
    level: z.enum(LEVELS).nullable(),
    sameGym: z.boolean(),
  }),
  note: z.string(),
  createdAt: instant,
  expiresAt: instant,
});
export type OpenRequest = z.infer<typeof OpenRequest>;

export const RequestOutcome = z.object({
  id: z.string(),
  status: z.enum(REQUEST_STATES),
  /** Once accepted: the pair's chat. */
  chatId: z.string().optional(),
});
export type RequestOutcome = z.infer<typeof RequestOutcome>;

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
  listRequests: {
    method: 'GET',
    path: '/requests',
    summary: 'Open requests to me or from me, newest first.',
    input: z.object({ box: RequestBox.default('incoming'), cursor }),
    output: pageOf(OpenRequest),
  },
  getRequestAllowance: {
    method: 'GET',
    path: '/requests/allowance',
    summary: 'How many requests I can still send today.',
    input: nothing,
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
