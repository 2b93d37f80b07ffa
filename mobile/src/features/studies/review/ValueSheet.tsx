import { identify, suggestTests } from '@govproc/core/analytes';
import type { Strip } from '@govproc/core/extraction';
import type { Specimen } from '@govproc/core/studies';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormField } from '@/components/forms';
import { Button, Chip, ConfirmSheet, Sheet, Text } from '@/components/ui';
import { useCommonText, useFormat, useLanguage } from '@/i18n';
import { useLargeText } from '@/theme';
import type { Entry } from '../draft';
import { PageStrip } from './PageStrip';
import { useText } from './text';
import { fieldsOf, valueFormSchema } from './value-form';

const USUAL_SPECIMENS: Specimen[] = ['blood', 'urine', 'other'];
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
  index: number;
  /** Missing for a value that is being added. */
  entry: Entry | undefined;
  strip?: Strip | null;
  onChange: (entry: Entry) => void;
  onClose: () => void;
}

export function ValueSheet({ index, entry, strip, onChange, onClose }: Props) {
  const t = useText();
  const common = useCommonText();
  const format = useFormat();
  const language = useLanguage();
  const large = useLargeText();
  const [isLeaving, setIsLeaving] = useState(false);
  const defaultValues = fieldsOf(entry?.value, format);
  const { control, handleSubmit, setValue } = useForm({
    defaultValues,
    resolver: zodResolver(valueFormSchema(entry, format)),
  });
  const typed = useWatch({ control });
  const { name = '', unit, specimen } = typed;

  if (isLeaving) {
    return (
      <ConfirmSheet
        open
        icon="edit-off"
        tone="danger"
        title={t('dropEdit')}
        confirmLabel={t('discard')}
        dismissLabel={t('keepEditing')}
        onConfirm={onClose}
        onClose={() => setIsLeaving(false)}
      />
    );
  }

  const isChanged =
    JSON.stringify({ ...defaultValues, ...typed }) !== JSON.stringify(defaultValues);
  const names = suggestTests(name, language, 4).map((test) => test.names[language]);
  const units = unit ? [] : (identify({ name, specimen })?.units ?? []);
  const submit = handleSubmit((edited) => {
    onChange({ ...entry, ...edited, index });
    onClose();
  });
  const [pair, half] = large ? ['gap-3', ''] : ['flex-row gap-3', 'flex-1'];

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
        options={name === defaultValues.name || names.includes(name) ? [] : names}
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
        options={units.filter(Boolean)}
        onPick={(picked) => setValue('unit', picked)}
      />
      <View className={pair}>
        {(['refLow', 'refHigh'] as const).map((end) => (
          <View key={end} className={half}>
            <FormField control={control} name={end} label={t(end)} optional {...FIGURES} />
          </View>
        ))}
      </View>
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
