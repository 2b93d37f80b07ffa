import type { Appointment, Slot } from '@govproc/core/appointments';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Api, Page } from '@/services/api';
import { useApi } from '@/state/api';
import { casesKey, useLive } from '@/state/cases';
import { pagedQuery } from '@/state/pages';
import { keepOffline } from '@/state/queries';
import { keepReminder } from './reminders';

const appointmentKey = (api: Api, caseId: string) => [...casesKey(api), caseId, 'appointment'];
const SLOTS = 'slots';

/** A case's latest appointment, or null. */
export function useAppointment(caseId: string) {
  const api = useApi(caseId);
  return useQuery({
    queryKey: appointmentKey(api, caseId),
    async queryFn() {
      const [latest = null] = (await api.get<Page<Appointment>>(`/cases/${caseId}/appointments`))
        .items;
      // A guest has no socket, so this is how their phone learns that a booking went with its case.
      if (latest && latest.status !== 'booked') void keepReminder(api, latest);
      return latest;
    },
    persister: keepOffline(api),
    ...useLive(),
  });
}

export function useSlots(caseId: string, procedureId: string) {
  const api = useApi(caseId);
  return useInfiniteQuery(
    pagedQuery<Page<Slot>>(api, {
      key: [SLOTS, procedureId],
      path: '/slots',
      query: { procedureId },
    }),
  );
}

/** A refusal refreshes the slots and the appointment too, since it means that they have changed. */
function useAppointmentChange(
  caseId: string,
  change: (api: Api, id: string) => Promise<Appointment>,
  replaced?: Appointment,
) {
  const api = useApi(caseId);
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => change(api, id),
    onSuccess(appointment) {
      queries.setQueryData(appointmentKey(api, caseId), appointment);
      if (replaced) void keepReminder(api, { ...replaced, reminderAt: null });
      void keepReminder(api, appointment);
    },
    onSettled() {
      for (const queryKey of [appointmentKey(api, caseId), [...api.scope, SLOTS]])
        void queries.invalidateQueries({ queryKey });
    },
  });
}

export const useBookSlot = (caseId: string, moving?: Appointment) =>
  useAppointmentChange(
    caseId,
    (api, slotId) => api.post('/appointments', { caseId, slotId, replaces: moving?.id }),
    moving,
  );

export const useCancelAppointment = (caseId: string) =>
  useAppointmentChange(caseId, (api, id) => api.delete(`/appointments/${id}`));
