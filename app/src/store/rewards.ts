import type { PointEntry } from '@repfellow/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { services } from '../services';
import { usePagedQuery } from './queries';

export function usePointHistory(): UseInfiniteQueryResult<PointEntry[]> {
  return usePagedQuery({
    queryKey: ['rewards'],
    fetchPage: (cursor) => services().api.getRewards({ cursor }),
    keyOf: (entry) => entry.id,
    saved: true,
  });
}
