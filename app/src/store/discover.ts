import {
  type Candidate,
  type DiscoverFilters,
  isRefusal,
  type MemberProfile,
  type RequestOutcome,
  type RouteInput,
} from '@repfellow/contract';
import {
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { services } from '../services';
import { accountStore } from './accountStore';
import { useFromNow } from './clock';
import { loadCardPage } from './discoverPages';
import { refreshLists, usePagedQuery } from './queries';

/** Longer than a call can take. */
const SKIP_UNDER_WAY_MS = 60_000;
const MOST_REMEMBERED = 1000;

/**
 * When each card was skipped or sent a request. Lists asked for before then
 * still hold it, be they on screen, saved or on their way.
 */
const useActedOn = accountStore('discoverActedOn', {
  times: {} as Record<string, number>,
});

function hideCardUpTo(userId: string, time: number): void {
  const { [userId]: _replaced, ...others } = useActedOn.getState().times;
  const latest = Object.entries(others).slice(-MOST_REMEMBERED);
  useActedOn.setState({
    times: { ...Object.fromEntries(latest), [userId]: time },
  });
}

export function useCandidates(
  filters: DiscoverFilters
): UseInfiniteQueryResult<Candidate[]> {
  const query = usePagedQuery({
    queryKey: ['discover', filters],
    fetchPage: (cursor, index) => loadCardPage(filters, cursor, index),
    keyOf: ({ id }) => id,
    saved: true,
  });
  const { times } = useActedOn();
  // Ready Today ends on a full minute, and its filter lets go of a card then.
  const minute = useFromNow((now) =>
    filters.readyToday ? new Date(now).setUTCSeconds(0, 0) : 0
  );

  if (!query.data) return query;
  return {
    ...query,
    data: query.data.filter(
      ({ id, askedAt, readyTodayUntil }) =>
        askedAt > (times[id] ?? 0) && +new Date(readyTodayUntil ?? 0) >= minute
    ),
  };
}

/** The card goes at once, and comes back if the server doesn't take the skip. */
export async function skipMember(userId: string): Promise<void> {
  hideCardUpTo(userId, Date.now() + SKIP_UNDER_WAY_MS);
  try {
    await services().api.skip({ userId });
  } catch (error) {
    // Someone who has left meanwhile is as good as skipped.
    if (!isRefusal(error, 'not_found')) {
      hideCardUpTo(userId, 0);
      throw error;
    }
  }
  hideCardUpTo(userId, Date.now());
}

export async function undoSkip(userId: string): Promise<void> {
  await services().api.undoSkip({ userId });
  hideCardUpTo(userId, 0);
  await refreshLists('discover');
}

export async function askToConnect(
  request: RouteInput<'sendRequest'>
): Promise<RequestOutcome> {
  const outcome = await services().api.sendRequest(request);
  hideCardUpTo(request.toId, Date.now());
  await refreshLists('members', 'requests');
  return outcome;
}

export function useRequestsLeft(): number | undefined {
  const { data, isFetchedAfterMount } = useQuery({
    queryKey: ['requests', 'allowance'],
    queryFn: () => services().api.getRequestAllowance(),
    staleTime: 0,
  });
  // An earlier answer may be yesterday's.
  return isFetchedAfterMount ? data?.left : undefined;
}

export function useMemberProfile(
  id: string,
  inviteCode?: string
): UseQueryResult<MemberProfile> {
  return useQuery({
    queryKey: ['members', id, inviteCode],
    queryFn: () => services().api.getMember({ id, inviteCode }),
    staleTime: 0,
  });
}
