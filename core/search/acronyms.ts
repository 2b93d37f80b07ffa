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

/** A name's initials twice: without its stop words, and with theirs in capitals. */
export function initialsOf(name: string[], stopWords: ReadonlySet<string>): string {
  const marked = name.map((word) => (stopWords.has(word) ? word.toUpperCase() : word));
  return `${initials(name.filter((word) => !stopWords.has(word)))} ${initials(marked)}`;
}

/** The positions of the names in which some words in a row have these three to six initials. */
export function spelledBy(acronym: string, names: string[]): number[] {
  if (!/^[a-z]{3,6}$/.test(acronym)) return [];
  // A stop word may lend a letter to the middle of an acronym, never to an end.
  const pattern = new RegExp(acronym.replace(/\B.\B/g, (it) => `[${it}${it.toUpperCase()}]`));
  const positions: number[] = [];
  names.forEach((name, position) => pattern.test(name) && positions.push(position));
  return positions;
}
