import type { Series, SeriesEdit } from '@govproc/core/studies';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useDirectoryApi } from '@/state/api';
import { refreshHealth, seriesPath } from '../queries';

export function useChooseUnit(key: string) {
  const api = useDirectoryApi();
  return useMutation({
    mutationFn: (unit: string) => api.put(`${seriesPath(key)}/unit`, { unit }),
    onSuccess: () => refreshHealth(api),
  });
}

export function useEditSeries(onDone: () => void) {
  const api = useDirectoryApi();
  return useMutation({
    mutationFn: (edit: SeriesEdit) => api.post<{ key: string }>('/studies/series-edits', edit),
    async onSuccess({ key }, { kind }) {
      // The open chart may be the one that was taken in.
      if (kind === 'merge') router.setParams({ key });
      await refreshHealth(api);
      onDone();
    },
  });
}

export function useUndoEdit(openKey: string) {
  const api = useDirectoryApi();
  return useMutation({
    mutationFn: ({ id }: Series['edits'][number]) => api.delete(`/studies/series-edits/${id}`),
    onSuccess(_, { kind, from }) {
      if (kind === 'split' && from !== openKey) router.setParams({ key: from });
      return refreshHealth(api);
    },
  });
}
