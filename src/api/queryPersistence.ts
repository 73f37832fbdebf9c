import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import type { MMKV } from 'react-native-mmkv';

/** Only queries whose key starts with this scope are written to the unencrypted cache. */
export const PUBLIC_QUERY_SCOPE = 'public';

/** Changing it discards every user's cache, so change it only with the format of the data. */
const CACHE_FORMAT_VERSION = '1';

export function createPersistOptions(
  cacheStorage: MMKV,
): PersistQueryClientProviderProps['persistOptions'] {
  const persister = createSyncStoragePersister({
    key: 'queries',
    throttleTime: 400,
    serialize: serializeWithoutErrors,
    storage: {
      getItem: (key) => cacheStorage.getString(key) ?? null,
      setItem: (key, value) => cacheStorage.set(key, value),
      removeItem: (key) => cacheStorage.remove(key),
    },
  });

  // The library saves on every event of every query, which would serialize the whole catalog
  // for each help request update.
  let savedRevision = '';
  function persistChangedClient(client: PersistedClient): void {
    const revision = client.clientState.queries.map((query) => query.state.dataUpdatedAt).join();
    if (revision === savedRevision) return;
    savedRevision = revision;
    void persister.persistClient(client);
  }

  return {
    persister: { ...persister, persistClient: persistChangedClient },
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default saves only successful queries, so one failed refresh would drop the data.
      shouldDehydrateQuery: (query) =>
        query.queryKey[0] === PUBLIC_QUERY_SCOPE && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

/** A failed refresh says nothing about the connection at the next launch. */
function serializeWithoutErrors(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
