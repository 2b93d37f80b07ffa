import type { Series, SeriesEdit, TargetChoice } from '@govproc/core/studies';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { Api } from '@/services/api';
import { unlessUnknown } from '@/services/errors';
import { useDirectoryApi } from '@/state/api';
import { recheckHealth } from '../copies';
import { usePatientId } from '../people/queries';
import { seriesPath } from '../queries';

type ForPerson = { query: { patientId?: string } };

/** A change to how the chosen person's results are shown. It is done once the screen shows it. */
export function useArrangement<Input = void>(
  send: (api: Api, person: ForPerson, input: Input) => Promise<unknown>,
) {
  const api = useDirectoryApi();
  const patientId = usePatientId() ?? undefined;
  return useMutation({
    mutationFn: (input: Input) => send(api, { query: { patientId } }, input),
    onSuccess: () => recheckHealth(api),
  });
}

export const useChooseUnit = (key: string) =>
  useArrangement((api, person, unit: string) =>
    api.put(`${seriesPath(key)}/unit`, { unit }, person),
  );

export const usePin = (key: string) =>
  useArrangement((api, person, pinned: boolean) =>
    api.put(`${seriesPath(key)}/pin`, { pinned }, person),
  );

export const useChooseTarget = (key: string) =>
  useArrangement((api, person, target: TargetChoice | null) =>
    api.put(`${seriesPath(key)}/target`, { target }, person),
  );

/** With `follow`, the screen goes to the chart that the results moved into. */
export const useEditSeries = (follow: boolean) =>
  useArrangement(async (api, person, edit: SeriesEdit) => {
    const { key } = await api.post<{ key: string }>('/studies/series-edits', edit, person);
    if (follow) router.setParams({ key });
  });

export const useUndoEdit = (openKey: string) =>
  useArrangement(async (api, person, { id, kind, from }: Series['edits'][number]) => {
    await api.delete(`/studies/series-edits/${id}`, person).catch(unlessUnknown);
    if (kind !== 'merge' && from !== openKey) router.setParams({ key: from });
  });
