import type { OpenRequest, RequestBox } from '@repfellow/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { services } from '../services';
import { useFromNow } from './clock';
import { usePagedQuery } from './queries';

/** A request leaves the list as it expires, on an open screen too. */
export function useRequests(
  box: RequestBox
): UseInfiniteQueryResult<OpenRequest[]> {
  const query = usePagedQuery({
    queryKey: ['requests', box],
    fetchPage: (cursor) => services().api.listRequests({ box, cursor }),
    keyOf: ({ id }) => id,
    saved: true,
  });
  const stillOpen = useFromNow(
    (now) =>
      query.data?.filter(({ expiresAt }) => Date.parse(expiresAt) > +now)
        .length ?? 0
  );
  return query.data && stillOpen < query.data.length
    ? { ...query, data: query.data.slice(0, stillOpen) }
    : query;
}

export function useIncomingCount(): number {
  return useRequests('incoming').data?.length ?? 0;
}
