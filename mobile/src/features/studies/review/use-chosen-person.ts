import { everySeries, useOverview, usePatientId, usePeople } from '@/features/health';

/** The person whose results the health screens show, and so the likeliest owner of a new one. */
export function useChosenPerson() {
  const patientId = usePatientId();
  return (
    usePeople().find(({ id }) => id === patientId) ?? { id: patientId, name: null, birthDate: null }
  );
}

/** A person's saved results; the chosen person's while it is not known whose they are. */
export const useHistory = (patientId: string | null | undefined) =>
  everySeries(useOverview(patientId).data);
