import type { FieldDef } from '@govproc/core/forms';
import { fold } from '@govproc/core/language';
import { useState, type RefCallback } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { DateField } from '@/components/forms';
import { Choice, SearchBox, Text, TextField } from '@/components/ui';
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
  if (field.type === 'date')
    return (
      <DateField
        ref={ref}
        {...wording(props)}
        locale={props.locale}
        value={value}
        onChange={onChange}
      />
    );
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
