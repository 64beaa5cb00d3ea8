import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { DAY_MS } from '@pouch/shared/days';
import type { Cache } from '../device';

const KEEP_MS = 14 * DAY_MS;

/** Spread into a query that is not worth keeping across launches, such as a search. */
export const TRANSIENT = { meta: { transient: true }, gcTime: 60_000 };

/** The first part of the key of every read from the phone's own entries. */
export const ENTRIES_KEY = 'entries';

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // Offline, a query fails at once and keeps its data, instead of pausing with no word.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: KEEP_MS },
      mutations: { networkMode: 'always' },
    },
  });

/** Restores and saves the account's server reads, until the returned function is called. */
export function keepQueries(queryClient: QueryClient, cache: Cache, userId: string) {
  let isOpen = true;
  const [unsubscribe] = persistQueryClient({
    queryClient,
    buster: userId,
    maxAge: KEEP_MS,
    persister: createSyncStoragePersister({
      key: 'queries',
      // Saves are throttled, so one can come due after the cache has been emptied.
      storage: { ...cache, setItem: (key, value) => isOpen && cache.setItem(key, value) },
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.transient,
    },
  });
  return () => {
    isOpen = false;
    unsubscribe();
    queryClient.clear();
  };
}
