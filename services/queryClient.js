import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';

const STORAGE_PREFIX = 'query';
const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30000,
      // A ticket must open offline however long ago it was fetched.
      gcTime: Infinity,
      retry: (failureCount, error) =>
        Boolean(error.isTransient) && failureCount < MAX_RETRY_COUNT,
    },
    // The default would pause a write while offline and replay it later.
    mutations: { networkMode: 'always' },
  },
});

async function listStorageKeys() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(STORAGE_PREFIX));
}

async function readStorageEntries() {
  const keys = await listStorageKeys();
  const reads = await Promise.allSettled(
    keys.map(async key => [key, await AsyncStorage.getItem(key)]),
  );
  return reads.flatMap(read => (read.value ? [read.value] : []));
}

// One entry per query: Android cannot read an entry over 2 MB, and a large
// exhibitor list must not take the ticket with it.
const persister = createQueryPersister({
  prefix: STORAGE_PREFIX,
  maxAge: Infinity,
  storage: { ...AsyncStorage, entries: readStorageEntries },
});

let stopPersisting;

/** Loads the stored queries, then stores each one unless `meta.transient`. */
export async function restoreQueryCache() {
  stopPersisting?.();
  await persister.restoreQueries(queryClient);
  await queryClient.invalidateQueries({ refetchType: 'none' });
  stopPersisting = queryClient
    .getQueryCache()
    .subscribe(({ action, query }) => {
      if (action?.type === 'success' && !query.meta?.transient) {
        persister.persistQuery(query);
      }
    });
}

export async function clearQueryCache() {
  queryClient.clear();
  await AsyncStorage.multiRemove(await listStorageKeys());
}

/**
 * Refetches the queries under `queryKey`, or all without one. Unlike a plain
 * invalidation, it also replaces a first fetch in flight, which may be outdated.
 */
export async function restartQueries(queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
