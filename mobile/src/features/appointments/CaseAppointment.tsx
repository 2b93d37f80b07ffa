import { isUpcoming, mayBook, mayCancel, type Appointment } from '@govproc/core/appointments';
import type { CaseDetail } from '@govproc/core/cases';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Card, ConfirmSheet, ErrorNotice, Notice, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { Booked } from './Booked';
import { useAppointment, useCancelAppointment } from './queries';
import { useText } from './text';
import { agencyTime } from './when';

function ChangeAppointment({
  appointment: { id, caseId, startsAt },
  now,
}: {
  appointment: Appointment;
  now: number;
}) {
  const t = useText();
  const cancel = useCancelAppointment(caseId);
  const [asking, setAsking] = useState(false);
  if (!mayCancel(startsAt, now))
    return (
      <Text variant="small" tone="muted">
        {t('tooLate')}
      </Text>
    );
  return (
    <>
      <Button
        variant="outlined"
        icon="update"
        label={t('move')}
        onPress={() => router.push(`/case/${caseId}/book?move=${id}`)}
      />
      <Button small variant="quiet" label={t('cancel')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        icon="event-busy"
        tone="danger"
        title={t('cancelTitle')}
        message={t('cancelWarning')}
        confirmLabel={t('cancel')}
        dismissLabel={t('keep')}
        onConfirm={() => cancel.mutate(id)}
        busy={cancel.isPending}
        error={cancel.error}
      />
    </>
  );
}

const ENDING_TONES = {
  attended: 'success',
  citizen: 'neutral',
  moved: 'neutral',
  past: 'neutral',
  case_ended: 'neutral',
  slot_cancelled: 'warning',
  missed: 'warning',
} as const;

function Ended({
  appointment: { status, cancelReason, startsAt, timeZone },
}: {
  appointment: Appointment;
}) {
  const t = useText();
  const when = agencyTime(useFormat(), startsAt, timeZone);
  const ending = cancelReason ?? (status === 'booked' ? 'past' : 'attended');
  return <Notice tone={ENDING_TONES[ending]} text={t(ending, { when })} />;
}

export function CaseAppointment({ detail: { id, status, procedure } }: { detail: CaseDetail }) {
  const t = useText();
  const { data: latest, dataUpdatedAt, error, refetch } = useAppointment(id);
  const bookable = mayBook(status);
  const wanted = procedure.needsAppointment && bookable;
  if (!latest && !wanted) return null;
  return (
    <Card title={t('appointment')} icon="event">
      {latest && isUpcoming(latest, dataUpdatedAt) ? (
        <>
          <Booked appointment={latest} offices={procedure.offices} />
          <ChangeAppointment appointment={latest} now={dataUpdatedAt} />
        </>
      ) : (
        <>
          {latest && <Ended appointment={latest} />}
          {latest === null && <Text tone="muted">{t('needed')}</Text>}
          {latest === undefined && <ErrorNotice error={error} onRetry={refetch} />}
          {bookable && (
            <Button
              variant={latest && latest.status !== 'cancelled' ? 'soft' : 'filled'}
              label={t('book')}
              disabled={latest === undefined}
              onPress={() => router.push(`/case/${id}/book`)}
            />
          )}
        </>
      )}
    </Card>
  );
}
