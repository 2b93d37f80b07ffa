import type { StudyValue } from '@govproc/core/studies';
import { flagOf } from '@govproc/core/studies';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { FlaggedAmount } from '../Result';
import { useWording } from '../wording';
import { useStudyText } from './text';

export function PrintedResult({ value }: { value: StudyValue }) {
  const t = useStudyText();
  const say = useWording();
  const { unit, specimen } = value;
  const note = [specimen && specimen !== 'blood' && t(specimen), say.range(value)]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className="gap-0.5">
      <FlaggedAmount result={{ ...value, flag: flagOf(value) }} unit={unit} />
      {note !== '' && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </View>
  );
}
