import { isUpcoming, mayBook } from '@govproc/core/appointments';
import type { CaseDetail } from '@govproc/core/cases';
import { router, useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/layout';
import { Button, Card, EmptyState } from '@/components/ui';
import { useCase } from '@/state/cases';
import { Booked } from './Booked';
import { useAppointment } from './queries';
import { SlotPicker } from './SlotPicker';
import { useText } from './text';

function Booking({ detail }: { detail: CaseDetail }) {
  const t = useText();
  const { move } = useLocalSearchParams<{ move?: string }>();
  const { data: latest, dataUpdatedAt } = useAppointment(detail.id);
  const booked = latest && isUpcoming(latest, dataUpdatedAt) ? latest : undefined;
  if ((!booked || booked.id === move) && mayBook(detail.status))
    return <SlotPicker detail={detail} moving={booked} />;
  return (
    <Screen
      title={t('appointment')}
      subtitle={detail.procedureName}
      footer={<Button label={t('toCase')} onPress={() => router.dismissTo(`/case/${detail.id}`)} />}
    >
      {booked ? (
        <>
          <EmptyState
            icon="event-available"
            tone="success"
            title={t('booked')}
            message={t('cancelRule')}
          />
          <Card>
            <Booked appointment={booked} offices={detail.procedure.offices} />
          </Card>
        </>
      ) : (
        <EmptyState icon="event-busy" title={t('notNow')} />
      )}
    </Screen>
  );
}

export function BookScreen() {
  const t = useText();
  const query = useCase(useLocalSearchParams<{ id: string }>().id);
  return query.data ? <Booking detail={query.data} /> : <Screen title={t('book')} query={query} />;
}
