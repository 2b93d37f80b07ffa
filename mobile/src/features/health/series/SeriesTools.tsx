import type { Series } from '@govproc/core/studies';
import { useState } from 'react';
import { ErrorNotice, Row, Toggle } from '@/components/ui';
import { openTogether } from '../links';
import { Menu } from '../Menu';
import { useOverview } from '../queries';
import { useWording } from '../wording';
import { usePin } from './queries';
import { TargetSheet } from './TargetSheet';
import { useSeriesText } from './text';

export function SeriesTools({ series }: { series: Series }) {
  const t = useSeriesText();
  const say = useWording();
  const { key, target, unit, inWords } = series;
  const pin = usePin(key);
  const hasOthers = (useOverview().data?.series.length ?? 0) > 1;
  const [aiming, setAiming] = useState(false);
  return (
    <Menu>
      <Toggle
        label={t('pin')}
        checked={pin.isPending ? pin.variables : series.pinned}
        onChange={(on) => pin.mutate(on)}
      />
      <ErrorNotice error={pin.error} />
      {!inWords && (
        <Row
          title={t(target ? 'target' : 'addTarget')}
          hint={target ? say.target(target, unit) : undefined}
          onPress={() => setAiming(true)}
        />
      )}
      {!inWords && hasOthers && <Row title={t('together')} onPress={() => openTogether(key)} />}
      {aiming && <TargetSheet series={series} onClose={() => setAiming(false)} />}
    </Menu>
  );
}
