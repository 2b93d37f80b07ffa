import type { Extraction } from '@govproc/core/extraction';
import {
  type Import,
  type ImportedStudy,
  type ImportPlan,
  type ImportPreview,
  inParts,
  placedStudies,
} from '@govproc/core/imports';
import { useMutation, useQueries, useQuery } from '@tanstack/react-query';
import { choosePerson, healthKey, refreshHealth } from '@/features/health';
import type { Api, Page } from '@/services/api';
import { unlessUnknown } from '@/services/errors';
import { useDirectoryApi } from '@/state/api';
import { queryClient } from '@/state/queries';
import { isUnderWay } from '../queries';

/** Files that are read as one report. It has no `fileKeys` until they are uploaded. */
export interface Reading {
  id: string;
  name: string;
  fileKeys?: string[];
}

const POLL_MS = 250;
const keyOf = (api: Api, { id, fileKeys }: Reading) => [
  ...api.scope,
  'imported-file',
  id,
  fileKeys,
];

/** The server lets three of a person's files wait at a time. */
const turns: Promise<unknown>[] = [Promise.resolve(), Promise.resolve(), Promise.resolve()];

/** Starts a reading when its turn comes, and follows it to its end. */
function readInTurn(api: Api, path: string, body: object, signal?: AbortSignal) {
  const reading = (turns.shift() ?? Promise.resolve()).then(async () => {
    let extraction = await api.post<Extraction>(path, body, { signal });
    while (isUnderWay(extraction)) {
      await new Promise((resolve) => setTimeout(resolve, POLL_MS));
      extraction = await api.get<Extraction>(`/extractions/${extraction.id}`, { signal });
    }
    return extraction;
  });
  turns.push(reading.catch(() => {}));
  return reading;
}

export function useReadings(readings: Reading[]) {
  const api = useDirectoryApi();
  return useQueries({
    queries: readings.map((reading) => ({
      queryKey: keyOf(api, reading),
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        readInTurn(api, '/extractions', { id: reading.id, fileKeys: reading.fileKeys }, signal),
      enabled: reading.fileKeys !== undefined,
      staleTime: Infinity,
    })),
  });
}

/** Reads failed files again. A lab gives all of a person's reports the same password. */
export function useRetryReadings() {
  const api = useDirectoryApi();
  return useMutation({
    mutationFn: ({ readings, password }: { readings: Reading[]; password?: string }) =>
      Promise.all(
        readings.map(async (reading) => {
          const read = await readInTurn(api, `/extractions/${reading.id}/retry`, { password });
          queryClient.setQueryData(keyOf(api, reading), read);
        }),
      ),
    // The password is the mutation's variable, and must not linger in its cache.
    gcTime: 0,
  });
}

/** How an import overlaps what the account already has. */
export function useSavedOverlaps(plan: ImportPlan) {
  const api = useDirectoryApi();
  const placed = placedStudies(plan);
  return useQuery({
    queryKey: healthKey(
      api,
      'import-preview',
      placed.map(({ key, date, patientId }) => [key, date, patientId]),
    ),
    async queryFn({ signal }) {
      const sent = placed.map(({ date, patientId, values }) => ({
        date,
        patientId,
        values: values.map(({ value }) => value),
      }));
      const previews: ImportPreview[] = [];
      for (const studies of inParts(sent))
        previews.push(await api.post<ImportPreview>('/imports/preview', { studies }, { signal }));
      const placesOf = (kind: keyof ImportPreview) =>
        previews
          .flatMap((preview) => preview[kind])
          .flatMap((found, index) => found.map((at) => placed[index]?.values[at]?.place ?? ''));
      return { repeats: placesOf('repeats'), rivals: placesOf('rivals') };
    },
  });
}

/** A second try after a failure adds only what the first did not. */
export function useSaveImport(id: string) {
  const api = useDirectoryApi();
  return useMutation({
    async mutationFn(all: ImportedStudy[]) {
      for (const studies of inParts(all)) await api.post('/imports', { id, studies });
      choosePerson(api, all.at(-1)?.patientId ?? null);
    },
    onSettled: () => void refreshHealth(api),
  });
}

export function useImports() {
  const api = useDirectoryApi();
  return useQuery({
    queryKey: healthKey(api, '/imports'),
    queryFn: () => api.get<Page<Import>>('/imports'),
  });
}

/** Null once nothing of it is left. */
export function useImport(id: string) {
  const api = useDirectoryApi();
  return useQuery({
    queryKey: healthKey(api, '/imports', id),
    queryFn: () => api.get<Import>(`/imports/${encodeURIComponent(id)}`).catch(unlessUnknown),
  });
}

export function useUndoImport(id: string) {
  const api = useDirectoryApi();
  return useMutation({
    mutationFn: () => api.delete(`/imports/${encodeURIComponent(id)}`).catch(unlessUnknown),
    onSuccess: () => refreshHealth(api),
  });
}
