import {
  type Amount as Amounted,
  flagFor,
  isOutOfRange,
  type Judged,
  type StudySummary,
} from '@govproc/core/studies';
import { View } from 'react-native';
import { Badge, Text } from '@/components/ui';
import { useText } from './text';
import { typeset, useWording } from './wording';

// Amber, not red: a result outside its range is a question for a doctor, not an alarm.
const LOOKS = {
  high: { tone: 'warning', icon: 'arrow-upward' },
  low: { tone: 'warning', icon: 'arrow-downward' },
  abnormal: { tone: 'warning', icon: 'priority-high' },
  within: { tone: 'success' },
  unknown: { tone: 'neutral' },
} as const;

function FlagBadge({ result }: { result: Judged }) {
  const say = useWording();
  return (
    <View className="max-w-full">
      <Badge label={say.standing(result)} {...LOOKS[flagFor(result.standing)]} />
    </View>
  );
}

interface AmountProps {
  result: Amounted & Judged;
  unit: string;
  variant?: 'section' | 'display';
}

function Amount({ result, unit, variant = 'section' }: AmountProps) {
  const say = useWording();
  return (
    <Text
      variant={variant}
      weight="extrabold"
      tone={isOutOfRange(result.standing) ? 'warning' : 'ink'}
    >
      {say.amount(result)}
      {unit !== '' && <Text variant="small" tone="muted">{` ${typeset(unit)}`}</Text>}
    </Text>
  );
}

/** A `quiet` one has no badge when it is in range, so that the others stand out. */
export function FlaggedAmount({ quiet, ...props }: AmountProps & { quiet?: boolean }) {
  const { value, standing } = props.result;
  const saysNothing = standing === 'within' ? quiet : value === null && standing === 'no_range';
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Amount {...props} />
      {!saysNothing && <FlagBadge result={props.result} />}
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
