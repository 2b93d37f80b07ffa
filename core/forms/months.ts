import { fold } from '../language';

/** Each month's English and Spanish names, in lower case. */
export const MONTH_NAMES = [
  ['january', 'enero'],
  ['february', 'febrero'],
  ['march', 'marzo'],
  ['april', 'abril'],
  ['may', 'mayo'],
  ['june', 'junio'],
  ['july', 'julio'],
  ['august', 'agosto'],
  ['september', 'septiembre', 'setiembre'],
  ['october', 'octubre'],
  ['november', 'noviembre'],
  ['december', 'diciembre'],
];

/** The source of a regular expression that finds a month's name or usual abbreviation. */
export const MONTH_PATTERN = [
  ...new Set([
    ...MONTH_NAMES.flat(),
    'sept',
    ...MONTH_NAMES.flat().map((name) => name.slice(0, 3)),
  ]),
].join('|');

/** 1 to 12 for an English or Spanish month's name or abbreviation, otherwise null. */
export function monthNumber(word: string): number | null {
  const start = fold(word);
  const index = MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(start)));
  return start.length >= 3 && index >= 0 ? index + 1 : null;
}
