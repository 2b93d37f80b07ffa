import { isNumeric, type Series, shownPoint, trendOf } from '@govproc/core/studies';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { useLargeText } from '@/theme';
import { Sparkline } from '../chart/Sparkline';
import { openSeries } from '../links';
import { PANEL_ICONS, usePanelText } from '../panels';
import { FlaggedAmount } from '../Result';
import { ResultsCard } from '../ResultsCard';
import { useText } from '../text';
import { useWording } from '../wording';
import type { ValueGroup } from './groups';

function ValueRow({ series }: { series: Series }) {
  const t = useText();
  const say = useWording();
  const language = useLanguage();
  const large = useLargeText();
  const { key, names, unit, points, inWords } = series;
  const latest = shownPoint(series);
  if (!latest) return null;
  const trend = trendOf(points);
  const change = latest === points.at(-1) && say.change(points.at(-2), latest);
  return (
    <Touchable
      onPress={() => openSeries(key)}
      className={`gap-3 border-t border-line pt-3 ${large ? 'items-start' : 'flex-row items-center'}`}
    >
      <View className={`gap-0.5 ${large ? 'w-full' : 'flex-1'}`}>
        <Text weight="semibold">{names[language]}</Text>
        <FlaggedAmount quiet result={latest} unit={unit} />
        <Text variant="caption" tone="muted">
          {[
            say.date(latest.date),
            trend ? t(trend.direction === 'up' ? 'rising' : 'falling') : change,
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      {!inWords && <Sparkline points={points.filter(isNumeric)} width={large ? 220 : 96} />}
      {inWords && !large && <Icon name="chevron-right" />}
    </Touchable>
  );
}

export function ValueCard({ group, series }: ValueGroup) {
  const t = useText();
  const panelName = usePanelText();
  const heading =
    group === 'pinned' || group === 'outOfRange'
      ? { title: t(group), icon: group === 'pinned' ? ('push-pin' as const) : ('flag' as const) }
      : { title: panelName(group), icon: PANEL_ICONS[group] };
  return (
    <ResultsCard {...heading}>
      {series.map((one) => (
        <ValueRow key={one.key} series={one} />
      ))}
    </ResultsCard>
  );
}
