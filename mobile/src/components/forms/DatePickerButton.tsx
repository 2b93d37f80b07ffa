import { calendarDate } from '@govproc/core/forms';
import { useState } from 'react';
import DatePicker from 'react-native-date-picker';
import { useCommonText, useFormat } from '@/i18n';
import { useScheme } from '@/theme';
import { IconButton } from '../ui';

export interface DatePickerButtonProps {
  /** The name of the field that it fills. */
  label: string;
  /** `YYYY-MM-DD`. */
  value: string | undefined;
  onPick: (date: string) => void;
}

/** A calendar button for the `after` of a text field. */
export function DatePickerButton({ label, value, onPick }: DatePickerButtonProps) {
  const t = useCommonText();
  const { locale } = useFormat();
  const scheme = useScheme();
  const [shown, setShown] = useState<Date>();
  return (
    <>
      <IconButton
        icon="calendar-month"
        label={t('pickDate')}
        // At local noon, no zone offset or clock change can move the day.
        onPress={() =>
          setShown(value ? new Date(`${value}T12:00:00`) : new Date(new Date().setHours(12)))
        }
      />
      {shown && (
        <DatePicker
          modal
          open
          mode="date"
          date={shown}
          title={label}
          locale={locale}
          theme={scheme}
          confirmText={t('done')}
          cancelText={t('cancel')}
          onCancel={() => setShown(undefined)}
          onConfirm={(picked) => {
            setShown(undefined);
            onPick(
              calendarDate(picked.getFullYear(), picked.getMonth() + 1, picked.getDate()) ?? '',
            );
          }}
        />
      )}
    </>
  );
}
