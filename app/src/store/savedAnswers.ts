import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRefusal } from '@repfellow/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  type PersistedClient,
  type PersistQueryClientOptions,
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { queryClient } from './queries';

/** Raise this when a saved answer changes shape. The server still has them all. */
const SHAPE = '1';
/** Android reads at most 2 MB under one key. */
const MOST_ANSWERS = 40;
const SAVE_EVERY_MS = 500;

/** Loads what this account last knew, and keeps saving it until the returned function is called. */
export async function openSavedAnswers(userId: string): Promise<() => void> {
  let open = true;
  const saving = (throttleTime: number): PersistQueryClientOptions => ({
    queryClient,
    buster: SHAPE,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: `${userId}:answers`,
      // A delayed write that lands late may hold another account's data.
      storage: {
        ...AsyncStorage,
        setItem: (key, value) => open && AsyncStorage.setItem(key, value),
      },
      serialize: (client) => JSON.stringify(trimmed(client)),
      deserialize: (text) => asFresh(JSON.parse(text) as PersistedClient),
      throttleTime,
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        !!meta?.saved &&
        state.data !== undefined &&
        !isRefusal(state.error, 'not_found'),
    },
  });
  const delayed = saving(SAVE_EVERY_MS);

  // An unreadable copy has been removed by the time this rejects.
  await persistQueryClientRestore(delayed).catch(() => undefined);
  const stops = [
    persistQueryClientSubscribe(delayed),
    // The member's own record decides which screen a restart opens on, so it can't lag.
    queryClient.getQueryCache().subscribe((event) => {
      if (
        event.type === 'updated' &&
        event.action.type === 'success' &&
        event.query.queryKey[0] === 'me'
      )
        void persistQueryClientSave(saving(0));
    }),
  ];

  return () => {
    open = false;
    stops.forEach((stop) => stop());
    queryClient.clear();
  };
}

/** No screen need ask for these as it opens, since `stayConnected` is about to. */
function asFresh(client: PersistedClient): PersistedClient {
  const fresh = { dataUpdatedAt: Date.now(), isInvalidated: false };
  for (const { state } of client.clientState.queries)
    Object.assign(state, fresh);
  return client;
}

/** The newest answers, and of each list its first page. */
function trimmed(client: PersistedClient): PersistedClient {
  const queries = [...client.clientState.queries]
    .sort(
      (a, b) =>
        Number(b.queryKey[0] === 'me') - Number(a.queryKey[0] === 'me') ||
        b.state.dataUpdatedAt - a.state.dataUpdatedAt
    )
    .slice(0, MOST_ANSWERS)
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: firstPage(query.state.data, query.meta?.keep),
        status: 'success' as const,
        error: null,
        fetchFailureReason: null,
      },
    }));
  return { ...client, clientState: { mutations: [], queries } };
}

function firstPage(data: unknown, keep?: number): unknown {
  if (Array.isArray(data)) return data.slice(0, keep);
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}
