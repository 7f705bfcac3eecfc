import { DAY_MS, MINUTE_MS, SECOND_MS } from '@crosscourt/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';

import { selectPersistedQueries } from './selectPersistedQueries';

const MAX_CACHE_AGE_MS = 30 * DAY_MS;

/** Increment when cached data changes shape. An older cache is discarded, so migrate its outbox entries. */
const CACHE_FORMAT_VERSION = '1';

function getStorageKey(userId: string): string {
  return `queryCache/${userId}`;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Unused results stay in memory because they are what the app shows offline.
      queries: { gcTime: Infinity, staleTime: 10 * MINUTE_MS, retry: 1 },
      // An offline mutation must fail with a message, not wait silently.
      mutations: { networkMode: 'always', gcTime: SECOND_MS },
    },
  });
}

/** Restores the cache of `userId` and keeps storing it. Returns a stop function and the restoration. */
export function persistQueryCache(queryClient: QueryClient, userId: string): [() => void, Promise<void>] {
  let isStopped = false;

  const persister = createAsyncStoragePersister({
    key: getStorageKey(userId),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can still be due after sign-out has cleared the cache.
      setItem: (key, value) => (isStopped ? undefined : AsyncStorage.setItem(key, value)),
    },
    serialize({ clientState, ...metadata }) {
      const queries = selectPersistedQueries(clientState.queries, userId, Date.now() - MAX_CACHE_AGE_MS);
      return JSON.stringify({ ...metadata, clientState: { queries, mutations: [] } });
    },
  });
  const options = { queryClient, persister, buster: CACHE_FORMAT_VERSION };

  // The library deletes a cache that it cannot read, and the app then starts with an empty one.
  const restoration = persistQueryClientRestore({ ...options, maxAge: MAX_CACHE_AGE_MS }).catch(
    () => undefined,
  );
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isMemoryOnly,
    },
  });

  function stopPersisting(): void {
    isStopped = true;
    unsubscribe();
  }
  return [stopPersisting, restoration];
}

export function clearQueryCache(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
