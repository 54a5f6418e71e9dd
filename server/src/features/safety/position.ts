import { uuid } from '@repfellow/contract';
import { z } from 'zod';

import { cursorTime } from '../../http/paging';

export const PAGE_SIZE = 30;

/** A cursor for a list in the order of time, then id. */
export const TimePosition = z.object({
  at: cursorTime,
  id: uuid,
});
