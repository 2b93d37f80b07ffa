import { dateOrder, readDate, type FieldDef } from '@govproc/core/forms';
import { fold } from '@govproc/core/language';
import { useState, type RefCallback } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { Choice, DatePickerButton, SearchBox, Text, TextField } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useText } from './text';

interface Props {
  field: FieldDef;
  locale: string;
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
  ref: RefCallback<unknown>;
}

const OPTIONS_SHOWN = 10;
const LONG_ANSWER = 200;

const wording = ({ field, error }: Props) => ({
  label: field.label,
  hint: field.hint,
  optional: !field.required,
  error,
});

function ChoiceAnswer(props: Props) {
  const t = useText();
  const { field, value, onChange, ref } = props;
  const [search, setSearch] = useState('');
  const all = field.options ?? [];
  const matches = all.filter((option) => fold(option).includes(fold(search.trim())));
  const shown = new Set([
    ...matches.slice(0, OPTIONS_SHOWN),
    ...all.filter((option) => option === value),
  ]);
  const options = [...shown].map((option) => ({ value: option, label: option }));
  const hidden = matches.filter((option) => !shown.has(option)).length;
  return (
    <Choice
      ref={ref}
      {...wording(props)}
      options={
        field.required || !value ? options : [...options, { value: '', label: t('noChoice') }]
      }
      value={value}
      onChange={onChange}
    >
      {all.length > OPTIONS_SHOWN && (
        <SearchBox
          label={t('searchOptions', { label: field.label })}
          placeholder={t('search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {(hidden > 0 || matches.length === 0) && (
        <Text variant="small" tone="muted" aria-live="polite">
          {hidden > 0 ? t('moreOptions', { count: hidden }) : t('noOptions')}
        </Text>
      )}
    </Choice>
  );
}

const DATE_EXAMPLES = {
  'day-first': '27/03/1990',
  'month-first': '03/27/1990',
  unknown: '1990-03-27',
};

/** Typing a birth date is quicker than winding a picker back, so both work. */
function DateAnswer(props: Props) {
  const t = useText();
  const format = useFormat();
  const { field, locale, value, onChange, ref } = props;
  const [date, other] = readDate(value, locale);
  const example = t('dateExample', { example: DATE_EXAMPLES[dateOrder(locale) ?? 'unknown'] });
  return (
    <>
      <TextField
        ref={ref}
        {...wording(props)}
        hint={field.hint ? `${field.hint}\n${example}` : example}
        value={value}
        onChangeText={onChange}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        after={<DatePickerButton label={field.label} value={date} onPick={onChange} />}
      />
      {date && !other && (
        <Text variant="small" tone="muted" className="-mt-3">
          {format.calendarDate(date)}
        </Text>
      )}
    </>
  );
}

function keypad({ type, min, max }: FieldDef): TextInputProps {
  if (type === 'idnumber') return { autoCapitalize: 'characters', autoCorrect: false };
  if (type === 'text') return { multiline: (max ?? 0) > LONG_ANSWER };
  // The decimal pad has no minus sign.
  if (min !== undefined && min >= 0) return { inputMode: 'decimal' };
  return { keyboardType: Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation' };
}

export function AnswerField(props: Props) {
  const { field, value, onChange, ref } = props;
  if (field.type === 'choice') return <ChoiceAnswer {...props} />;
  if (field.type === 'date') return <DateAnswer {...props} />;
  return (
    <TextField
      ref={ref}
      {...wording(props)}
      {...keypad(field)}
      value={value}
      onChangeText={onChange}
    />
  );
}
