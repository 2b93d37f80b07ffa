import type { Series } from '@govproc/core/studies';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Button, Choice, ErrorNotice, Sheet } from '@/components/ui';
import { useWording, withUnit } from '../wording';
import { useEditSeries } from './queries';
import { useSeriesText } from './text';

const PAGE = 6;

export function MoveSheet({ series, onClose }: { series: Series; onClose: () => void }) {
  const t = useSeriesText();
  const say = useWording();
  const move = useEditSeries(series.pointCount === 1);
  const [count, setCount] = useState(PAGE);
  const [picked, setPicked] = useState<string>();
  const offered = series.points
    .slice(-count)
    .reverse()
    .map((point) => ({
      point,
      id: `${point.studyId} ${point.value ?? point.text} ${point.comparator}`,
    }));
  const chosen = offered.find(({ id }) => id === picked)?.point;

  function confirm() {
    if (!chosen) return;
    const { studyId, printed, text } = chosen;
    const result = printed.value ?? text ?? '';
    move.mutate(
      { id: randomUUID(), kind: 'move', from: series.key, studyId, result },
      { onSuccess: onClose },
    );
  }

  return (
    <Sheet open onClose={onClose} title={t('move')} message={t('moveHint')}>
      <Choice
        label={t('result')}
        options={offered.map(({ id, point }) => ({
          value: id,
          label: `${withUnit(say.amount(point), series.unit)} · ${say.date(point.date)}`,
        }))}
        value={picked}
        onChange={setPicked}
      />
      {count < series.points.length && (
        <Button variant="soft" label={t('showMore')} onPress={() => setCount(count * 4)} />
      )}
      <ErrorNotice error={move.error} />
      <Button label={t('moveConfirm')} disabled={!chosen} busy={move.isPending} onPress={confirm} />
    </Sheet>
  );
}
