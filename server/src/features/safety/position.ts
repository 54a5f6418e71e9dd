import { uuid } from '@repfellow/contract';
import { z } from 'zod';

export const PAGE_SIZE = 30;

/** A cursor for a list in the order of time, then id. */
export const TimePosition = z.object({
  at: z.coerce.date().min(new Date(0)),
  id: uuid,
});
