import { z } from 'zod';

import { cursor, nothing, pageOf, uuid } from '../fields';
import { ChatSummary } from './chats';
import type { RouteTable } from './route';

export const buddyRoutes = {
  listBuddies: {
    method: 'GET',
    path: '/buddies',
    summary: 'My buddies: Ready Today first, then by latest message.',
    input: z.object({ cursor }),
    output: pageOf(ChatSummary),
  },
  removeBuddy: {
    method: 'DELETE',
    path: '/buddies/:userId',
    summary:
      'Remove a buddy. Future sessions are cancelled and the chat becomes read-only.',
    input: z.object({ userId: uuid }),
    output: nothing,
  },
} satisfies RouteTable;
