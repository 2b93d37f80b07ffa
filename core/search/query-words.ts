import type { Dictionary } from './dictionary';
import { hasDigit, piecesOf, wordsOf } from './tokens';

/** Room for the longest official name, pasted whole. */
const MOST_CHARACTERS = 400;
const MOST_WORDS = 48;
const LONGEST_WORD = 40;
const LONGEST_CODE_IN_WORDS = 5;

/** People type addresses from letters; what they want follows the site's name. */
const WEB_SITE = /https?:\/\/|\bwww\.|\.?\b(gov|gob|org|com)\.[a-z]{2}\b|\.(gov|org|com)\b/gi;

const inCatalog = (dictionary: Dictionary, word: string) =>
  (dictionary.find(word)?.procedures.length ?? 0) > 0;

/** How many words from the start make one form number or spelled-out acronym: `i 130`, `d n i`. */
function codeLength(dictionary: Dictionary, words: string[]): number {
  for (let length = words.length; length > 1; length--) {
    const parts = words.slice(0, length);
    const code = parts.join('');
    if (parts.every((part) => part.length === 1) && dictionary.find(code)) return length;
    if (!hasDigit(code)) continue;
    if (inCatalog(dictionary, code)) return length;
    // Half typed: `i-13`.
    if (length === 2 && /^\D\d+$/.test(code) && dictionary.startingWith(code).size) return length;
  }
  return 1;
}

/** `log in` must not lose its small word, and become a `log`. */
const isSplitVerb = ({ grammar }: Dictionary, [verb = '', particle = '']: string[]) =>
  grammar.stopWords.has(particle) && grammar.actionWords.has(verb + particle);

/** `birthcertificate` → `birth`, `certificate`; also around a small word: `actadenacimiento`. */
function splitJoined(dictionary: Dictionary, word: string, cuts = 3): string[] | undefined {
  const isWord = (part: string) => (part.length > 2 || part === 'id') && dictionary.has(part);
  for (let at = word.length - 2; at >= 1 && cuts > 0; at--) {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    if (!isWord(head) && !(cuts < 3 && dictionary.grammar.stopWords.has(head))) continue;
    const rest = isWord(tail) ? [tail] : splitJoined(dictionary, tail, cuts - 1);
    if (rest) return [head, ...rest];
  }
  return undefined;
}

function separate(dictionary: Dictionary, word: string): string[] {
  if (dictionary.findFamily(word) || dictionary.grammar.stopWords.has(word)) return [word];
  if (word.length < 3 || dictionary.startingWith(word).size > 0) return [word];
  const pieces = piecesOf(word);
  if (pieces.length > 0) return pieces;
  const parts = splitJoined(dictionary, word);
  if (!parts) return [word];
  // Each missing space is as unlikely as a slip of the finger.
  return dictionary.near(word, parts.length - 1).length === 0 ? parts : [word];
}

export const typedWords = (query: string) =>
  wordsOf(query.slice(0, MOST_CHARACTERS).replace(WEB_SITE, ' '))
    .slice(0, MOST_WORDS)
    .map((word) => word.slice(0, LONGEST_WORD));

/** The words of a query, with form numbers put together and run-on words taken apart. */
export function queryWords(dictionary: Dictionary, query: string): string[] {
  const typed = typedWords(query);
  const words: string[] = [];
  for (let at = 0; at < typed.length;) {
    const ahead = typed.slice(at, at + LONGEST_CODE_IN_WORDS);
    const length = isSplitVerb(dictionary, ahead) ? 2 : codeLength(dictionary, ahead);
    words.push(...separate(dictionary, typed.slice(at, at + length).join('')));
    at += length;
  }
  return words;
}
