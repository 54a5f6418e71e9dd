import { z } from 'zod';

import { cursor, nothing, pageOf, uuid } from '../fields';
import { Message } from './chats';
import { Person } from './people';
import type { RouteTable } from './route';

export const Buddy = z.object({
  chatId: z.string(),
  user: Person,
  lastMessage: Message.nullable(),
  unreadCount: z.int(),
});
export type Buddy = z.infer<typeof Buddy>;

export const buddyRoutes = {
  listBuddies: {
    method: 'GET',
    path: '/buddies',
    summary: 'My buddies: Ready Today first, then by latest message.',
    input: z.object({ cursor }),
    output: pageOf(Buddy),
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
