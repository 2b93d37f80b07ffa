import { addressOf, type Appointment, type Slot } from '@govproc/core/appointments';
import type { Office } from '@govproc/core/catalog';
import { useMutation } from '@tanstack/react-query';
import { Button, ErrorNotice, Fact } from '@/components/ui';
import { usePermission, usePushSettings } from '@/features/notifications';
import { useFormat } from '@/i18n';
import { addToCalendar } from '@/services/calendar';
import { useApi } from '@/state/api';
import { reminderId, useScheduledIds } from './reminders';
import { useText } from './text';
import { agencyTime, usableZone } from './when';

/** A slot has no end, but a calendar needs one. */
const VISIT_MS = 30 * 60_000;

type Visit = Pick<Slot, 'startsAt' | 'timeZone' | 'office' | 'address'>;

const placeOf = (visit: Visit, offices?: Office[]) =>
  [visit.office, addressOf(visit, offices)].filter(Boolean);

export function WhenAndWhere({ visit, offices }: { visit: Visit; offices?: Office[] }) {
  const { startsAt, timeZone } = visit;
  const t = useText();
  const format = useFormat();
  return (
    <>
      <Fact icon="schedule" label={t('when')} value={agencyTime(format, startsAt, timeZone)} />
      <Fact icon="place" label={t('where')} value={placeOf(visit, offices).join('\n')} />
    </>
  );
}

/** Promises a reminder only if the phone holds it and may show it. */
function Reminder({ appointment }: { appointment: Appointment }) {
  const t = useText();
  const format = useFormat();
  const id = reminderId(useApi(appointment.caseId), appointment);
  const scheduled = useScheduledIds((ids) => ids.includes(id));
  const blocked = usePermission()?.granted === false;
  const off = !usePushSettings().reminders || blocked;
  const { reminderAt, timeZone } = appointment;
  if (!reminderAt || !(off || scheduled)) return null;
  return (
    <Fact
      icon={off ? 'notifications-off' : 'notifications-active'}
      label={t('reminder')}
      value={off ? t('reminderOff') : agencyTime(format, reminderAt, timeZone)}
    />
  );
}

export function Booked({ appointment, offices }: { appointment: Appointment; offices?: Office[] }) {
  const t = useText();
  const { id, startsAt, timeZone, agencyName, caseNumber } = appointment;
  const add = useMutation({
    mutationFn: () =>
      addToCalendar({
        id,
        title: t('eventTitle', { agency: agencyName }),
        startDate: new Date(startsAt),
        endDate: new Date(Date.parse(startsAt) + VISIT_MS),
        timeZone: usableZone(timeZone),
        location: placeOf(appointment, offices).join(', '),
        notes: t('eventNotes', { number: caseNumber }),
      }),
  });
  return (
    <>
      <WhenAndWhere visit={appointment} offices={offices} />
      <Reminder appointment={appointment} />
      <ErrorNotice error={add.error} />
      <Button
        variant="soft"
        icon="edit-calendar"
        label={t('addToCalendar')}
        busy={add.isPending}
        onPress={() => add.mutate()}
      />
    </>
  );
}
