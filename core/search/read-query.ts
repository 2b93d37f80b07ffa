import type { CatalogIndex } from './catalog-index';
import type { Family, Term } from './dictionary';
import { queryWords } from './query-words';
import { completionsOf, correctionsOf, formsOf, relativesOf, type Guess } from './spelling';
import type { Link } from './thesaurus';
import { hasDigit } from './tokens';

/** One way to satisfy a word of the query: a procedure must use some form of every part. */
export interface Reading {
  parts: Guess[][];
  trust: number;
}

/** A word of the query, and everything that it may mean. */
export interface Concept {
  word: string;
  /** How much this kind of word matters, from 0 to 1. */
  importance: number;
  guesses: Guess[];
  readings: Reading[];
}

const IMPORTANCE = { subject: 1, action: 0.7, light: 0.25, unfinished: 0.15 };
const SURE = 0.7;

export const isUsed = ({ term }: Guess) => term.procedures.length > 0;

function acronymOf(index: CatalogIndex, word: string): Guess[] {
  const procedures = index.acronyms.get(word);
  if (!procedures) return [];
  const family: Family = { stem: word, terms: [], procedures: procedures.length, lastProcedure: 0 };
  const term: Term = { word, family, procedures, strengths: procedures.map(() => 1) };
  return [{ term, trust: 0.9 }];
}

function guess(index: CatalogIndex, word: string, isLast: boolean): Guess[] {
  const { dictionary, grammar } = index;
  const forms = formsOf(dictionary, word);
  if (grammar.lightWords.has(word) && !isLast) return forms;

  const own = dictionary.find(word);
  const mayGoOn = word.length >= (isLast ? 1 : 3);
  const complete = (trust: number) => (mayGoOn ? completionsOf(dictionary, word, trust) : []);
  if (own) {
    const relatives = relativesOf(dictionary, word);
    // An abbreviation or a slip in some list of documents does not make a word.
    const isStray =
      own.procedures.length > 0 && own.family.procedures < 3 && Math.max(...own.strengths) < 0.2;
    const repairs = isStray
      ? correctionsOf(dictionary, word).filter(({ trust }) => trust > SURE)
      : [];
    return [...forms, ...relatives, ...repairs, ...complete(isStray ? 0.8 : isLast ? 0.5 : 0.4)];
  }
  const completions = complete(word.length > 2 ? 0.88 : 0.7);
  const isExplained = completions.some(isUsed) || grammar.lightWords.has(word);
  const corrections = isExplained ? [] : correctionsOf(dictionary, word);
  return [
    ...forms,
    ...completions,
    ...relativesOf(dictionary, word),
    ...corrections.flatMap(({ term, trust }) => scaled(formsOf(dictionary, term.word), trust)),
    ...(completions.some(isUsed) ? scaled(acronymOf(index, word), 0.6) : acronymOf(index, word)),
  ];
}

const scaled = (guesses: Guess[], factor: number) =>
  guesses.map(({ term, trust }) => ({ term, trust: trust * factor }));

/** How surely the concept stands for this term, or 0. */
function trustIn(concept: Concept | undefined, wanted: Term): number {
  let best = 0;
  for (const { term, trust } of concept?.guesses ?? []) {
    if (term === wanted && trust > best) best = trust;
  }
  return best;
}

function linksFrom(index: CatalogIndex, { guesses }: Concept): Link[] {
  const families = new Set(guesses.filter(({ trust }) => trust >= SURE).map((g) => g.term.family));
  const links = [...families].flatMap((family) => index.thesaurus.startingWith(family));
  // A word with an entry of its own does not borrow those of its look-alikes.
  const own = guesses.find(({ trust }) => trust === 1)?.term;
  const hasOwn = links.some(({ from }) => from.length === 1 && from[0] === own);
  return hasOwn ? links.filter(({ from }) => from.length > 1 || from[0] === own) : links;
}

function addSynonyms(index: CatalogIndex, concepts: Concept[]) {
  concepts.forEach((concept, at) => {
    if (concept.word.length < 4 && !index.dictionary.find(concept.word)) return;
    for (const { from, to, trust } of linksFrom(index, concept)) {
      const typed = Math.min(...from.map((term, next) => trustIn(concepts[at + next], term)));
      if (typed < SURE) continue;
      for (const phrase of to) {
        if (phrase === from || phrase.some(({ family }) => family.procedures === 0)) continue;
        const parts = phrase.map(({ word }) => formsOf(index.dictionary, word));
        for (const covered of concepts.slice(at, at + from.length)) {
          covered.readings.push({ parts, trust: trust * typed });
        }
      }
    }
  });
}

/** `child care` also finds `childcare`. */
function addJoinedWords({ dictionary }: CatalogIndex, words: string[], concepts: Concept[]) {
  for (let at = 1; at < words.length; at++) {
    const pair = [words[at - 1]!, words[at]!];
    const joined = pair.join('');
    if (joined.length < 5 || !dictionary.find(joined)) continue;
    for (const concept of concepts) {
      if (pair.includes(concept.word)) concept.guesses.push(...formsOf(dictionary, joined));
    }
  }
}

function importanceOf({ grammar }: CatalogIndex, word: string) {
  if (grammar.stopWords.has(word)) return IMPORTANCE.unfinished;
  // Ages, amounts and years describe the asker more often than they name a procedure.
  const isQuantity = hasDigit(word) && /^(\d\d?|20\d\d)$/.test(word);
  if (grammar.lightWords.has(word) || isQuantity || word.length === 1) return IMPORTANCE.light;
  return grammar.actionWords.has(word) ? IMPORTANCE.action : IMPORTANCE.subject;
}

export function readQuery(index: CatalogIndex, query: string): Concept[] {
  const { dictionary, grammar } = index;
  const words = queryWords(dictionary, query);
  const concepts = words.flatMap((word, at): Concept[] => {
    const isLast = at === words.length - 1;
    const isStopWord = grammar.stopWords.has(word);
    if (isStopWord && !isLast) return [];
    // A stop word at the very end may be the start of the next word: "licencia de con".
    const guesses = isStopWord ? completionsOf(dictionary, word, 0.65) : guess(index, word, isLast);
    return [{ word, importance: importanceOf(index, word), guesses, readings: [] }];
  });
  addJoinedWords(index, words, concepts);
  for (const concept of concepts) concept.readings.push({ parts: [concept.guesses], trust: 1 });
  addSynonyms(index, concepts);
  return concepts;
}
