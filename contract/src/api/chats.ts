import { z } from 'zod';

import { cursor, instant, pageOf, uuid } from '../fields';
import { MESSAGE_TYPES } from '../vocabulary';
import { Person } from './people';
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

/** A chat as one of its two members sees it. */
export const ChatSummary = z.object({
  chatId: z.string(),
  user: Person,
  /** False once the two are no longer buddies, which leaves it read-only. */
  open: z.boolean(),
  lastMessage: Message.nullable(),
  /** Counted up to 100. */
  unreadCount: z.int(),
  /** How far the other member has read, and when. */
  partnerRead: z.object({ seq: z.int(), at: instant }).nullable(),
});
export type ChatSummary = z.infer<typeof ChatSummary>;

export const chatRoutes = {
  listPastChats: {
    method: 'GET',
    path: '/chats/past',
    summary: 'My read-only chats with former buddies, by latest message.',
    input: z.object({ cursor }),
    output: pageOf(ChatSummary),
  },
  getChat: {
    method: 'GET',
    path: '/chats/:id',
    summary: 'One of my chats.',
    input: z.object({ id: uuid }),
    output: ChatSummary,
  },
  listMessages: {
    method: 'GET',
    path: '/chats/:id/messages',
    summary: 'A chat’s messages, newest first, or those before a `seq`.',
    input: z.object({
      id: uuid,
      cursor,
      beforeSeq: z.coerce.number<number>().int().positive().optional(),
    }),
    output: pageOf(Message),
  },
} satisfies RouteTable;
