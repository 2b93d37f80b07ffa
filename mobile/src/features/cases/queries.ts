import type { Attachment, Case, CaseDetail } from '@govproc/core/cases';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Page } from '@/services/api';
import { shareFile } from '@/services/sharing';
import { useApi } from '@/state/api';
import { casesKey } from '@/state/cases';
import { keepOffline } from '@/state/queries';

export function useCases() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...casesKey(api), 'list'],
    queryFn: ({ pageParam }) =>
      api.get<Page<Case>>('/cases', { query: { cursor: pageParam || undefined, limit: 200 } }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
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

export function useShareAttachment({ caseId, fileKey, name, mime }: Attachment) {
  const api = useApi(caseId);
  return useMutation({
    mutationFn: async () =>
      shareFile({ name, mime, content: await api.download(`/files/${fileKey}`) }),
  });
}
