import type { Case, CaseDetail } from '@govproc/core/cases';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Api, Page } from '@/services/api';
import { AppError, unlessUnknown } from '@/services/errors';
import { useApi } from './api';
import { keepOffline } from './queries';

/** Starts the key of the list and of every case: invalidate it when a case changes. */
export const casesKey = (api: Api) => [...api.scope, 'cases'];

/** Every page, since the groups are right only with all cases: an old one may need action. */
async function fetchCases(api: Api, cursor?: string): Promise<Case[]> {
  const { items, nextCursor } = await api.get<Page<Case>>('/cases', {
    query: { cursor, limit: 200 },
  });
  return nextCursor ? [...items, ...(await fetchCases(api, nextCursor))] : items;
}

export function useCases({ enabled } = { enabled: true }) {
  const api = useApi();
  return useQuery({
    queryKey: [...casesKey(api), 'list'],
    queryFn: () => fetchCases(api),
    enabled,
    persister: keepOffline(api),
    // Coming back to the screen then fetches it afresh.
    subscribed: useIsFocused(),
  });
}

/** An open screen asks again now and then, since a guest has no socket and not all is notified. */
export const useLive = () => ({ subscribed: useIsFocused(), refetchInterval: 10_000 });

const GONE = { data: undefined, error: new AppError('not_found') };

/** One case, shared by the features that act on it. Once it is erased, the phone's copy goes too. */
export function useCase(id: string) {
  const api = useApi(id);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [...casesKey(api), id],
    queryFn: () => api.get<CaseDetail>(`/cases/${encodeURIComponent(id)}`).catch(unlessUnknown),
    persister: keepOffline(api),
    ...useLive(),
  });
  return { isFetching, refetch, ...(data === null ? GONE : { data, error }) };
}
