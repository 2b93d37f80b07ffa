import { useState, type RefCallback } from 'react';
import { DateField } from '@/components/forms';
import { Card, Choice, TextField, type Focusable } from '@/components/ui';
import { useFormat } from '@/i18n';
import type { Review } from '../draft';
import { useText } from './text';

interface Props {
  review: Review;
  /** Whichever control is asking for the date. */
  dateRef: RefCallback<Focusable>;
  dateError: string | undefined;
  onChange: (changes: Partial<Review>) => void;
}

export function StudyFacts({
  review: { date, dateChoices, lab },
  dateRef,
  dateError,
  onChange,
}: Props) {
  const t = useText();
  const format = useFormat();
  const setDate = (typed: string) => onChange({ date: typed });
  const [isAnotherDay, setIsAnotherDay] = useState(date !== '' && !dateChoices.includes(date));
  const days = dateChoices.map((value) => ({ value, label: format.calendarDate(value) }));
  return (
    <Card>
      {dateChoices.length > 0 && (
        <Choice
          ref={isAnotherDay ? undefined : dateRef}
          label={t('whichDate')}
          hint={t('whichDateHint')}
          error={isAnotherDay ? undefined : dateError}
          options={[...days, { value: '', label: t('anotherDay') }]}
          value={isAnotherDay ? '' : date || undefined}
          onChange={(day) => {
            setIsAnotherDay(day === '');
            setDate(day);
          }}
        />
      )}
      {(dateChoices.length === 0 || isAnotherDay) && (
        <DateField
          ref={dateRef}
          label={t('date')}
          locale={format.locale}
          value={date}
          error={dateError}
          onChange={setDate}
        />
      )}
      <TextField
        label={t('lab')}
        optional
        maxLength={200}
        autoCapitalize="words"
        value={lab}
        onChangeText={(typed) => onChange({ lab: typed })}
      />
    </Card>
  );
}
