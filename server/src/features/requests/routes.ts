import type { Feature } from '../../feature';
import { answerRequest } from './answer';
import { listRequests } from './list';
import { requestsLeft, sendRequest } from './send';

export const requests: Feature = {
  routes: {
    sendRequest,
    listRequests,
    getRequestAllowance: async (ctx) => ({
      left: await requestsLeft(ctx, ctx.member.id, ctx.clock.now()),
    }),
    acceptRequest: (ctx, { id }) => answerRequest(ctx, id, 'accepted'),
    declineRequest: (ctx, { id }) => answerRequest(ctx, id, 'declined'),
    withdrawRequest: (ctx, { id }) => answerRequest(ctx, id, 'withdrawn'),
  },
};
