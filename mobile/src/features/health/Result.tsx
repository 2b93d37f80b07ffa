import type { StudySummary } from '@govproc/core/studies';
import { isOutOfRange } from '@govproc/core/studies';
import { View } from 'react-native';
import { Badge, Text } from '@/components/ui';
import { useText } from './text';
import { type Flagged, type Result, typeset, useWording } from './wording';

// Amber, not red: a result outside its range is a question for a doctor, not an alarm.
const LOOKS = {
  high: { tone: 'warning', icon: 'arrow-upward' },
  low: { tone: 'warning', icon: 'arrow-downward' },
  abnormal: { tone: 'warning', icon: 'priority-high' },
  within: { tone: 'success' },
  unknown: { tone: 'neutral' },
} as const;

export function FlagBadge({ result }: { result: Flagged }) {
  const say = useWording();
  return (
    <View className="max-w-full">
      <Badge label={say.flag(result)} {...LOOKS[result.flag]} />
    </View>
  );
}

interface AmountProps {
  result: Result & Flagged;
  unit: string;
  variant?: 'section' | 'display';
}

export function Amount({ result, unit, variant = 'section' }: AmountProps) {
  const say = useWording();
  return (
    <Text variant={variant} weight="extrabold" tone={isOutOfRange(result.flag) ? 'warning' : 'ink'}>
      {say.amount(result)}
      {unit !== '' && <Text variant="small" tone="muted">{` ${typeset(unit)}`}</Text>}
    </Text>
  );
}

export function FlaggedAmount(props: AmountProps) {
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Amount {...props} />
      {props.result.value !== null && <FlagBadge result={props.result} />}
    </View>
  );
}

export function StudyBadges({ study }: { study: StudySummary }) {
  const t = useText();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Badge label={t('valueCount', { count: study.valueCount })} />
      {study.outOfRange > 0 && (
        <Badge tone="warning" label={t('outOfRangeCount', { number: study.outOfRange })} />
      )}
    </View>
  );
}
