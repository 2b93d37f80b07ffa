import type { Case, CaseDetail } from '@govproc/core/cases';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Api, Page } from '@/services/api';
import { useApi } from '@/state/api';
import { casesKey } from '@/state/cases';
import { keepOffline } from '@/state/queries';

/** Every page, since the groups are right only with all cases: an old one may need action. */
async function fetchCases(api: Api, cursor?: string): Promise<Case[]> {
  const { items, nextCursor } = await api.get<Page<Case>>('/cases', {
    query: { cursor, limit: 200 },
  });
  return nextCursor ? [...items, ...(await fetchCases(api, nextCursor))] : items;
}

export function useCases() {
  const api = useApi();
  return useQuery({
    queryKey: [...casesKey(api), 'list'],
    queryFn: () => fetchCases(api),
    persister: keepOffline(api),
    // Coming back to the screen then fetches it afresh.
    subscribed: useIsFocused(),
  });
}

/** Cancels a case or answers its request. A refusal also refreshes it, since it has moved on. */
export function useCaseAction<Body = void>(id: string, action: 'cancel' | 'responses') {
  const api = useApi(id);
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (body: Body) => api.post<CaseDetail>(`/cases/${id}/${action}`, body),
    onSuccess: (detail) => queries.setQueryData([...casesKey(api), id], detail),
    onSettled: () => void queries.invalidateQueries({ queryKey: casesKey(api) }),
  });
}
