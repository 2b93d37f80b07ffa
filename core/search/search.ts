import type { ProcedureContent } from '../catalog';
import { languageOf } from '../language';
import { CatalogIndex } from './catalog-index';
import { english } from './english';
import { highlight, type Segment } from './highlight';
import { matchConcept } from './match';
import { rank } from './rank';
import { readQuery } from './read-query';
import { spanish } from './spanish';

export interface SearchOptions {
  /** The catalog's language, such as `es` or `en-GB`. */
  locale: string;
  /** The agency's own groups of words that mean the same. */
  synonyms?: readonly (readonly string[])[];
  /** Reads only names and keywords, which is several times quicker to build. */
  titlesOnly?: boolean;
}

export interface SearchResult<Item> {
  /** Best first. */
  procedures: Item[];
  /** True when nothing answers the whole query, so that `procedures` are only the closest. */
  partial: boolean;
  highlight(text: string): Segment[];
}

export type Search<Item> = (query: string) => SearchResult<Item>;

const GRAMMARS = { en: english, es: spanish };
const HIGHLIGHTED_TRUST = 0.45;

function searchIn<Item>(index: CatalogIndex, items: readonly Item[]): Search<Item> {
  return (query) => {
    const matches = readQuery(index, query).map((concept) => matchConcept(index, concept));
    const { positions, partial } = rank(index, matches);
    const isMatch = (word: string) => {
      const term = index.grammar.stopWords.has(word) ? undefined : index.dictionary.find(word);
      if (!term) return false;
      return matches.some(({ families }) => (families.get(term.family) ?? 0) >= HIGHLIGHTED_TRUST);
    };
    return {
      procedures: positions.map((position) => items[position]!),
      partial,
      highlight: (text) => highlight(text, isMatch),
    };
  };
}

/** Builds the search one small step at a time, so that a screen can stay responsive meanwhile. */
export function* buildSearch<Item extends ProcedureContent>(
  procedures: readonly Item[],
  { locale, synonyms = [], titlesOnly = false }: SearchOptions,
): Generator<void, Search<Item>> {
  const index = new CatalogIndex(GRAMMARS[languageOf(locale)], titlesOnly);
  for (const line of index.grammar.everydayWords.split('\n')) {
    yield index.thesaurus.addEverydayLine(line);
  }
  const acronyms = new Map<string, string[]>();
  for (const procedure of procedures) {
    for (const group of index.add(procedure)) acronyms.set(group.join(), group);
    yield;
  }
  for (const group of [...synonyms, ...acronyms.values()]) {
    yield index.thesaurus.addAgencyGroup(group);
  }
  return searchIn(index, procedures);
}

export function createSearch<Item extends ProcedureContent>(
  procedures: readonly Item[],
  options: SearchOptions,
): Search<Item> {
  const steps = buildSearch(procedures, options);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
