import { TITLE_STRENGTH, type CatalogIndex } from './catalog-index';
import { emptyFamily, type Term } from './dictionary';
import {
  completionsOf,
  correctionsOf,
  formsOf,
  lookAlikesOf,
  relativesOf,
  type Guess,
} from './spelling';

/** Synonyms are followed only from guesses at least this trusted. */
export const SURE = 0.7;

export const isUsed = ({ term }: Guess) => term.procedures.length > 0;

export const scaled = (guesses: Guess[], factor: number) =>
  guesses.map(({ term, trust }) => ({ term, trust: trust * factor }));

function asInitials(index: CatalogIndex, word: string, trust: number): Guess[] {
  const procedures = index.initials.get(word);
  if (!procedures) return [];
  const family = emptyFamily(word);
  family.procedures = procedures.length;
  return [{ term: { word, family, procedures, strengths: procedures.map(() => 1) }, trust }];
}

type Complete = (trust: number) => Guess[];

function guessKnown(index: CatalogIndex, word: string, own: Term, complete: Complete): Guess[] {
  if (own.strengths.some((strength) => strength >= TITLE_STRENGTH))
    return [...complete(0.45), ...asInitials(index, word, 0.55)];
  if (own.procedures.length === 0) return [...complete(0.45), ...asInitials(index, word, 0.3)];

  // An abbreviation or a slip in some list of documents does not make a word.
  const isStray = own.family.procedures < 3 && own.strengths.every((strength) => strength < 0.2);
  const repairs = isStray ? correctionsOf(index.dictionary, word) : [];
  return [
    ...repairs.filter(({ trust }) => trust > SURE),
    ...complete(isStray ? 0.8 : 0.6),
    ...asInitials(index, word, 0.88),
  ];
}

function guessUnknown(index: CatalogIndex, word: string, complete: Complete): Guess[] {
  const { dictionary, grammar } = index;
  const completions = complete(word.length > 2 ? 0.88 : 0.7);
  if (grammar.lightWords.has(word)) return completions;
  if (completions.some(isUsed)) return [...completions, ...asInitials(index, word, 0.55)];

  const initials = asInitials(index, word, 0.95);
  const repairs = correctionsOf(dictionary, word).flatMap(({ term, trust }) =>
    scaled(formsOf(dictionary, term.word), initials.length > 0 ? trust / 2 : trust),
  );
  const found = [...completions, ...initials, ...repairs];
  return found.some(({ trust }) => trust >= SURE)
    ? found
    : [...found, ...lookAlikesOf(dictionary, word)];
}

/** Every term that one typed word may stand for. The last word may still be half typed. */
export function guessWord(index: CatalogIndex, word: string, isLast: boolean): Guess[] {
  const { dictionary, grammar } = index;
  const forms = formsOf(dictionary, word);
  if (grammar.lightWords.has(word) && !isLast) return forms;

  const own = dictionary.find(word);
  const complete: Complete = (trust) =>
    isLast || word.length > 2 ? completionsOf(dictionary, word, trust) : [];
  return [
    ...forms,
    ...(own ? guessKnown(index, word, own, complete) : guessUnknown(index, word, complete)),
    ...relativesOf(dictionary, word),
  ];
}
