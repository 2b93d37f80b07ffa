import type { ExtractionFailure } from '@govproc/core/extraction';
import type { Source } from '@govproc/core/imports';
import { useEffect, useEffectEvent } from 'react';
import { hasCode } from '@/services/errors';
import { useDirectoryApi } from '@/state/api';
import { isPhoto, type Pages } from '../intake/use-pages';
import { forgetExtractions } from '../queries';
import { type Reading, useReadings } from './queries';

export interface Trouble extends Reading {
  failure?: ExtractionFailure | null;
  error?: unknown;
  retry?: () => void;
  remove: () => void;
}

/**
 * Reads each of a draft's files by itself, and its photos together as the pages of one report.
 * `readId` names the reading that has already been made of them all, if there is one.
 */
export function useSources({ slot, uploadAgain }: Pages, readId?: string) {
  const api = useDirectoryApi();
  const photos = slot.entries.filter(({ file }) => isPhoto(file));
  const groups = [
    ...slot.entries.filter((entry) => !photos.includes(entry)).map((entry) => [entry]),
    photos,
  ].filter((entries) => entries.length > 0);
  const readings = groups.map((entries): Reading => {
    const fileKeys = entries.flatMap(({ file }) => file.fileKey ?? []);
    const isWhole = fileKeys.length === entries.length && !(entries === photos && slot.busy);
    return {
      id: readId ?? entries.at(-1)?.file.id ?? '',
      name: entries.map(({ file }) => file.name).join(', '),
      fileKeys: isWhole ? fileKeys : undefined,
    };
  });
  const queries = useReadings(readings);

  // The server drops uploads that have waited for weeks.
  const areLost = queries.some(({ error }) => hasCode(error, 'file_missing'));
  const recover = useEffectEvent(uploadAgain);
  useEffect(() => {
    if (areLost) recover();
  }, [areLost]);

  const sources: Source[] = [];
  const troubles: Trouble[] = [];
  readings.forEach((reading, index) => {
    const [query, entries = []] = [queries[index], groups[index]];
    const unsent = entries.find(({ error }) => error);
    const { report, failure } = query?.data ?? {};
    function remove() {
      void forgetExtractions(api, [reading.id]);
      for (const { file } of entries) slot.remove(file.id);
    }
    if (report) sources.push({ ...reading, fileKeys: reading.fileKeys ?? [], report });
    else if (unsent)
      troubles.push({ ...reading, error: unsent.error, retry: unsent.retry, remove });
    else if (query?.error)
      troubles.push({ ...reading, error: query.error, retry: query.refetch, remove });
    else if (failure) troubles.push({ ...reading, failure, remove });
  });
  const ended = sources.length + troubles.length;
  return { readings, sources, troubles, ended, areRead: ended === readings.length && !slot.busy };
}
