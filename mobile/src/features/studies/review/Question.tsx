import { questionValue, suggestUnits } from '@govproc/core/analytes';
import type { Answer, Reviewed } from '@govproc/core/extraction';
import { NO_RANGE, type Series } from '@govproc/core/studies';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { lastEntryOf } from './last-entry';
import { useText } from './text';
import { typedForm } from './value-form';

interface Props {
  entry: Reviewed;
  /** The person's saved results, for the unit that a test had before. */
  history: Series[];
  onAnswer: (answer: Answer) => void;
  onEdit: () => void;
}

type Option = [label: string, answer: Answer];

/** The first open doubt about a value, with its answers one tap away. */
export function Question({ entry, history, onAnswer, onEdit }: Props) {
  const t = useText();
  const format = useFormat();
  const { value } = entry;
  const [doubt] = entry.doubts;
  if (!doubt) return null;
  // Without grouping, or the two readings of 1.250 would look alike again.
  const number = (amount: number) => typedForm(amount, format);
  const asRead: Option = [t('isRight'), {}];

  function options(): Option[] {
    switch (doubt) {
      case 'ambiguous_number':
        return entry.valueChoices.map((reading, choice) => [
          `${number(reading)} ${value.unit}`.trim(),
          { choice },
        ]);
      case 'several_ranges':
        return [
          ...entry.rangeChoices.map(({ label }, choice): Option => [label, { choice }]),
          [t('noRange'), { changes: { ...NO_RANGE, refText: null } }],
        ];
      case 'unsure_specimen':
        return (['blood', 'urine'] as const).map((specimen) => [
          t(specimen),
          { changes: { specimen } },
        ]);
      case 'missing_unit': {
        const before = lastEntryOf(history, value.name, value.specimen)?.unit;
        const usual = suggestUnits(value).filter((unit) => unit !== before);
        return [
          ...(before
            ? [[t('asBefore', { unit: before }), { changes: { unit: before } }] as Option]
            : []),
          ...usual.map((unit): Option => [unit, { changes: { unit } }]),
          [t('noUnit'), {}],
        ];
      }
      case 'stands_out':
        return [
          [t('isMarked'), { changes: { mark: '*' } }],
          [t('isNotMarked'), {}],
        ];
      case 'unsure_layout':
        return [asRead, [t('leaveOut'), { isRemoved: true }]];
      case 'other_result':
        return [
          [t('leaveOut'), { isRemoved: true }],
          [t('keepBoth'), {}],
        ];
      default: {
        const likely = questionValue(value)?.suggestion;
        if (likely == null) return [asRead];
        const changes = { value: likely, digits: null };
        return [[t('changeTo', { value: number(likely) }), { changes }], asRead];
      }
    }
  }

  return (
    <View className="gap-2 rounded-xl bg-warning-soft p-3">
      <Text variant="small" weight="semibold" tone="warning">
        {t(doubt)}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {options().map(([label, answer], index) => (
          <Button
            key={index}
            small
            variant="outlined"
            className="grow"
            label={label}
            onPress={() => onAnswer(answer)}
          />
        ))}
        {!/ambiguous_number|several_ranges|unsure_specimen|stands_out|other_result/.test(doubt) && (
          <Button
            small
            variant="outlined"
            className="grow"
            label={t(doubt === 'missing_unit' ? 'otherUnit' : 'correctIt')}
            onPress={onEdit}
          />
        )}
      </View>
    </View>
  );
}
