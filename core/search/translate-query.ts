import type { Language } from '../language';
import type { CatalogIndex } from './catalog-index';
import { append, Dictionary, type Family, type Term } from './dictionary';
import { GLOSSARY } from './glossary';
import { GRAMMARS } from './grammars';
import { typedWords } from './query-words';
import { correctionsOf } from './spelling';
import { hasDigit, wordsOf } from './tokens';

interface Entry {
  phrase: Term[];
  /** The likeliest first. */
  meanings: string[];
}

/** The glossary in one direction. */
class Phrasebook {
  readonly dictionary: Dictionary;
  private readonly entries = new Map<Family, Entry[]>();

  constructor(from: Language) {
    this.dictionary = new Dictionary(GRAMMARS[from]);
    for (const line of GLOSSARY.trim().split('\n')) {
      const [en = [], es = []] = line.split(' = ').map((side) => side.split(', '));
      const [said, meanings] = from === 'en' ? [en, es] : [es, en];
      for (const text of said) {
        const phrase = this.telling(wordsOf(text)).map((word) => this.dictionary.add(word));
        append(this.entries, phrase[0]!.family, { phrase, meanings });
      }
    }
  }

  telling(words: string[]) {
    return words.filter((word) => !this.dictionary.grammar.stopWords.has(word));
  }

  /** The longest phrase that the words open with. The very word wins over others of its family. */
  opening(families: (Family | undefined)[], first: Term | undefined) {
    const fitting = (this.entries.get(families[0]!) ?? []).filter(({ phrase }) =>
      phrase.every(({ family }, at) => family === families[at]),
    );
    const merit = ({ phrase }: Entry) => phrase.length * 2 + Number(phrase[0] === first);
    const best = fitting.filter((entry) => merit(entry) === Math.max(...fitting.map(merit)));
    return { length: best[0]?.phrase.length ?? 1, meanings: best.flatMap((it) => it.meanings) };
  }
}

const phrasebooks: Partial<Record<Language, Phrasebook>> = {};

/**
 * The query in the catalog's language, word by word; undefined unless it is mostly in the other.
 * Words that the glossary lacks stay, since names and cognates are found as they are.
 */
export function translateQuery(index: CatalogIndex, into: Language, query: string) {
  const { dictionary, grammar } = index;
  const isOwn = (word: string) => grammar.stopWords.has(word) || dictionary.find(word);
  const typed = typedWords(query);
  if (typed.every((word) => isOwn(word) || hasDigit(word))) return undefined;

  const from = into === 'en' ? 'es' : 'en';
  const book = (phrasebooks[from] ??= new Phrasebook(from));
  const words = book.telling(typed);
  const known = words.map((word) => book.dictionary.findFamily(word));
  // Among several words, one must be spelt rightly: any slip resembles some foreign word.
  if (words.length > 1 && known.every((family, at) => !family || isOwn(words[at]!)))
    return undefined;
  const repaired = (word: string) =>
    correctionsOf(book.dictionary, word).find(({ trust }) => trust > 0.8)?.term.family;
  const families = words.map((word, at) => known[at] ?? (isOwn(word) ? undefined : repaired(word)));
  const isUsed = (text: string) =>
    wordsOf(text).every(
      (word) => grammar.stopWords.has(word) || dictionary.findFamily(word)?.procedures,
    );

  const parts: string[] = [];
  let [foreign, own] = [0, 0];
  for (let at = 0; at < words.length;) {
    const word = words[at]!;
    const { length, meanings } = book.opening(families.slice(at), book.dictionary.find(word));
    if (meanings.length === 0) own += isOwn(word) ? 1 : 0;
    else if (!isOwn(word) || length > 1) foreign += length;
    const isFiller = book.dictionary.grammar.lightWords.has(word) && meanings.length === 0;
    if (!isFiller) parts.push(meanings.find(isUsed) ?? meanings[0] ?? word);
    at += length;
  }
  // "Birth certificate" is "certificado de nacimiento": the two languages order nouns oppositely.
  return foreign > own ? parts.reverse().join(' ') : undefined;
}
