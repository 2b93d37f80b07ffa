import { dateOrder, readDate, showsDateExample } from '@govproc/core/forms';
import { View } from 'react-native';
import { useCommonText, useFormat } from '@/i18n';
import { Text, TextField, type TextFieldProps } from '../ui';
import { DatePickerButton } from './DatePickerButton';

const EXAMPLES = { 'day-first': '27/03/1990', 'month-first': '03/27/1990', unknown: '1990-03-27' };

interface Props extends Omit<TextFieldProps, 'onChange'> {
  /** Decides how `03/04` is read. */
  locale: string;
  /** As typed; `readDate` turns it into a date. */
  value: string;
  onChange: (typed: string) => void;
}

/** Typing a birth date is quicker than winding a picker back, so both work. */
export function DateField({ locale, value, onChange, hint, ...field }: Props) {
  const t = useCommonText();
  const format = useFormat();
  const [date, other] = readDate(value, locale);
  const example = t('dateExample', { example: EXAMPLES[dateOrder(locale) ?? 'unknown'] });
  const hasExample = showsDateExample(`${field.label} ${hint}`);
  return (
    <View className="gap-1.5">
      <TextField
        {...field}
        hint={hasExample ? hint : [hint, example].filter(Boolean).join('\n')}
        value={value}
        onChangeText={onChange}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        after={<DatePickerButton label={field.label} value={date} onPick={onChange} />}
      />
      {!!date && !other && !field.error && (
        <Text variant="small" tone="muted">
          {format.calendarDate(date)}
        </Text>
      )}
    </View>
  );
}
