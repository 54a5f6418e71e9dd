import type { City, Gym, Page } from '@repfellow/contract';
import {
  keepPreviousData,
  type UseInfiniteQueryResult,
  useQuery,
} from '@tanstack/react-query';

import { services } from '../services';
import { usePagedQuery } from './queries';

// Each keystroke is a query of its own. The last answer stays up until the next comes.
const AS_YOU_TYPE = {
  placeholderData: keepPreviousData,
  staleTime: 0,
  gcTime: 60_000,
};

function usePlaceSearch<Place extends City | Gym>(
  search: { kind: Place['kind']; q: string; cityId?: string },
  enabled = true
): UseInfiniteQueryResult<Place[]> {
  return usePagedQuery({
    ...AS_YOU_TYPE,
    enabled,
    queryKey: ['places', search],
    fetchPage: (cursor) =>
      services().api.searchPlaces({ ...search, cursor }) as Promise<
        Page<Place>
      >,
    keyOf: ({ id }) => id,
  });
}

export function useCitySearch(typed: string): UseInfiniteQueryResult<City[]> {
  const q = typed.trim();
  return usePlaceSearch<City>({ kind: 'city', q }, q !== '');
}

export function useGymSearch(
  city: City,
  typed: string
): UseInfiniteQueryResult<Gym[]> {
  return usePlaceSearch<Gym>({ kind: 'gym', q: typed.trim(), cityId: city.id });
}

export function useChainNames(city: City, typed: string): string[] {
  const search = { cityId: city.id, q: typed.trim() };
  const { data } = useQuery({
    ...AS_YOU_TYPE,
    enabled: search.q !== '',
    queryKey: ['places', 'chains', search],
    queryFn: () => services().api.listGymChains(search),
  });
  return search.q && data ? data.items.filter((name) => name !== search.q) : [];
}
