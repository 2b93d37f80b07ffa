import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { defineText, useFormat } from '@/i18n';
import { readAloud } from '@/services/speech';
import { Button } from './Button';
import { Notice } from './Notice';

const [useText] = defineText(
  'listen',
  {
    listen: 'Listen',
    stop: 'Stop',
    failed: 'This could not be read aloud. Check that the phone has a voice for this language.',
  },
  {
    listen: 'Escuchar',
    stop: 'Detener',
    failed: 'No se pudo leer en voz alta. Revise que el teléfono tenga una voz para este idioma.',
  },
);

interface Props {
  text: string;
  /** The text's language; by default, the app's. */
  locale?: string;
  className?: string;
}

/** Plays and stops a text, and stops when its screen is left. */
export function ListenButton({ text, locale, className }: Props) {
  const t = useText();
  const format = useFormat();
  const voice = locale ?? format.locale;
  const [state, setState] = useState<'quiet' | 'playing' | 'failed'>('quiet');
  const playing = state === 'playing';

  useFocusEffect(
    useCallback(() => {
      if (!playing) return undefined;
      return readAloud(text, voice, (failed) => setState(failed ? 'failed' : 'quiet'));
    }, [playing, text, voice]),
  );

  return (
    <>
      <Button
        small
        variant="soft"
        icon={playing ? 'stop' : 'volume-up'}
        label={t(playing ? 'stop' : 'listen')}
        className={className}
        onPress={() => setState(playing ? 'quiet' : 'playing')}
      />
      {state === 'failed' && <Notice tone="warning" text={t('failed')} />}
    </>
  );
}
