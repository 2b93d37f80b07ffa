import type { Appointment } from '@govproc/core/appointments';
import { takingTurns } from '@govproc/core/turns';
import { create } from 'zustand';
import { askPermissionOnce, noticeId, pushSettings } from '@/features/notifications';
import { currentLanguage, formatFor } from '@/i18n';
import type { Api, Page } from '@/services/api';
import { pushChannel } from '@/services/push';
import { accountApis, atAgency, isSignedIn } from '@/state/accounts';
import { apiFor } from '@/state/api';
import { GUEST, useSession } from '@/state/session';
import { text } from './text';
import { agencyTime } from './when';

/** iOS keeps only 64 notifications waiting, so the soonest bookings come first. */
const MOST_REMINDERS = 60;

/** The reminders that the phone really holds. */
export const useScheduledIds = create<string[]>(() => []);

export const reminderId = (api: Api, { id }: Appointment) => noticeId(api, 'reminder', id);

const turns = takingTurns();

async function readScheduledIds() {
  useScheduledIds.setState(await pushChannel.scheduledIds(), true);
}

/** One change at a time for a person, or an older list could undo a newer booking. */
function inTurn(api: Api, change: () => Promise<void>): Promise<void> {
  // After a failure, the next start, connection or background check tries again.
  return turns(noticeId(api), () => change().finally(readScheduledIds)).catch(() => {});
}

async function apply(api: Api, appointment: Appointment): Promise<void> {
  const { reminderAt, startsAt, timeZone, office, agencyId, caseId } = appointment;
  const id = reminderId(api, appointment);
  if (!reminderAt || !pushSettings().reminders) return pushChannel.remove(id);
  if (Date.parse(reminderAt) <= Date.now()) return;
  await askPermissionOnce();
  if (!isSignedIn(api)) return;
  const when = agencyTime(formatFor(currentLanguage()), startsAt, timeZone);
  await pushChannel.schedule({
    id,
    at: reminderAt,
    title: appointment.agencyName,
    body: text('reminderBody', { when, office }),
    // A guest's case opens only with its code.
    destination: { agencyId, path: api.scope[1] === GUEST ? '/track' : `/case/${caseId}` },
  });
}

/** Schedules or removes one appointment's reminder, with no need for the network. */
export const keepReminder = (api: Api, appointment: Appointment) =>
  inTurn(api, () => apply(api, appointment));

/** Makes a person's reminders on this phone match their bookings on a server. */
export function syncReminders(api: Api): Promise<void> {
  return inTurn(api, async () => {
    if (!isSignedIn(api)) return;
    const { items } = pushSettings().reminders
      ? await atAgency(api, null).get<Page<Appointment>>('/appointments', {
          query: { limit: MOST_REMINDERS },
        })
      : { items: [] };
    const booked = items.map((appointment) => reminderId(api, appointment));
    for (const id of [...(await pushChannel.scheduledIds()), ...(await pushChannel.shownIds())]) {
      if (id.startsWith(noticeId(api, 'reminder')) && !booked.includes(id))
        await pushChannel.remove(id);
    }
    for (const appointment of items) await apply(api, appointment);
  });
}

export async function syncAllReminders(): Promise<void> {
  const guests = Object.keys(useSession.getState().visits).map((server) =>
    apiFor(server, GUEST, null),
  );
  await Promise.all([...accountApis(), ...guests].map(syncReminders));
}
