import type { Overview } from '@govproc/core/studies';
import { type Query, queryOptions } from '@tanstack/react-query';
import type { Api } from '@/services/api';
import { clearCache } from '@/services/cache';
import { hasCode } from '@/services/errors';
import { readStored, store } from '@/services/storage';
import { keepOffline, queryClient } from '@/state/queries';

// One result is in many of the phone's copies: the dashboard, a chart, its study, and every later
// report. So when anything changes, all of them go, and what is on screen is read again.

export const AREA = 'results';
export const OVERVIEW = '/studies/overview';
export const PATIENTS = '/patients';

/** Every query of health data has such a key, so that a change reaches it. */
export const healthKey = (api: Api, ...parts: unknown[]) => [...api.scope, AREA, ...parts];

/** Where the phone keeps its own records of health, such as questions for the doctor. */
export const healthRecord = (api: Api, ...parts: string[]) => [...api.scope, 'health', ...parts];

async function dropCopies(api: Api) {
  queryClient.removeQueries({ queryKey: healthKey(api), type: 'inactive' });
  await clearCache(api.scope);
}

/** Reads again what is on screen, which stays there meanwhile. */
export const recheckHealth = (api: Api, cancelRefetch = true) =>
  queryClient.invalidateQueries({ queryKey: healthKey(api) }, { cancelRefetch });

/**
 * For after a study was added, changed or deleted. No old value shows again, even if the connection
 * is lost next. Only the query of `keptPath` keeps its data until it has been read again.
 */
export async function refreshHealth(api: Api, keptPath?: string): Promise<void> {
  const queryKey = healthKey(api);
  const stays = (query: Query) =>
    query.queryKey.some((part) => part === PATIENTS || part === keptPath);
  await queryClient.cancelQueries({ queryKey });
  await dropCopies(api);
  void queryClient.invalidateQueries({ queryKey, predicate: stays });
  void queryClient.resetQueries({ queryKey, predicate: (query) => !stays(query) });
}

/** The overview says whether anything has changed, on this phone or another. */
async function noteVersion(api: Api, { version }: Overview) {
  const record = healthRecord(api, 'version');
  if (readStored<number>(record) === version) return;
  await dropCopies(api);
  void store(record, version);
  const predicate = ({ queryKey }: Query) => !queryKey.includes(OVERVIEW);
  void queryClient.invalidateQueries(
    { queryKey: healthKey(api), predicate },
    { cancelRefetch: false },
  );
}

/** A read that also answers offline, from its last copy. */
export function kept<Data>(api: Api, path: string, patientId: string | null = null) {
  const queryKey = healthKey(api, path, patientId);
  return queryOptions<Data>({
    queryKey,
    persister: keepOffline(api),
    async queryFn({ signal }) {
      try {
        const data = await api.get<Data>(path, {
          signal,
          query: { patientId: patientId ?? undefined },
        });
        if (path === OVERVIEW) await noteVersion(api, data as Overview);
        return data;
      } catch (error) {
        const wasDeleted = hasCode(error, 'not_found') && queryClient.getQueryData(queryKey);
        if (wasDeleted) void refreshHealth(api);
        throw error;
      }
    },
  });
}
