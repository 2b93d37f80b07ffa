import { wordsOf } from './tokens';

const initials = (words: string[]) => words.map((word) => word[0]).join('');

/** The acronyms that a text itself explains: "Person with Disability (PWD)". */
export function definedAcronyms(text: string, stopWords: ReadonlySet<string>): string[][] {
  const groups: string[][] = [];
  for (const match of text.matchAll(/[(\-–]([A-Z]{2,8})s?[)\-–]/g)) {
    const acronym = match[1]!.toLowerCase();
    const before = wordsOf(text.slice(Math.max(0, match.index - 160), match.index));
    const meaning = [before, before.filter((word) => !stopWords.has(word))]
      .map((words) => words.slice(-acronym.length))
      .find((words) => initials(words) === acronym);
    if (meaning) groups.push([acronym, meaning.join(' ')]);
  }
  return groups;
}

/** Two capitalised words in the middle of a sentence, as in "Check your Social Security record". */
const PROPER_PAIR = /(?<=(?:^| )\p{Ll}+ )\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}+(?! \p{Lu})/gu;

/**
 * Every run of initials that may stand for part of a name: three to six words in a row, with or
 * without its stop words. Two letters fit too many names, unless they are those of a proper name.
 */
export function acronymsOf(name: string, stopWords: ReadonlySet<string>): Set<string> {
  const words = wordsOf(name);
  const found = new Set(name.match(PROPER_PAIR)?.map((pair) => initials(wordsOf(pair))));
  for (const run of [words, words.filter((word) => !stopWords.has(word))]) {
    const letters = initials(run);
    // A stop word may lend a letter to the middle of an acronym, never to an end.
    const mayEnd = run.map((word) => !stopWords.has(word));
    for (let first = 0; first < run.length; first++) {
      for (let last = first + 2; last < first + 6 && mayEnd[first]; last++) {
        if (mayEnd[last]) found.add(letters.slice(first, last + 1));
      }
    }
  }
  return found;
}
