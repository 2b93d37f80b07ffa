import { SPECIMEN_NAMES, standingOf, type StudyValue } from '@govproc/core/studies';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { FlaggedAmount } from '../Result';
import { useWording } from '../wording';
import { useStudyText } from './text';

export function PrintedResult({ value }: { value: StudyValue }) {
  const t = useStudyText();
  const say = useWording();
  const language = useLanguage();
  const { unit, specimen, mark } = value;
  const note = [
    specimen && specimen !== 'blood' && SPECIMEN_NAMES[specimen][language],
    say.range(value),
    mark && t('mark', { mark }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className="gap-0.5">
      <FlaggedAmount result={{ ...value, standing: standingOf(value) }} unit={unit} />
      {note !== '' && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </View>
  );
}
