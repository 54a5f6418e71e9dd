import type { City, Gym } from '@repfellow/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
} from '@tanstack/react-query';

import { services } from '../services';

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
  return useInfiniteQuery({
    ...AS_YOU_TYPE,
    enabled,
    queryKey: ['places', search],
    queryFn: ({ pageParam }) =>
      services().api.searchPlaces({ ...search, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => {
      const places = pages.flatMap((page) => page.items as Place[]);
      return [...new Map(places.map((place) => [place.id, place])).values()];
    },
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
