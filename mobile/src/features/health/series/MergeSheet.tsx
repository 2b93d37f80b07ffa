import type { Series } from '@govproc/core/studies';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Button, Choice, ErrorNotice, Notice, SearchBox, Sheet } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { searchSeries } from '../search';
import { useText } from '../text';
import { useEditSeries } from './queries';
import { useSeriesText } from './text';

const OFFERED = 6;

export function MergeSheet({
  series,
  others,
  onClose,
}: {
  series: Series;
  others: Series[];
  onClose: () => void;
}) {
  const t = useSeriesText();
  const health = useText();
  const language = useLanguage();
  const merge = useEditSeries(true);
  const [query, setQuery] = useState('');
  const [from, setFrom] = useState<string>();
  // The usual case is a name that we did not recognise, in the same unit.
  const likeness = (other: Series) =>
    2 * Number(other.analyteKey === null) + Number(other.unit === series.unit);
  const offered = searchSeries(others, query)
    .sort((a, b) => likeness(b) - likeness(a))
    .slice(0, OFFERED);
  const chosen = offered.find(({ key }) => key === from);

  return (
    <Sheet open onClose={onClose} title={t('merge')} message={t('mergeHint')}>
      {others.length > OFFERED && (
        <SearchBox
          label={health('searchValues')}
          placeholder={health('search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <Choice
        label={t('mergeChoice', { name: series.names[language] })}
        options={offered.map(({ key, names, unit }) => ({
          value: key,
          label: [names[language], unit].filter(Boolean).join(' · '),
        }))}
        value={from}
        onChange={setFrom}
      />
      {offered.length === 0 && <Notice text={health('noMatch')} />}
      <ErrorNotice error={merge.error} />
      <Button
        label={t('mergeConfirm')}
        disabled={!chosen}
        busy={merge.isPending}
        onPress={() =>
          chosen &&
          merge.mutate(
            { id: randomUUID(), kind: 'merge', from: chosen.key, into: series.key },
            { onSuccess: onClose },
          )
        }
      />
    </Sheet>
  );
}
