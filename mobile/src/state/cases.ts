import type { CaseDetail } from '@govproc/core/cases';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Api } from '@/services/api';
import { useApi } from './api';
import { keepOffline } from './queries';

/** Starts the key of the list and of every case: invalidate it when a case changes. */
export const casesKey = (api: Api) => [...api.scope, 'cases'];

/** One case, shared by the features that act on it. */
export function useCase(id: string) {
  const api = useApi(id);
  return useQuery({
    queryKey: [...casesKey(api), id],
    queryFn: () => api.get<CaseDetail>(`/cases/${encodeURIComponent(id)}`),
    persister: keepOffline(api),
    // Coming back to the screen then fetches it afresh.
    subscribed: useIsFocused(),
  });
}
