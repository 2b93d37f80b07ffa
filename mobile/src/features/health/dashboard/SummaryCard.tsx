import { isOutOfRangeNow, type Series } from '@govproc/core/studies';
import { View } from 'react-native';
import { Card, Icon, type IconName, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { SOFT_BACKGROUND, useColors, useLargeText, type Tone } from '@/theme';
import { useText } from '../text';

function Tile({
  icon,
  tone,
  count,
  caption,
}: {
  icon: IconName;
  tone: Tone;
  count: number;
  caption: string;
}) {
  const colors = useColors();
  const format = useFormat();
  const large = useLargeText();
  return (
    <View
      accessible
      testID="health-tile"
      className={`items-center rounded-field ${SOFT_BACKGROUND[tone]} ${large ? 'flex-row gap-3 px-3 py-2' : 'flex-1 px-1 py-2.5'}`}
    >
      {!large && (
        <View className="mb-1 rounded-[10px] p-1.5" style={{ backgroundColor: colors[tone] }}>
          <Icon name={icon} size={18} color="card" />
        </View>
      )}
      <Text variant="title">{format.number(count)}</Text>
      <Text
        variant="caption"
        weight="semibold"
        tone="neutral"
        className={large ? 'shrink' : 'text-center'}
      >
        {caption}
      </Text>
    </View>
  );
}

export function SummaryCard({ studyCount, series }: { studyCount: number; series: Series[] }) {
  const t = useText();
  const large = useLargeText();
  const outOfRange = series.filter(isOutOfRangeNow).length;
  return (
    <Card>
      <View className={`gap-2 ${large ? '' : 'flex-row'}`}>
        <Tile
          icon="description"
          tone="info"
          count={studyCount}
          caption={t('studyTile', { count: studyCount })}
        />
        <Tile
          icon="show-chart"
          tone="success"
          count={series.length}
          caption={t('valueTile', { count: series.length })}
        />
        <Tile
          icon="flag"
          tone={outOfRange > 0 ? 'warning' : 'neutral'}
          count={outOfRange}
          caption={t('outOfRangeNow')}
        />
      </View>
    </Card>
  );
}
