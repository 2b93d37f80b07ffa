import type { Series } from '@govproc/core/studies';
import { useState } from 'react';
import { Button, Card, Divider, ErrorNotice, Notice, Row } from '@/components/ui';
import { everySeries, useOverview } from '../queries';
import { MergeSheet } from './MergeSheet';
import { MoveSheet } from './MoveSheet';
import { useUndoEdit } from './queries';
import { useSources } from './sources';
import { SplitSheet } from './SplitSheet';
import { useSeriesText } from './text';

const PAGE = 6;

/** Shows which printed names were taken for one test, and lets the user overrule that. */
export function SourcesCard({ series }: { series: Series }) {
  const t = useSeriesText();
  const listed = useSources(series.points);
  const others = everySeries(useOverview().data).filter(
    ({ key, inWords }) => key !== series.key && inWords === series.inWords,
  );
  const undo = useUndoEdit(series.key);
  const [sheet, setSheet] = useState<'merge' | 'split' | 'move'>();
  const [count, setCount] = useState(PAGE);
  const close = () => setSheet(undefined);
  return (
    <Card title={t('sources')} icon="account-tree">
      {listed.slice(0, count).map(({ id, source, hint }) => (
        <Row key={id} title={source.name} hint={hint} />
      ))}
      {count < listed.length && (
        <Button
          small
          variant="soft"
          label={t('showMore')}
          onPress={() => setCount(listed.length)}
        />
      )}
      {series.edits.map((edit) => (
        <Notice key={edit.id} text={t(`${edit.kind}Done`, { name: edit.name })}>
          <Button
            small
            variant="outlined"
            icon="undo"
            label={t('undo')}
            busy={undo.isPending}
            onPress={() => undo.mutate(edit)}
          />
        </Notice>
      ))}
      <ErrorNotice error={undo.error} />
      <Divider />
      {others.length > 0 && (
        <Row icon="call-merge" title={t('merge')} onPress={() => setSheet('merge')} />
      )}
      {listed.length > 1 && (
        <Row icon="call-split" title={t('split')} onPress={() => setSheet('split')} />
      )}
      <Row icon="logout" title={t('move')} onPress={() => setSheet('move')} />
      {sheet === 'move' && <MoveSheet series={series} onClose={close} />}
      {sheet === 'merge' && <MergeSheet series={series} others={others} onClose={close} />}
      {sheet === 'split' && <SplitSheet from={series.key} listed={listed} onClose={close} />}
    </Card>
  );
}
