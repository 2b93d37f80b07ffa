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

/** The acronyms that people may make of a name: the initials of three to five words in a row. */
export function likelyAcronyms(name: string[], stopWords: ReadonlySet<string>): Set<string> {
  const acronyms = new Set<string>();
  for (const words of [name, name.filter((word) => !stopWords.has(word))]) {
    const letters = initials(words);
    words.forEach((first, start) => {
      if (stopWords.has(first)) return;
      for (let end = start + 3; end <= Math.min(start + 5, words.length); end++) {
        if (!stopWords.has(words[end - 1]!)) acronyms.add(letters.slice(start, end));
      }
    });
  }
  return acronyms;
}
