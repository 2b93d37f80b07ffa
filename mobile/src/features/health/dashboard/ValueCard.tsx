import type { Series } from '@govproc/core/studies';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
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

function ValueRow({ series: { key, names, unit, points } }: { series: Series }) {
  const say = useWording();
  const language = useLanguage();
  const large = useLargeText();
  const latest = points.at(-1);
  if (!latest) return null;
  return (
    <Touchable
      onPress={() => openSeries(key)}
      className={`gap-3 border-t border-line pt-3 ${large ? 'items-start' : 'flex-row items-center'}`}
    >
      <View className={`gap-0.5 ${large ? 'w-full' : 'flex-1'}`}>
        <Text weight="semibold">{names[language]}</Text>
        <FlaggedAmount result={latest} unit={unit} />
        <Text variant="caption" tone="muted">
          {[say.date(latest.date), say.change(points.at(-2), latest)].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Sparkline points={points} width={large ? 220 : 96} />
    </Touchable>
  );
}

export function ValueCard({ group: { panel, series } }: { group: ValueGroup }) {
  const t = useText();
  const panelName = usePanelText();
  return (
    <ResultsCard
      title={panel ? panelName(panel) : t('outOfRange')}
      icon={panel ? PANEL_ICONS[panel] : 'flag'}
    >
      {series.map((one) => (
        <ValueRow key={one.key} series={one} />
      ))}
    </ResultsCard>
  );
}
