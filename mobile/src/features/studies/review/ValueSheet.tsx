import { suggestTests, suggestUnits } from '@govproc/core/analytes';
import type { Reviewed, Strip } from '@govproc/core/extraction';
import { fold } from '@govproc/core/language';
import type { Series, Specimen } from '@govproc/core/studies';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormField } from '@/components/forms';
import { Button, Chip, Sheet, Text } from '@/components/ui';
import { useCommonText, useFormat, useLanguage } from '@/i18n';
import { useLargeText } from '@/theme';
import { lastEntryOf } from './last-entry';
import { PageStrip } from './PageStrip';
import { useText } from './text';
import { fieldsOf, typedRange, valueFormSchema } from './value-form';

const USUAL_SPECIMENS: Specimen[] = ['blood', 'urine', 'other'];
const MOST_NAMES = 4;
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;
// The decimal pad has no minus sign, no < and no letters.
const FIGURES = { ...AS_TYPED, keyboardType: 'numbers-and-punctuation', maxLength: 200 } as const;

interface SuggestionsProps {
  label: string;
  options: string[];
  onPick: (option: string) => void;
}

function Suggestions({ label, options, onPick }: SuggestionsProps) {
  if (options.length === 0) return null;
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Button key={option} small variant="soft" label={option} onPress={() => onPick(option)} />
      ))}
    </View>
  );
}

interface Props {
  /** Missing for a value that is being added. */
  entry: Reviewed | undefined;
  strip?: Strip | null;
  /** The person's saved results, which lend a new value its unit and range. */
  history: Series[];
  onChange: (entry: Reviewed) => void;
  onClose: () => void;
}

export function ValueSheet({ entry, strip, history, onChange, onClose }: Props) {
  const t = useText();
  const common = useCommonText();
  const format = useFormat();
  const language = useLanguage();
  const large = useLargeText();
  const [isLeaving, setIsLeaving] = useState(false);
  const defaultValues = fieldsOf(entry?.value, format);
  const { control, handleSubmit, setValue, getValues } = useForm({
    defaultValues,
    resolver: (fields, context, options) => {
      const offered = lastEntryOf(history, fields.name, fields.specimen);
      return zodResolver(valueFormSchema(entry, format, offered))(fields, context, options);
    },
  });
  const typed = useWatch({ control });
  const { name = '', unit, specimen } = typed;
  const last = lastEntryOf(history, name, specimen);

  // What the last entry lends follows the name, until something else is typed over it.
  const lent = useRef({ unit: '', range: '' });
  const borrow = useEffectEvent(() => {
    const next = { unit: last?.unit ?? '', range: last ? typedRange(last, format) : '' };
    const isUntouched = (['unit', 'range'] as const).every(
      (field) => getValues(field) === lent.current[field],
    );
    if (entry || !isUntouched) return;
    lent.current = next;
    setValue('unit', next.unit);
    setValue('range', next.range);
  });
  useEffect(() => borrow(), [last?.key]);

  const isChanged =
    JSON.stringify({ ...defaultValues, ...typed }) !== JSON.stringify(defaultValues);
  const own = history.filter(
    ({ analyteKey, names }) => !analyteKey && fold(names[language]).startsWith(fold(name)),
  );
  const names = [
    ...new Set([...own, ...suggestTests(name, language)].map((test) => test.names[language])),
  ];
  const units = unit ? [] : [last?.unit ?? '', ...suggestUnits({ name, specimen, value: null })];
  const isLent =
    !entry && last !== undefined && unit === last.unit && typed.range === typedRange(last, format);
  const submit = handleSubmit((edited) => {
    onChange(edited);
    onClose();
  });
  const [pair, half] = large ? ['gap-3', ''] : ['flex-row gap-3', 'flex-1'];

  // The question takes the form's place in the same sheet: iOS may never show a second one.
  if (isLeaving) {
    return (
      <Sheet
        open
        icon="edit-off"
        tone="danger"
        title={t('dropEdit')}
        dismissLabel={t('keepEditing')}
        onClose={() => setIsLeaving(false)}
      >
        <Button variant="danger" label={t('discard')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      open
      title={t(entry ? 'editValue' : 'addValue')}
      dismissLabel={common('cancel')}
      onClose={() => (isChanged ? setIsLeaving(true) : onClose())}
    >
      {strip && <PageStrip strip={strip} name={defaultValues.name} />}
      <FormField
        control={control}
        name="name"
        label={t('test')}
        autoCorrect={false}
        maxLength={200}
      />
      <Suggestions
        label={t('suggestedTests')}
        options={
          name === defaultValues.name || names.includes(name) ? [] : names.slice(0, MOST_NAMES)
        }
        onPick={(picked) => setValue('name', picked, { shouldValidate: true })}
      />
      <View className={pair}>
        <View className={half}>
          <FormField control={control} name="value" label={t('result')} {...FIGURES} />
        </View>
        <View className={half}>
          <FormField control={control} name="unit" label={t('unit')} maxLength={40} {...AS_TYPED} />
        </View>
      </View>
      <Suggestions
        label={t('suggestedUnits')}
        options={[...new Set(units)].filter(Boolean)}
        onPick={(picked) => setValue('unit', picked)}
      />
      <FormField
        control={control}
        name="range"
        label={t('range')}
        hint={t(isLent ? 'fromLastEntry' : 'rangeHint')}
        optional
        {...FIGURES}
      />
      <FormField
        control={control}
        name="mark"
        label={t('mark')}
        hint={t('markHint')}
        optional
        maxLength={40}
        autoCorrect={false}
      />
      <Text variant="small" weight="bold" className="-mb-1.5">
        {t('sample')}
      </Text>
      <View role="radiogroup" aria-label={t('sample')} className="flex-row flex-wrap gap-2 pb-2">
        {[...new Set([...USUAL_SPECIMENS, defaultValues.specimen ?? 'blood'])].map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(option)}
            selected={option === (specimen ?? 'blood')}
            onPress={() => setValue('specimen', option)}
          />
        ))}
      </View>
      <Button label={common('done')} onPress={() => submit()} />
    </Sheet>
  );
}
