import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Button, Checkbox, ErrorNotice, Sheet } from '@/components/ui';
import { useEditSeries } from './queries';
import type { ListedSource } from './sources';
import { useSeriesText } from './text';

export function SplitSheet({
  from,
  listed,
  onClose,
}: {
  from: string;
  listed: ListedSource[];
  onClose: () => void;
}) {
  const t = useSeriesText();
  const split = useEditSeries(false);
  const [ticked, setTicked] = useState<string[]>([]);
  const sources = listed.filter(({ id }) => ticked.includes(id)).map(({ source }) => source);
  return (
    <Sheet open onClose={onClose} title={t('split')} message={t('splitHint')}>
      {listed.map(({ id, source, hint }) => (
        <Checkbox
          key={id}
          label={source.name}
          hint={hint}
          checked={ticked.includes(id)}
          onChange={(on) =>
            setTicked(on ? [...ticked, id] : ticked.filter((other) => other !== id))
          }
        />
      ))}
      <ErrorNotice error={split.error} />
      <Button
        label={t('splitConfirm')}
        disabled={sources.length === 0 || sources.length === listed.length}
        busy={split.isPending}
        onPress={() =>
          split.mutate({ id: randomUUID(), kind: 'split', from, sources }, { onSuccess: onClose })
        }
      />
    </Sheet>
  );
}
