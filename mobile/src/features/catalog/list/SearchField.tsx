import { startTransition, useImperativeHandle, useState, type Ref } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { SearchBox } from '@/components/ui';
import { useText } from '../text';
import { useRoomy } from './use-roomy';

const TYPING_PAUSE_MS = 120;

export interface SearchFieldHandle {
  clear: () => void;
}

interface Props {
  onQuery: (query: string) => void;
  ref: Ref<SearchFieldHandle>;
}

/** Holds the typed text itself, so that a key redraws only this box, and never waits for results. */
export function SearchField({ onQuery, ref }: Props) {
  const t = useText();
  const roomy = useRoomy();
  const [typed, setTyped] = useState('');
  const report = useDebouncedCallback(
    (text: string) => startTransition(() => onQuery(text.trim())),
    TYPING_PAUSE_MS,
  );

  function change(text: string) {
    setTyped(text);
    report(text);
  }
  useImperativeHandle(ref, () => ({ clear: () => change('') }));

  return (
    <SearchBox
      label={t('searchLabel')}
      placeholder={t(roomy ? 'searchPrompt' : 'search')}
      value={typed}
      onChangeText={change}
    />
  );
}
