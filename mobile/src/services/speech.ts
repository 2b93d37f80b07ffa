import { languageOf } from '@govproc/core/language';
import { splitForSpeech, spokenText } from '@govproc/core/speech';
import { speak, stop } from 'expo-speech';

/** Android refuses about 4,000 characters, and some browser voices fall silent far sooner. */
const LONGEST_PIECE = 200;
/** If Android's engine fails to start, the library queues the text and reports nothing. */
const START_WITHIN_MS = 10_000;

let stopCurrent: (() => void) | undefined;

/**
 * Reads text or Markdown of any length aloud, in place of whatever was being read. Returns the
 * function that stops it. `onEnd` is called once, however it ends.
 */
export function readAloud(text: string, locale: string, onEnd: (failed: boolean) => void) {
  stopCurrent?.();
  const pieces = splitForSpeech(spokenText(text, languageOf(locale)), LONGEST_PIECE);
  let ended = false;
  const silence = setTimeout(() => cutShort(true), START_WITHIN_MS);

  function end(failed: boolean) {
    if (ended) return;
    ended = true;
    clearTimeout(silence);
    onEnd(failed);
  }

  function cutShort(failed: boolean) {
    if (ended) return;
    end(failed);
    void stop();
  }

  function sayNext() {
    const piece = pieces.shift();
    if (ended || piece === undefined) return end(false);
    speak(piece, {
      language: locale,
      // In the app’s own audio session, an iPhone set to silent would say nothing.
      useApplicationAudioSession: false,
      onStart: () => clearTimeout(silence),
      onDone: sayNext,
      onStopped: () => end(false),
      onError: () => end(true),
    });
  }

  sayNext();
  stopCurrent = () => cutShort(false);
  return stopCurrent;
}
