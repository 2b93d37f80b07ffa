import { Button, Notice } from '@/components/ui';
import type { Draft } from '@/state/drafts';
import { useFiledEarlier, useShowResult } from './queries';
import { useText } from './text';

/** For a draft that cannot be submitted again: says so if its lost Submit did arrive. */
export function FiledEarlier({ draft }: { draft: Draft }) {
  const t = useText();
  const filed = useFiledEarlier(draft);
  const showResult = useShowResult();
  if (!filed) return null;
  return (
    <Notice tone="success" text={t('filedEarlier')}>
      <Button
        small
        variant="outlined"
        label={t('showResult')}
        onPress={() => showResult(filed, true)}
      />
    </Notice>
  );
}
