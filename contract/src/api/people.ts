import { z } from 'zod';

import { instant } from '../fields';

/** Another member, as lists, chats and sessions show them. */
export const Person = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  readyToday: z.boolean(),
  /** Lets an open screen drop the chip at that member's midnight. */
  readyTodayUntil: instant.nullable(),
  /** Shown as "Former member", with no hint of why. */
  former: z.boolean(),
});
export type Person = z.infer<typeof Person>;
