import { z } from 'zod';

import { cursor, instant, pageOf, uuid } from '../fields';
import { MESSAGE_TYPES } from '../vocabulary';
import type { RouteTable } from './route';

export const Message = z.object({
  id: z.string(),
  chatId: z.string(),
  /** Counts from 1 in each chat with no gaps, so the app can tell what it missed. */
  seq: z.int(),
  senderId: z.string(),
  type: z.enum(MESSAGE_TYPES),
  text: z.string(),
  sessionId: z.string().optional(),
  sentAt: instant,
  readBy: z.array(z.string()),
});
export type Message = z.infer<typeof Message>;

export const chatRoutes = {
  listMessages: {
    method: 'GET',
    path: '/chats/:id/messages',
    summary: 'A chat’s messages, newest first.',
    input: z.object({ id: uuid, cursor }),
    output: pageOf(Message),
  },
} satisfies RouteTable;
