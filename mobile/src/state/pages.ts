import { infiniteQueryOptions, type QueryPersister } from '@tanstack/react-query';
import type { Api, Page } from '@/services/api';
import { keepOffline } from './queries';

interface PagedList {
  /** What follows the scope in its query key. */
  key: string[];
  path: string;
  query?: Record<string, string>;
  offline?: boolean;
}

/** The options of `useInfiniteQuery` for a list that the server pages. */
export function pagedQuery<Reply extends Page<unknown>>(
  api: Api,
  { key, path, query, offline }: PagedList,
) {
  return infiniteQueryOptions({
    queryKey: [...api.scope, ...key],
    queryFn: ({ pageParam }) =>
      api.get<Reply>(path, { query: { ...query, cursor: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    // The persister stores pages as it does any data, but its type leaves them out.
    persister: offline ? (keepOffline(api) as QueryPersister<Reply, string[], string>) : undefined,
  });
}
