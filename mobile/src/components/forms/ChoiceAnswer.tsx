import { isTickBox, optionLabel, optionsIn } from '@govproc/core/forms';
import { fold } from '@govproc/core/language';
import { linksIn, withoutMarks } from '@govproc/core/markdown';
import { useState } from 'react';
import { Choice, SearchBox, Text } from '../ui';
import type { AnswerFieldProps } from './AnswerField';
import { useText } from './text';

const OPTIONS_SHOWN = 10;
/** Several are ticked by going down the list, so more of it shows. */
const BOXES_SHOWN = 30;

export function ChoiceAnswer({ field, value, required, error, onChange, ref }: AnswerFieldProps) {
  const t = useText();
  const [search, setSearch] = useState('');
  const boxes = !!field.multiple || isTickBox(field);
  const most = boxes ? BOXES_SHOWN : OPTIONS_SHOWN;
  const all = [...new Set(field.options)].map((option) => ({
    value: option,
    label: withoutMarks(optionLabel(field, option)),
  }));
  const chosen = optionsIn(value).filter((option) => field.options?.includes(option));
  const matches = all.filter(({ label }) => fold(label).includes(fold(search.trim())));
  const shown = new Set([
    ...matches.slice(0, most),
    ...all.filter((option) => chosen.includes(option.value)),
  ]);
  const hidden = matches.filter((option) => !shown.has(option)).length;
  // A tap on an option chooses it, so a link such as "the terms" stands above.
  const links = [...shown].flatMap((option) => linksIn(optionLabel(field, option.value)));
  const canClear = !boxes && !required && chosen.length > 0;

  function toggle(option: string) {
    const others = chosen.filter((other) => other !== option);
    const ticked = others.length === chosen.length ? [...chosen, option] : others;
    onChange(field.multiple ? ticked : (ticked[0] ?? ''));
  }

  return (
    <Choice
      ref={ref}
      label={field.label}
      hint={[field.hint, ...links].filter(Boolean).join('\n\n')}
      optional={!required}
      error={error}
      options={[...shown, ...(canClear ? [{ value: '', label: t('noChoice') }] : [])]}
      value={boxes ? chosen : chosen[0]}
      onChange={boxes ? toggle : onChange}
    >
      {all.length > most && (
        <SearchBox
          label={t('searchOptions', { label: field.label })}
          placeholder={t('search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {(hidden > 0 || matches.length === 0) && (
        <Text variant="small" tone="muted" aria-live="polite">
          {hidden > 0 ? t('moreOptions', { count: hidden }) : t('noOptions')}
        </Text>
      )}
    </Choice>
  );
}
