import type { CaseDetail } from '@govproc/core/cases';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '@/state/api';
import { casesKey } from '@/state/cases';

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
