import type { Word } from './word';

/** Whether a page's text is noise, as when its fonts do not say which letters they draw. */
export function isGarbled(words: Word[]): boolean {
  // One font of several may hide its letters: then its spaces and signs are no characters at all.
  if (words.some(({ text }) => text.split('\ufffd').length > 3 && /\w{4}/.test(text))) return true;
  const text = words.map((word) => word.text).join(' ');
  const count = (pattern: RegExp) => text.length - text.replace(pattern, '').length;
  const letters = count(/[a-záéíóúñ]+/gi);
  const strange = count(/[^ -~\u00a0-\u00ff\u0370-\u03ff\u2000-\u2bff]+|[!"$&@\\^`{}~]+/g);
  return strange > 0.25 * letters || count(/[aeiouáéíóú]+/gi) < 0.2 * letters;
}
