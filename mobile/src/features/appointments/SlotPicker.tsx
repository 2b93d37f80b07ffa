import type { Slot } from '@govproc/core/appointments';
import { slotsByDay } from '@govproc/core/appointments';
import type { CaseDetail } from '@govproc/core/cases';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { Button, Card, ConfirmSheet, EmptyState, ErrorNotice, Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { isPassing } from '@/services/errors';
import { WhenAndWhere } from './Booked';
import { MonthCalendar, monthOf } from './MonthCalendar';
import { useBookSlot, useSlots } from './queries';
import { useText } from './text';
import { dayText } from './when';

interface TimesProps {
  day: string;
  timeZone: string;
  slots: Slot[];
  onPick: (slot: Slot) => void;
}

function Times({ day, timeZone, slots, onPick }: TimesProps) {
  const t = useText();
  const format = useFormat();
  return (
    <Card title={dayText(format, day)}>
      {[...new Set(slots.map(({ office }) => office))].map((office) => (
        <View key={office} role="group" aria-label={office} className="gap-2">
          <Row icon="place" title={office} />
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
        {t('zone', { zone: timeZone.replace(/.*\//, '').replace(/_/g, ' ') })}
      </Text>
    </Card>
  );
}

export function SlotPicker({ detail }: { detail: CaseDetail }) {
  const t = useText();
  const query = useSlots(detail.id, detail.procedureId);
  const book = useBookSlot(detail.id);
  const [wantedDay, setWantedDay] = useState('');
  const [picked, setPicked] = useState<Slot>();

  const slots = query.data?.pages.flatMap(({ items }) => items) ?? [];
  const timeZone = slots[0]?.timeZone ?? 'UTC';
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
      title={t('book')}
      subtitle={detail.procedureName}
      query={query}
      footer={refused && <ErrorNotice error={book.error} />}
    >
      {day ? (
        <>
          <MonthCalendar days={days} chosen={day} onChoose={setWantedDay} />
          <Times day={day} timeZone={timeZone} slots={byDay.get(day) ?? []} onPick={pick} />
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
          <WhenAndWhere {...picked} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
