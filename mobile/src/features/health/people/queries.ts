import type { Patient } from '@govproc/core/patients';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { Api, Page } from '@/services/api';
import { hasCode, unlessUnknown } from '@/services/errors';
import { DIRECTORY } from '@/services/network';
import { clearStored, store, useStored } from '@/services/storage';
import { useDirectoryApi } from '@/state/api';
import { queryClient } from '@/state/queries';
import { useUser } from '@/state/session';
import { healthRecord, kept, PATIENTS, recheckHealth, refreshHealth } from '../copies';

const recordOf = (api: Api) => healthRecord(api, 'person');
const patientList = (api: Api) => kept<Page<Patient>>(api, PATIENTS);

/** The others whose results the account keeps. Undefined until they are known. */
export function usePatients(): Patient[] | undefined {
  // Many parts of a screen ask, and each change to health data reads them again anyway.
  return useQuery({ ...patientList(useDirectoryApi()), staleTime: 60_000 }).data?.items;
}

/** Whose results the health screens show. Null is the account holder. */
export function usePatientId(): string | null {
  const chosen = useStored<string | null>(recordOf(useDirectoryApi())) ?? null;
  const isGone = usePatients()?.every(({ id }) => id !== chosen);
  return isGone ? null : chosen;
}

export const choosePerson = (api: Api, patientId: string | null) =>
  void store(recordOf(api), patientId);

/** Everyone whose results the account keeps, its holder first. */
export function usePeople(): (Omit<Patient, 'id'> & { id: string | null })[] {
  const holder = { id: null, name: useUser(DIRECTORY)?.fullName ?? '', birthDate: null };
  return [holder, ...(usePatients() ?? [])];
}

/** The chosen person's name, once there is anyone to mistake them for. */
export function usePersonName(): string | undefined {
  const people = usePeople();
  const patientId = usePatientId();
  return people.length > 1 ? people.find(({ id }) => id === patientId)?.name : undefined;
}

const questionsOf = (api: Api, patientId: string | null) =>
  healthRecord(api, 'questions', patientId ?? '');

/** The chosen person's questions for the doctor, which the phone keeps from one day to the next. */
export function useVisitQuestions(): [string, (text: string) => void] {
  const record = questionsOf(useDirectoryApi(), usePatientId());
  return [useStored<string>(record) ?? '', (text) => void store(record, text)];
}

export function useSavePatient(isNew: boolean) {
  const api = useDirectoryApi();
  const change = (patient: Patient) => api.put<Patient>(`${PATIENTS}/${patient.id}`, patient);
  // If the reply to a first try was lost, the details may have been changed since.
  const add = (patient: Patient) =>
    api.post<Patient>(PATIENTS, patient).catch((error: unknown) => {
      if (hasCode(error, 'patient_exists')) return change(patient);
      throw error;
    });
  return useMutation({
    mutationFn: isNew ? add : change,
    onSuccess(saved) {
      queryClient.setQueryData(patientList(api).queryKey, (list) => ({
        items: [...new Map([...(list?.items ?? []), saved].map((one) => [one.id, one])).values()],
      }));
      void recheckHealth(api);
    },
  });
}

export function useDeletePatient(onDeleted: () => void) {
  const api = useDirectoryApi();
  return useMutation({
    mutationFn: (id: string) => api.delete(`${PATIENTS}/${id}`).catch(unlessUnknown),
    onSuccess(_, id) {
      onDeleted();
      choosePerson(api, null);
      void clearStored(questionsOf(api, id));
      return refreshHealth(api);
    },
  });
}
