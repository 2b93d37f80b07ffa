import { addressOf, slotsByDay, type Appointment, type Slot } from '@govproc/core/appointments';
import type { CaseDetail } from '@govproc/core/cases';
import type { Office } from '@govproc/core/catalog';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import {
  Button,
  Card,
  ConfirmSheet,
  EmptyState,
  ErrorNotice,
  Notice,
  Row,
  Text,
} from '@/components/ui';
import { useFormat } from '@/i18n';
import { isPassing } from '@/services/errors';
import { WhenAndWhere } from './Booked';
import { MonthCalendar, monthOf } from './MonthCalendar';
import { useBookSlot, useSlots } from './queries';
import { useText } from './text';
import { agencyTime, dayText, usableZone } from './when';

interface TimesProps {
  day: string;
  timeZone: string;
  slots: Slot[];
  offices?: Office[];
  onPick: (slot: Slot) => void;
}

function Times({ day, timeZone, slots, offices, onPick }: TimesProps) {
  const t = useText();
  const format = useFormat();
  return (
    <Card title={dayText(format, day)}>
      {[...new Map(slots.map((slot) => [slot.office, slot]))].map(([office, place]) => (
        <View key={office} role="group" aria-label={office} className="gap-2">
          <Row icon="place" title={office} hint={addressOf(place, offices)} />
          <View className="flex-row flex-wrap gap-2">
            {slots
              .filter((slot) => slot.office === office)
              .map((slot) => (
                <Button
                  key={slot.id}
                  small
                  variant="outlined"
                  label={format.time(slot.startsAt, timeZone)}
                  onPress={() => onPick(slot)}
                />
              ))}
          </View>
        </View>
      ))}
      <Text variant="small" tone="muted">
        {t(timeZone === slots[0]?.timeZone ? 'zone' : 'phoneZone', {
          zone: timeZone.replace(/.*\//, '').replace(/_/g, ' '),
        })}
      </Text>
    </Card>
  );
}

/** With `moving`, the chosen time replaces that appointment, which is kept until then. */
export function SlotPicker({ detail, moving }: { detail: CaseDetail; moving?: Appointment }) {
  const { offices } = detail.procedure;
  const t = useText();
  const format = useFormat();
  const query = useSlots(detail.id, detail.procedureId);
  const book = useBookSlot(detail.id, moving);
  const [wantedDay, setWantedDay] = useState('');
  const [picked, setPicked] = useState<Slot>();

  const slots =
    query.data?.pages.flatMap(({ items }) => items).filter(({ id }) => id !== moving?.slotId) ?? [];
  const timeZone = usableZone(slots[0]?.timeZone ?? 'UTC');
  const byDay = slotsByDay(slots, timeZone);
  const days = [...byDay.keys()];
  const lastDay = days.at(-1) ?? '';
  // A day that has just filled up gives way to the next free one.
  const day = days.find((free) => free >= wantedDay) ?? lastDay;

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const monthIsPartial = hasNextPage && monthOf(day) === monthOf(lastDay);
  useEffect(() => {
    if (monthIsPartial && !isFetching && !isError) void fetchNextPage({ cancelRefetch: false });
  }, [monthIsPartial, isFetching, isError, fetchNextPage, slots.length]);

  function pick(slot: Slot | undefined) {
    book.reset();
    setPicked(slot);
  }

  const refused = book.isError && !isPassing(book.error);
  return (
    <Screen
      title={t(moving ? 'move' : 'book')}
      subtitle={detail.procedureName}
      query={query}
      footer={refused && <ErrorNotice error={book.error} />}
    >
      {moving && (
        <Notice
          text={t('keptUntilMoved', { when: agencyTime(format, moving.startsAt, moving.timeZone) })}
        />
      )}
      {day ? (
        <>
          <MonthCalendar days={days} chosen={day} onChoose={setWantedDay} />
          <Times
            day={day}
            timeZone={timeZone}
            slots={byDay.get(day) ?? []}
            offices={offices}
            onPick={pick}
          />
        </>
      ) : (
        <EmptyState
          icon="event-busy"
          title={t('none')}
          message={t('noneHint')}
          action={{ label: t('lookAgain'), onPress: query.refetch }}
        />
      )}
      {picked && (
        <ConfirmSheet
          open={!refused}
          onClose={() => pick(undefined)}
          icon="event-available"
          title={t('confirmTitle')}
          message={t('cancelRule')}
          confirmLabel={t('confirm')}
          onConfirm={() => book.mutate(picked.id)}
          busy={book.isPending}
          error={book.error}
        >
          <WhenAndWhere visit={picked} offices={offices} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
