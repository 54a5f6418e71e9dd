import { isRefusal, type ListName, type Page } from '@repfellow/contract';
import {
  type InfiniteData,
  type keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

/** A key starts with the name by which the server calls it out of date. */
export type ListKey = readonly [ListName, ...unknown[]];

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: ListKey;
    /** `saved` keeps the answer on the phone, for starts without a network; of an array, the first `keep` items. */
    queryMeta: { saved?: boolean; keep?: number };
  }
}

/** Holds all that the server told this account. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline, a screen with nothing saved should say so, not spin.
      networkMode: 'always',
      refetchOnWindowFocus: false,
      retry: (failures, error) => failures < 1 && !isRefusal(error),
      staleTime: 30_000,
      gcTime: Infinity,
    },
  },
});

/** An action's answer and its socket events come together, and name the same lists. */
const GATHER_MS = 30;

let gathering: { lists: ListName[]; done: Promise<void> } | undefined;

export function refreshLists(...lists: ListName[]): Promise<void> {
  gathering ??= { lists: [], done: refreshGathered() };
  gathering.lists.push(...lists);
  return gathering.done;
}

async function refreshGathered(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, GATHER_MS));
  const lists = [...new Set(gathering?.lists)];
  gathering = undefined;
  await Promise.all(
    lists.map(async (list) => {
      // A first load still under way may have been answered before the change.
      await queryClient.cancelQueries({
        queryKey: [list],
        predicate: (query) =>
          query.state.data === undefined && query.isActive(),
      });
      await queryClient.invalidateQueries({ queryKey: [list] });
    })
  );
}

interface PagedOptions<Item> {
  queryKey: ListKey;
  fetchPage: (cursor: string | undefined, index: number) => Promise<Page<Item>>;
  /** An item that moved between pages shows once. */
  keyOf: (item: Item) => string;
  saved?: boolean;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  placeholderData?: typeof keepPreviousData;
}

/** A server list in pages, with its items as one array. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  keyOf,
  saved,
  ...options
}: PagedOptions<Item>): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) =>
      fetchPage(pageParam?.cursor, pageParam?.index ?? 0),
    initialPageParam: null as { cursor: string; index: number } | null,
    getNextPageParam: ({ nextCursor }, pages) =>
      nextCursor ? { cursor: nextCursor, index: pages.length } : null,
    select: ({ pages }: InfiniteData<Page<Item>>) => [
      ...new Map(
        pages.flatMap((page) => page.items).map((item) => [keyOf(item), item])
      ).values(),
    ],
    meta: { saved },
  });
}
