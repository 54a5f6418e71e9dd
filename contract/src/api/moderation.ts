import type { z } from 'zod';

import { Message } from './chats';

export const VERDICTS = ['dismiss', 'hide', 'suspend'] as const;
export type Verdict = (typeof VERDICTS)[number];
export type ModerationAction = Verdict | 'restore';

export const KeptMessage = Message.pick({
  id: true,
  senderId: true,
  type: true,
  text: true,
  sentAt: true,
});
export type KeptMessage = z.infer<typeof KeptMessage>;
