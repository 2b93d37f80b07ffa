import SearchableMap from 'minisearch/SearchableMap';
import type { Dictionary, Term } from './dictionary';
import { hasDigit } from './tokens';

/** A term that a typed word may stand for, and how sure that is (0 to 1). */
export interface Guess {
  term: Term;
  trust: number;
}

const MOST_COMPLETIONS = 24;
const TWO_SLIPS_FROM = 9;
const THREE_SLIPS_FROM = 10;
const byUse = (a: Term, b: Term) => b.procedures.length - a.procedures.length;
const guesses = (terms: Term[], trust: number) => terms.map((term) => ({ term, trust }));

/** The word itself and its other forms. */
export function formsOf(dictionary: Dictionary, word: string): Guess[] {
  const own = dictionary.find(word);
  const family = dictionary.findFamily(word);
  if (!family) return [];
  // Short stems join words that have nothing in common: casa, caso and casar.
  const kin = family.stem.length > 3 ? 0.88 : 0.7;
  return family.terms.map((term) => ({ term, trust: term === own ? 1 : kin }));
}

/** Words of the same root that the stemmer keeps apart: register and registration. */
export function relativesOf(dictionary: Dictionary, word: string): Guess[] {
  const stem = dictionary.find(word)?.family.stem ?? dictionary.stem(word);
  if (stem.length < 5 || hasDigit(word)) return [];
  const root = stem.slice(0, Math.max(5, stem.length - 3));
  const relatives = [...dictionary.startingWith(root)].filter(({ family: { stem: other } }) =>
    other.length > stem.length
      ? other.startsWith(stem) && other.length - stem.length <= 3
      : other !== stem && stem.startsWith(other) && other.length >= root.length,
  );
  return guesses(relatives, 0.55);
}

/** The most used words that begin this way. */
export function completionsOf(dictionary: Dictionary, start: string, trust: number): Guess[] {
  return guesses([...dictionary.startingWith(start)].sort(byUse).slice(0, MOST_COMPLETIONS), trust);
}

export function withNeighboursSwapped(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  );
}

/** What a word that nobody uses may be a slip for. Numbers are never corrected: 131 is not 130. */
export function correctionsOf(dictionary: Dictionary, word: string): Guess[] {
  if (word.length < 3 || hasDigit(word)) return [];
  const swaps = withNeighboursSwapped(word);
  const swapped = swaps.flatMap((swap) => dictionary.find(swap) ?? []);
  if (word.length === 3) return guesses(swapped, 0.5);

  const found = guesses([...swapped, ...dictionary.soundingLike(word)], 0.9);
  for (const { spelling, term } of dictionary.near(word, 1)) {
    // A short word with one letter changed, or any with another first letter, is usually another word.
    const doubtful = spelling[0] !== word[0] || (word.length < 6 && spelling.length <= word.length);
    found.push({ term, trust: doubtful ? 0.5 : 0.85 });
  }
  if (word.length < 6 || found.some(({ trust }) => trust > 0.5)) return found;

  const close = dictionary.near(word, 2, 1);
  const long = close.length === 0 && word.length >= THREE_SLIPS_FROM;
  for (const { term } of long ? dictionary.near(word, 3, 2) : close) {
    found.push({ term, trust: word.length > 7 ? 0.72 : 0.5 });
  }
  const swappedSounds = swaps.flatMap((swap) => dictionary.soundingLike(swap));
  return [...found, ...guesses(swappedSounds, 0.6)];
}

/** True when one added, dropped or changed letter, after the first, turns one word into the other. */
export function isOneSlipApart(a: string, b: string): boolean {
  if (a === b || a[0] !== b[0] || Math.abs(a.length - b.length) > 1) return false;
  let at = 1;
  while (a[at] === b[at]) at++;
  return a.slice(a.length < b.length ? at : at + 1) === b.slice(b.length < a.length ? at : at + 1);
}

/** The same word but for one slip or swap after the first letter, or for two slips in a long one. */
export function isMisspelling(typed: string, word: string): boolean {
  if (typed[0] !== word[0] || Math.abs(typed.length - word.length) > 2) return false;
  const slips = word.length >= TWO_SLIPS_FROM ? 2 : 1;
  return (
    withNeighboursSwapped(typed).includes(word) ||
    SearchableMap.from([[word, true]]).fuzzyGet(typed, slips).size > 0
  );
}

/** A last resort: an abbreviation without vowels (`bldg`), or a long word with another ending. */
export function lookAlikesOf(dictionary: Dictionary, word: string): Guess[] {
  if (/^[a-z][b-df-hj-np-tv-z]{2,5}$/.test(word)) {
    const skeleton = new RegExp(`^${[...word].join('.*')}$`);
    const terms = [...dictionary.startingWith(word[0]!)].filter((term) => skeleton.test(term.word));
    return guesses(terms, word.length > 3 ? 0.7 : 0.35);
  }
  const root = word.slice(0, Math.max(6, Math.ceil(word.length * 0.6)));
  return word.length > 6 && !hasDigit(word) ? completionsOf(dictionary, root, 0.5) : [];
}
