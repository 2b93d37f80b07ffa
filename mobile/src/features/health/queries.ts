import type { StoredFile } from '@govproc/core/cases';
import type {
  Comparison,
  Overview,
  Series,
  Study,
  StudyCorrection,
  StudyInput,
  StudySummary,
} from '@govproc/core/studies';
import {
  type InfiniteData,
  type InvalidateOptions,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import type { Loadable } from '@/components/layout';
import type { Api, Page } from '@/services/api';
import { clearCache } from '@/services/cache';
import { useDirectoryApi } from '@/state/api';
import { pagedQuery } from '@/state/pages';
import { keepOffline, queryClient } from '@/state/queries';

const keyOf = (api: Api, ...parts: string[]) => [...api.scope, 'health', ...parts];
const studyPath = (id: string) => `/studies/${encodeURIComponent(id)}`;
export const seriesPath = (key: string) => `/studies/series/${encodeURIComponent(key)}`;

/** A read that also answers offline, from its last copy. */
function kept<Data>(api: Api, path: string) {
  return queryOptions<Data>({
    queryKey: keyOf(api, path),
    queryFn: () => api.get<Data>(path),
    persister: keepOffline(api),
  });
}

export const refreshHealth = (api: Api, options?: InvalidateOptions) =>
  queryClient.invalidateQueries({ queryKey: keyOf(api) }, options);

export function useOverview() {
  return useQuery(kept<Overview>(useDirectoryApi(), '/studies/overview'));
}

/**
 * A whole series, or null if there is none. The overview holds the newest points of each, which is
 * often all of them, so most charts open with no request and every chart opens offline.
 */
export function useSeries(key: string): Loadable<Series | null> {
  const overview = useOverview();
  const newest = overview.data?.series.find((series) => series.key === key);
  const isLonger = newest !== undefined && newest.points.length < newest.pointCount;
  const whole = useQuery({
    ...kept<Series>(useDirectoryApi(), seriesPath(key)),
    enabled: isLonger,
  });

  if (!isLonger) {
    const isMissing = overview.data !== undefined && !overview.isFetching;
    return { ...overview, data: newest ?? (isMissing ? null : undefined) };
  }
  const isCurrent = whole.data?.pointCount === newest.pointCount && whole.data.unit === newest.unit;
  return { ...whole, data: isCurrent || whole.isFetching ? whole.data : newest };
}

const studyList = (api: Api) =>
  pagedQuery<Page<Study>>(api, { key: ['health', 'studies'], path: '/studies', offline: true });
const listed = (data?: InfiniteData<Page<Study>>) =>
  data?.pages.flatMap(({ items }) => items) ?? [];

export function useStudies() {
  const query = useInfiniteQuery(studyList(useDirectoryApi()));
  return { query, studies: listed(query.data) };
}

/** A study that the list has shown opens at once, and offline. */
export function useStudy(id: string) {
  const api = useDirectoryApi();
  return useQuery({
    ...kept<Study>(api, studyPath(id)),
    initialData: () =>
      listed(queryClient.getQueryData(studyList(api).queryKey)).find((study) => study.id === id),
  });
}

export function useStudyFiles(id: string) {
  return useQuery(kept<Page<StoredFile>>(useDirectoryApi(), `${studyPath(id)}/files`));
}

export function useComparison(a: string, b: string) {
  const api = useDirectoryApi();
  return useQuery({
    queryKey: keyOf(api, 'comparison', a, b),
    queryFn: () => api.get<Comparison>('/studies/comparison', { query: { a, b } }),
  });
}

export function useCreateStudy() {
  const api = useDirectoryApi();
  return useMutation({
    mutationFn: (study: StudyInput) => api.post<Study>('/studies', study),
    onSuccess: (study) => showSaved(api, study),
  });
}

export function useCorrectStudy(id: string) {
  const api = useDirectoryApi();
  return useMutation({
    mutationFn: (correction: StudyCorrection) => api.put<Study>(studyPath(id), correction),
    onSuccess: (study) => showSaved(api, study),
  });
}

function showSaved(api: Api, study: Study) {
  queryClient.setQueryData(keyOf(api, studyPath(study.id)), study);
  void refreshHealth(api);
}

/** Resolves to the saved studies that a new one seems to repeat. */
export function useFindDuplicates() {
  const api = useDirectoryApi();
  return useMutation({
    mutationFn: async (study: StudyInput) =>
      (await api.post<Page<StudySummary>>('/studies/duplicates', study)).items,
  });
}

export function useDeleteStudy(id: string) {
  const api = useDirectoryApi();
  return useMutation({
    mutationFn: () => api.delete(studyPath(id)),
    async onSuccess() {
      // Its values are in many of the phone's copies, and none may outlive it.
      await clearCache(api.scope);
      queryClient.removeQueries({ queryKey: keyOf(api), type: 'inactive' });
      await queryClient.invalidateQueries({
        queryKey: keyOf(api),
        predicate: ({ queryHash }) => !queryHash.includes(id),
      });
    },
  });
}
