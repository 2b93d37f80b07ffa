import { questionValue } from '@govproc/core/analytes';
import type { StudyValue } from '@govproc/core/studies';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import type { Entry } from '../draft';
import { useText } from './text';
import { typedForm } from './value-form';

interface Props {
  entry: Entry;
  onChange: (entry: Entry) => void;
  onEdit: () => void;
}

type Answer = [label: string, changes: Partial<StudyValue>];

/** The first open doubt about a value, with its answers one tap away. */
export function Question({ entry, onChange, onEdit }: Props) {
  const t = useText();
  const format = useFormat();
  const [doubt, ...later] = entry.doubts;
  if (!doubt) return null;
  // Without grouping, or the two readings of 1.250 would look alike again.
  const number = (value: number) => typedForm(value, format);

  function answers(): Answer[] {
    if (doubt === 'ambiguous_number')
      return entry.valueChoices.map((value) => [
        `${number(value)} ${entry.value.unit}`.trim(),
        { value },
      ]);
    if (doubt === 'several_ranges') {
      const ranges = entry.rangeChoices.map(({ label, ...range }): Answer => [label, range]);
      return [...ranges, [t('noRange'), {}]];
    }
    const value = questionValue(entry.value)?.suggestion;
    const asRead: Answer = [t('isRight'), {}];
    return value == null
      ? [asRead]
      : [[t('changeTo', { value: number(value) }), { value }], asRead];
  }

  function answer(changes: Partial<StudyValue>) {
    // Whoever has compared a value with the page has answered every doubt about its reading.
    const doubts = later.filter((other) => other === 'several_ranges');
    onChange({ ...entry, doubts, value: { ...entry.value, ...changes } });
  }

  return (
    <View className="gap-2 rounded-xl bg-warning-soft p-3">
      <Text variant="small" weight="semibold" tone="warning">
        {t(doubt)}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {answers().map(([label, changes], index) => (
          <Button
            key={index}
            small
            variant="outlined"
            className="grow"
            label={label}
            onPress={() => answer(changes)}
          />
        ))}
        {doubt !== 'ambiguous_number' && doubt !== 'several_ranges' && (
          <Button
            small
            variant="outlined"
            className="grow"
            label={t('correctIt')}
            onPress={onEdit}
          />
        )}
      </View>
    </View>
  );
}
