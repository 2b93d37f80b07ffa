import { useState, type RefCallback } from 'react';
import { DateField } from '@/components/forms';
import { Choice, type Focusable } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useText } from './text';

interface Props {
  /** As typed. */
  date: string;
  choices: string[];
  error: string | undefined;
  /** Whichever control is asking for the date. */
  dateRef?: RefCallback<Focusable>;
  onChange: (typed: string) => void;
}

/** Asks for the day of a sample, among those that its report allows or as any other. */
export function DayChoice({ date, choices, error, dateRef, onChange }: Props) {
  const t = useText();
  const format = useFormat();
  const [isAnotherDay, setIsAnotherDay] = useState(date !== '' && !choices.includes(date));
  const days = [...new Set(choices)].map((value) => ({ value, label: format.calendarDate(value) }));
  return (
    <>
      {choices.length > 0 && (
        <Choice
          ref={isAnotherDay ? undefined : dateRef}
          label={t('whichDate')}
          hint={t('whichDateHint')}
          error={isAnotherDay ? undefined : error}
          options={[...days, { value: '', label: t('anotherDay') }]}
          value={isAnotherDay ? '' : date || undefined}
          onChange={(day) => {
            setIsAnotherDay(day === '');
            onChange(day);
          }}
        />
      )}
      {(choices.length === 0 || isAnotherDay) && (
        <DateField
          ref={dateRef}
          label={t('date')}
          locale={format.locale}
          value={date}
          error={error}
          onChange={onChange}
        />
      )}
    </>
  );
}
