import type { Series } from '@govproc/core/studies';
import { useState } from 'react';
import { View } from 'react-native';
import { Checkbox, Notice, SearchBox } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { usePanelText } from './panels';
import { searchSeries } from './search';
import { useText } from './text';
import { useWording, withUnit } from './wording';

const OFFERED = 8;

interface Props {
  series: Series[];
  ticked: string[];
  most: number;
  onChange: (keys: string[]) => void;
}

/** Tests to tick, each with its latest result. Of many, the search reaches those not shown. */
export function SeriesChecklist({ series, ticked, most, onChange }: Props) {
  const t = useText();
  const say = useWording();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [atFirst] = useState(ticked);
  const found = searchSeries(series, query, usePanelText()).sort(
    (a, b) => Number(atFirst.includes(b.key)) - Number(atFirst.includes(a.key)),
  );
  const shown = found.filter(({ key }, index) => index < OFFERED || ticked.includes(key));
  return (
    <>
      {series.length > OFFERED && (
        <SearchBox
          label={t('searchValues')}
          placeholder={t('search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <View>
        {shown.map(({ key, names, unit, points }) => {
          const checked = ticked.includes(key);
          return (
            <Checkbox
              key={key}
              label={names[language]}
              hint={points
                .slice(-1)
                .map((point) => `${withUnit(say.amount(point), unit)} · ${say.date(point.date)}`)
                .join()}
              checked={checked}
              disabled={!checked && ticked.length >= most}
              onChange={(on) =>
                onChange(on ? [...ticked, key] : ticked.filter((other) => other !== key))
              }
            />
          );
        })}
      </View>
      {found.length === 0 && <Notice text={t('noMatch')} />}
      {shown.length < found.length && (
        <Notice text={t('searchForMore', { count: found.length - shown.length })} />
      )}
      {ticked.length >= most && <Notice text={t('mostTicked', { most })} />}
    </>
  );
}
