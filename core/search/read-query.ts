import type { CatalogIndex } from './catalog-index';
import type { Term } from './dictionary';
import { guessWord, isUsed, scaled, SURE } from './guess-word';
import { queryWords } from './query-words';
import { completionsOf, formsOf, isOneSlipApart, type Guess } from './spelling';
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

export const IMPORTANCE = { subject: 1, action: 0.7, light: 0.25, unfinished: 0.15, implied: 0.3 };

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

/**
 * Repairs what only the next word gives away: a slip in a very short word ("bus pas"), or one
 * that makes another real word ("packing permit").
 */
function addSlipsSeenInContext(
  { dictionary, grammar, neighbours }: CatalogIndex,
  concepts: Concept[],
) {
  concepts.forEach(({ word, guesses }, at) => {
    if (hasDigit(word) || grammar.stopWords.has(word) || grammar.lightWords.has(word)) return;
    const own = dictionary.findFamily(word);
    if (own && word.length < 5) return;
    const expected = [concepts[at - 1], concepts[at + 1]].flatMap((other) => {
      const family = other?.guesses.find(isUsed)?.term.family;
      return (family && neighbours.get(family)) ?? [];
    });
    if (own && expected.some((families) => families.has(own))) return;
    const spellings = [word, grammar.singular(word)];
    for (const families of expected) {
      for (const { stem, terms } of families) {
        if (stem[0] !== word[0]) continue;
        const meant = terms.find((term) => spellings.some((it) => isOneSlipApart(it, term.word)));
        if (meant) guesses.push(...scaled(formsOf(dictionary, meant.word), own ? 0.6 : 0.9));
      }
    }
  });
}

function importanceOf({ grammar }: CatalogIndex, word: string, guesses: Guess[]) {
  if (grammar.stopWords.has(word)) return IMPORTANCE.unfinished;
  // Ages, amounts and years describe the asker more often than they name a procedure.
  if (/^(.|\d\d|20\d\d)$/.test(word)) return IMPORTANCE.light;
  // A plural, a slip or a half-typed word counts as the word that it most likely is.
  const best = Math.max(SURE, ...guesses.map(({ trust }) => trust));
  const meant = guesses.find(({ trust }) => trust === best)?.term.word ?? word;
  const isAmong = (words: ReadonlySet<string>) => words.has(word) || words.has(meant);
  if (isAmong(grammar.lightWords)) return IMPORTANCE.light;
  return isAmong(grammar.actionWords) ? IMPORTANCE.action : IMPORTANCE.subject;
}

export function readQuery(index: CatalogIndex, query: string): Concept[] {
  const { dictionary, grammar } = index;
  const words = queryWords(dictionary, query);
  const concepts = words.flatMap((word, at): Concept[] => {
    const isLast = at === words.length - 1;
    const isStopWord = grammar.stopWords.has(word);
    if (isStopWord && !isLast) return [];
    // A stop word at the very end may be the start of the next word: "licencia de con".
    const guesses = isStopWord
      ? completionsOf(dictionary, word, 0.65)
      : guessWord(index, word, isLast);
    return [{ word, importance: importanceOf(index, word, guesses), guesses, readings: [] }];
  });
  addSlipsSeenInContext(index, concepts);
  const { opening, answeredBy } = grammar.question;
  if (words.length > 2 && opening.test(words.join(' '))) {
    const guesses = formsOf(dictionary, answeredBy);
    concepts.push({ word: answeredBy, importance: IMPORTANCE.implied, guesses, readings: [] });
  }
  addJoinedWords(index, words, concepts);
  for (const concept of concepts) concept.readings.push({ parts: [concept.guesses], trust: 1 });
  addSynonyms(index, concepts);
  return concepts;
}
