import { z } from 'zod';

import { nothing, storableString } from '../fields';
import { NOTICE_TYPES, type NoticeType, PLATFORMS } from '../vocabulary';
import type { RouteTable } from './route';

/** What a push, or the in-app banner in its place, says and opens. */
export const Notice = z.object({
  /** The same over the socket and in the push, so that the app shows it once. */
  id: z.string(),
  type: z.enum(NOTICE_TYPES),
  title: z.string(),
  body: z.string(),
  data: z.object({
    chatId: z.string().optional(),
    sessionId: z.string().optional(),
  }),
});
export type Notice = z.infer<typeof Notice>;
export type NoticeContent = Omit<Notice, 'id'>;

export const NoticeSwitches = z.object({
  buddies: z.boolean(),
  messages: z.boolean(),
  reminders: z.boolean(),
});
export type NoticeSwitches = z.infer<typeof NoticeSwitches>;

export const SWITCH_OF_NOTICE: Record<NoticeType, keyof NoticeSwitches> = {
  request: 'buddies',
  buddy: 'buddies',
  ready_today: 'buddies',
  message: 'messages',
  session: 'messages',
  reminder: 'reminders',
  mark_done: 'reminders',
};

export const notificationRoutes = {
  registerDevice: {
    method: 'PUT',
    path: '/devices',
    summary: 'Send this phone’s pushes to my account.',
    input: z.object({
      token: storableString().min(1).max(512),
      platform: z.enum(PLATFORMS),
    }),
    output: nothing,
  },
  unregisterDevice: {
    method: 'DELETE',
    path: '/devices',
    summary: 'Stop the pushes that this login registered.',
    input: nothing,
    output: nothing,
  },
  getNoticeSwitches: {
    method: 'GET',
    path: '/me/notifications',
    summary: 'Which notifications I get.',
    input: nothing,
    output: NoticeSwitches,
  },
  setNoticeSwitches: {
    method: 'PUT',
    path: '/me/notifications',
    summary: 'Turn kinds of notification on or off.',
    input: NoticeSwitches.partial(),
    output: NoticeSwitches,
  },
} satisfies RouteTable;
