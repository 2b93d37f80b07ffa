import {
  dependsOnLocale,
  localeOfExample,
  textFor,
  type FieldDef,
  type TypedAnswer,
} from '@govproc/core/forms';
import type { RefCallback } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { TextField } from '../ui';
import { ChoiceAnswer } from './ChoiceAnswer';
import { DateField } from './DateField';

export interface AnswerFieldProps {
  field: FieldDef;
  locale: string;
  value: unknown;
  required: boolean;
  error: string | undefined;
  onChange: (typed: TypedAnswer) => void;
  ref: RefCallback<unknown>;
}

const LONG_ANSWER = 200;

const KEYPADS: Record<string, TextInputProps> = {
  idnumber: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
};

function keypad({ type, format, min, max = 0, multiline }: FieldDef): TextInputProps {
  if (type !== 'number') {
    return KEYPADS[format ?? type] ?? { multiline: multiline ?? max > LONG_ANSWER };
  }
  // The digit pads have no minus sign. Counts and amounts need one only where their bounds say so.
  if ((min ?? (format ? 0 : -1)) >= 0) {
    return { inputMode: format === 'integer' ? 'numeric' : 'decimal' };
  }
  return { keyboardType: Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation' };
}

/** The input that suits a field. */
export function AnswerField(props: AnswerFieldProps) {
  const { field, value, required, error, onChange, ref } = props;
  if (field.type === 'choice') return <ChoiceAnswer {...props} />;

  const { type, label, hint } = field;
  const locale = (type === 'date' && localeOfExample(`${label} ${hint}`)) || props.locale;
  const input = {
    ref,
    label,
    hint,
    error,
    optional: !required,
    value: textFor(field, value, locale),
  };
  const write = (text: string) =>
    onChange(text && dependsOnLocale(field) ? { text, locale } : text);
  return type === 'date' ? (
    <DateField {...input} locale={locale} onChange={write} />
  ) : (
    <TextField {...input} {...keypad(field)} onChangeText={write} />
  );
}
