import { z } from 'zod';

import { Message } from './api/chats';
import { Notice } from './api/notifications';
import { Session } from './api/sessions';
import { instant, text, uuid } from './fields';
import { LIMITS } from './limits';
import type { RefusalBody } from './refusal';

/** What a `changed` event can call out of date. */
export const LIST_NAMES = [
  'me',
  'discover',
  'members',
  'places',
  'requests',
  'buddies',
  'chats',
  'sessions',
  'rewards',
  'blocks',
  'moderation',
] as const;
export type ListName = (typeof LIST_NAMES)[number];

export const CLIENT_EVENTS = {
  message: z.object({
    id: uuid,
    chatId: uuid,
    text: text('A message', { min: 1, max: LIMITS.message }),
  }),
  typing: z.object({ chatId: uuid }),
  read: z.object({ chatId: uuid, messageId: uuid }),
};

export const SERVER_EVENTS = {
  message: Message,
  typing: z.object({ chatId: z.string(), userId: z.string() }),
  read: z.object({
    chatId: z.string(),
    userId: z.string(),
    messageId: z.string(),
    seq: z.int(),
    at: instant,
  }),
  session_card: Session,
  changed: z.object({ lists: z.array(z.enum(LIST_NAMES)) }),
  notice: Notice,
  clock: z.object({ now: instant }),
};

export type ClientEvent = keyof typeof CLIENT_EVENTS;
export type ServerEvent = keyof typeof SERVER_EVENTS;
export type ClientPayload<Event extends ClientEvent> = z.output<
  (typeof CLIENT_EVENTS)[Event]
>;
export type ServerPayload<Event extends ServerEvent> = z.output<
  (typeof SERVER_EVENTS)[Event]
>;

/** Not a refusal: the server failed, and the same call may work later. */
export interface Outage {
  code: 'unavailable';
  message: string;
}

export type MessageAck = { message: Message } | { error: RefusalBody | Outage };
