import type { Procedure } from '@govproc/core/catalog';
import { View } from 'react-native';
import { Card, Icon, Text, type IconName } from '@/components/ui';
import { useFormat } from '@/i18n';
import { SOFT_BACKGROUND, useLargeText, type Tone } from '@/theme';
import { Badges } from '../Badges';
import { briefDuration, categoryLabel, feeSpan } from '../describe';
import { useText } from '../text';
import { useDetailText } from './text';

// At title size, a longer name would fill the first screen by itself.
const LONG_NAME = { usual: 90, enlarged: 40 };

interface TileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value?: string;
  /** With no other tile beside it, it needs only one line. */
  alone?: boolean;
}

function Tile({ icon, tone, label, value, alone }: TileProps) {
  const t = useDetailText();
  const large = useLargeText();
  const look = value ? tone : 'neutral';
  const layout = alone ? 'flex-1 flex-row flex-wrap items-center justify-between' : 'flex-1';
  return (
    <View
      accessible
      className={`gap-1 rounded-field p-3 ${large ? '' : layout} ${SOFT_BACKGROUND[look]}`}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={18} color={look} />
        <Text variant="small" weight="semibold" tone={look} className="shrink">
          {label}
        </Text>
      </View>
      <Text weight={value ? 'extrabold' : 'regular'}>{value ?? t('notStated')}</Text>
    </View>
  );
}

interface Props {
  procedure: Procedure;
  /** The fee is the one that their answers call for. */
  personal: boolean;
}

export function Tiles({ procedure, personal }: Props) {
  const t = useDetailText();
  const large = useLargeText();
  const catalogText = useText();
  const duration = briefDuration(procedure, catalogText);
  const fee = feeSpan(procedure, catalogText, useFormat().locale);
  return (
    <View className={large ? 'gap-2' : 'flex-row gap-2'}>
      <Tile icon="schedule" tone="info" label={t('duration')} value={duration} alone={!fee} />
      {!!fee && (
        <Tile icon="payments" tone="success" label={t(personal ? 'yourFee' : 'fee')} value={fee} />
      )}
    </View>
  );
}

export function Summary({ procedure, personal }: Props) {
  const large = useLargeText();
  const { name, category, department } = procedure;
  const source = [...new Set([categoryLabel(category), department])].filter(Boolean).join(' · ');
  return (
    <Card>
      <View className="flex-row flex-wrap gap-1.5">
        <Badges procedure={procedure} />
      </View>
      <View className="gap-1">
        <Text
          variant={name.length > LONG_NAME[large ? 'enlarged' : 'usual'] ? 'section' : 'title'}
          level={1}
          selectable
        >
          {name}
        </Text>
        {!!source && (
          <Text variant="small" tone="muted">
            {source}
          </Text>
        )}
      </View>
      <Tiles procedure={procedure} personal={personal} />
    </Card>
  );
}
