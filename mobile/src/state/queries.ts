import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import type { Api } from '@/services/api';
import { clearCache, readCache, writeCache } from '@/services/cache';
import { isPassing } from '@/services/errors';
import { tokenOf, GUEST } from './session';
import type { StorageKey } from '@/services/storage-key';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'offlineFirst',
      retry: (failures, error) => failures < 1 && isPassing(error),
    },
    // An action fails at once when offline, rather than firing at some later moment.
    mutations: { networkMode: 'always' },
  },
});

/** A query's `persister`: shows the copy stored under `folder` at once, then refreshes it. */
export function keepCopy(folder: StorageKey, mayKeep = () => true) {
  return experimental_createQueryPersister<PersistedQuery>({
    storage: {
      getItem: (name) => readCache([...folder, name]),
      setItem: (name, query) => mayKeep() && writeCache([...folder, name], query),
      removeItem: (name) => clearCache([...folder, name]),
    },
    serialize: (query) => query,
    deserialize: (query) => query,
    maxAge: Infinity,
    refetchOnRestore: 'always',
  }).persisterFn;
}

/** The `persister` for an account's own data. Nothing is kept for guests, or after sign-out. */
export function keepOffline({ scope }: Api) {
  const [server, personId] = scope;
  return keepCopy(scope, () => personId !== GUEST && tokenOf(server, personId) !== undefined);
}
