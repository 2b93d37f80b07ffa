import { chosenOptions, isTickBox, optionLabel } from '@govproc/core/forms';
import { fold } from '@govproc/core/language';
import { linksIn, withoutMarks } from '@govproc/core/markdown';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Choice, SearchBox, Text } from '../ui';
import type { AnswerFieldProps } from './AnswerField';
import { useText } from './text';

/** A longer list gets a search box, and starts with only its first few. */
const SHORT_LIST = { options: 16, boxes: 30 };
const FIRST_OPTIONS = 8;
const MORE_AT_ONCE = 60;

export function ChoiceAnswer({ field, value, required, error, onChange, ref }: AnswerFieldProps) {
  const t = useText();
  const [search, setSearch] = useState('');
  const [more, setMore] = useState(0);
  const boxes = !!field.multiple || isTickBox(field);
  const all = [...new Set(field.options)].map((option) => ({
    value: option,
    label: withoutMarks(optionLabel(field, option)),
  }));
  const isLong = all.length > SHORT_LIST[boxes ? 'boxes' : 'options'];
  const chosen = chosenOptions(field, value);
  const matches = all.filter(({ label }) => fold(label).includes(fold(search.trim())));
  const shown = new Set([
    ...(isLong ? matches.slice(0, FIRST_OPTIONS + more) : all),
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
    <View className="gap-2">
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
        {isLong && (
          <SearchBox
            label={t('searchOptions', { label: field.label })}
            placeholder={t('search')}
            value={search}
            onChangeText={setSearch}
          />
        )}
        {matches.length === 0 && (
          <Text variant="small" tone="muted" aria-live="polite">
            {t('noOptions')}
          </Text>
        )}
      </Choice>
      {hidden > 0 && (
        <Button
          small
          variant="soft"
          icon="expand-more"
          label={t('moreOptions', { count: hidden })}
          onPress={() => setMore(more + MORE_AT_ONCE)}
        />
      )}
    </View>
  );
}
