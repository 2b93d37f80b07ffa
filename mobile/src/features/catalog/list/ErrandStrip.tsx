import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { SOFT_BACKGROUND, useLargeText } from '@/theme';
import { shorten } from '../describe';
import { useText } from '../text';
import { SidewaysRow } from './SidewaysRow';
import type { Errand } from './use-errands';

const MOST_TILES = 12;
const SUBJECT_LENGTH = 44;
/** Of the screen's width, so that the next tile shows at the edge. */
const TILE_SHARE = 0.72;

/** One row of tiles, however many things wait. */
export function ErrandStrip({ errands }: { errands: Errand[] }) {
  const t = useText();
  const large = useLargeText();
  const { width } = useWindowDimensions();
  const several = errands.length > 1;
  const tiles = errands.slice(0, MOST_TILES).map(({ key, icon, tone, action, subject, href }) => (
    <Touchable
      key={key}
      onPress={() => router.navigate(href)}
      style={several ? { maxWidth: width * TILE_SHARE } : undefined}
      className={`flex-row items-center gap-2.5 rounded-field py-2 pl-3 pr-1.5 ${SOFT_BACKGROUND[tone]}`}
    >
      {!large && <Icon name={icon} color={tone} />}
      <View className="shrink grow">
        <Text variant="small" weight="bold" tone={tone}>
          {action}
        </Text>
        <Text variant="caption">{shorten(subject, SUBJECT_LENGTH)}</Text>
      </View>
      <Icon name="chevron-right" size={20} color={tone} />
    </Touchable>
  ));
  return (
    <View role="region" aria-label={t('needsYou')}>
      {several ? <SidewaysRow>{tiles}</SidewaysRow> : tiles}
    </View>
  );
}
