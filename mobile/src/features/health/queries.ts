import type { StoredFile } from '@govproc/core/cases';
import {
  type Comparison,
  type Overview,
  type Series,
  type SeriesTrend,
  type Study,
  type StudyCorrection,
  type StudyInput,
  type StudySummary,
  trendsOf,
} from '@govproc/core/studies';
import { type InfiniteData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { Loadable } from '@/components/layout';
import type { Api, Page } from '@/services/api';
import { hasCode, unlessUnknown } from '@/services/errors';
import { useDirectoryApi } from '@/state/api';
import { pagedQuery } from '@/state/pages';
import { queryClient } from '@/state/queries';
import { AREA, healthKey, kept, OVERVIEW, refreshHealth } from './copies';
import { choosePerson, usePatientId } from './people/queries';

const studyPath = (id: string) => `/studies/${encodeURIComponent(id)}`;
export const seriesPath = (key: string) => `/studies/series/${encodeURIComponent(key)}`;

export const everySeries = (overview?: Overview): Series[] =>
  overview ? [...overview.series, ...overview.words] : [];

/** The chosen person's, unless another is named. Null is the account holder. */
export function useOverview(patientId?: string | null) {
  const chosen = usePatientId();
  return useQuery(
    kept<Overview>(useDirectoryApi(), OVERVIEW, patientId === undefined ? chosen : patientId),
  );
}

/**
 * A whole series, or null if there is none. The overview holds the newest points of each, which is
 * often all of them, so most charts open with no request and every chart opens offline.
 */
export function useSeries(key: string): Loadable<Series | null> {
  const overview = useOverview();
  const newest = everySeries(overview.data).find((series) => series.key === key);
  const isLonger = newest !== undefined && newest.points.length < newest.pointCount;
  const whole = useQuery({
    ...kept<Series>(useDirectoryApi(), seriesPath(key), usePatientId()),
    enabled: isLonger,
  });

  if (!isLonger) {
    const isMissing = overview.data !== undefined && !overview.isFetching;
    return { ...overview, data: newest ?? (isMissing ? null : undefined) };
  }
  const isCurrent =
    whole.data?.unit === newest.unit &&
    whole.data.pointCount <= newest.pointCount &&
    whole.data.points.at(-1)?.studyId === newest.points.at(-1)?.studyId;
  return { ...whole, data: isCurrent || whole.isFetching ? whole.data : newest };
}

/**
 * The tests that have moved steadily, undefined while they are first read. A slow drift shows only
 * in more results than the overview holds, so the overview answers only when the server cannot.
 */
export function useTrends(all: Series[]): SeriesTrend[] | undefined {
  const whole = useQuery(
    kept<Page<SeriesTrend>>(useDirectoryApi(), '/studies/trends', usePatientId()),
  );
  return whole.data?.items ?? (whole.isFetching ? undefined : trendsOf(all));
}

const studyList = (api: Api, patientId: string | null) =>
  pagedQuery<Page<Study>>(api, {
    key: [AREA, '/studies', patientId ?? ''],
    path: '/studies',
    query: patientId ? { patientId } : {},
    offline: true,
  });
const listed = (data?: InfiniteData<Page<Study>>) =>
  data?.pages.flatMap(({ items }) => items) ?? [];

export function useStudies() {
  const query = useInfiniteQuery(studyList(useDirectoryApi(), usePatientId()));
  return { query, studies: listed(query.data) };
}

/** A study that the list has shown opens at once, and offline. */
export function useStudy(id: string): Loadable<Study> {
  const api = useDirectoryApi();
  const list = queryClient.getQueryData(studyList(api, usePatientId()).queryKey);
  const query = useQuery(kept<Study>(api, studyPath(id)));
  const shown = hasCode(query.error, 'not_found') ? [] : listed(list);
  return { ...query, data: query.data ?? shown.find((study) => study.id === id) };
}

export function useStudyFiles(id: string) {
  return useQuery(kept<Page<StoredFile>>(useDirectoryApi(), `${studyPath(id)}/files`));
}

export function useComparison(a: string, b: string) {
  const api = useDirectoryApi();
  return useQuery({
    queryKey: healthKey(api, 'comparison', a, b),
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

async function showSaved(api: Api, study: Study) {
  const path = studyPath(study.id);
  await refreshHealth(api, path);
  queryClient.setQueryData(kept<Study>(api, path).queryKey, study);
  choosePerson(api, study.patientId);
}

/** Resolves to the saved studies that a new one seems to repeat. */
export function useFindDuplicates() {
  const api = useDirectoryApi();
  return useMutation({
    mutationFn: async (study: StudyInput) =>
      (await api.post<Page<StudySummary>>('/studies/duplicates', study)).items,
  });
}

export function useDeleteStudy(id: string, onDeleted: () => void) {
  const api = useDirectoryApi();
  return useMutation({
    mutationFn: () => api.delete(studyPath(id)).catch(unlessUnknown),
    onSuccess() {
      onDeleted();
      return refreshHealth(api);
    },
  });
}
