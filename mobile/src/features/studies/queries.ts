import type { Extraction } from '@govproc/core/extraction';
import type { ImportedStudy, ImportPreview } from '@govproc/core/imports';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import type { Api } from '@/services/api';
import { useDirectoryApi } from '@/state/api';
import { queryClient } from '@/state/queries';

const POLL_MS = 500;

const keyOf = (api: Api, id?: string) => [...api.scope, 'extraction', id];
export const isUnderWay = (extraction?: Extraction) =>
  extraction?.status === 'queued' || extraction?.status === 'reading';

/** Follows a reading to its end. Given files, it starts the reading, which is safe to repeat. */
export function useExtraction(id: string | undefined, fileKeys?: string[]) {
  const api = useDirectoryApi();
  const queryKey = keyOf(api, id);
  const follow = () =>
    fileKeys && !queryClient.getQueryData(queryKey)
      ? api.post<Extraction>('/extractions', { id, fileKeys })
      : api.get<Extraction>(`/extractions/${id}`);
  return useQuery({
    queryKey,
    queryFn: id ? follow : skipToken,
    staleTime: Infinity,
    refetchInterval: ({ state }) => isUnderWay(state.data) && POLL_MS,
  });
}

export function useRetryExtraction(id: string) {
  const api = useDirectoryApi();
  return useMutation({
    mutationFn: (password?: string) =>
      api.post<Extraction>(`/extractions/${id}/retry`, { password }),
    onSuccess: (extraction) => queryClient.setQueryData(keyOf(api, id), extraction),
    // The password is the mutation's variable, and must not linger in its cache.
    gcTime: 0,
  });
}

/** Erases readings from the server. If that fails, the server's own sweep does it later. */
export async function forgetExtractions(api: Api, ids: string[]): Promise<void> {
  for (const id of ids) await api.delete(`/extractions/${id}`).catch(() => {});
}

/** Resolves to the places of those of a study's values that the account already has. */
export function useFindRepeats() {
  const api = useDirectoryApi();
  return async ({ id, ...study }: ImportedStudy & { id: string }) => {
    const body = { studies: [study], exceptStudyId: id };
    return (await api.post<ImportPreview>('/imports/preview', body)).repeats[0] ?? [];
  };
}
