import { translate, type ProcedureContent } from '../catalog';
import { languageOf, LANGUAGES, type Language } from '../language';
import { CatalogIndex } from './catalog-index';
import { GRAMMARS } from './grammars';
import { highlight, type Segment } from './highlight';
import { matchConcept } from './match';
import { rank } from './rank';
import { readQuery } from './read-query';
import { translateQuery } from './translate-query';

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

const HIGHLIGHTED_TRUST = 0.45;

/** Some procedures as one language words them. */
interface Edition<Item> {
  language: Language;
  index: CatalogIndex;
  items: readonly Item[];
}

function lookUp<Item>({ index, items }: Edition<Item>, query: string) {
  const matches = readQuery(index, query).map((concept) => matchConcept(index, concept));
  const isMatch = (word: string) => {
    const term = index.grammar.stopWords.has(word) ? undefined : index.dictionary.find(word);
    if (!term) return false;
    return matches.some(({ families }) => (families.get(term.family) ?? 0) >= HIGHLIGHTED_TRUST);
  };
  return { items, isMatch, ...rank(index, matches) };
}

function merged<Item>(lookups: ReturnType<typeof lookUp<Item>>[]): Item[] {
  const all = lookups.flatMap(({ items, positions, scores }) =>
    positions.map((position) => ({ item: items[position]!, score: scores[position]! })),
  );
  return [...new Set(all.sort((a, b) => b.score - a.score).map(({ item }) => item))];
}

function search<Item>(editions: Edition<Item>[], query: string): SearchResult<Item> {
  const [published] = editions;
  const lookups = editions.map((edition) => lookUp(edition, query));
  // The query may be in the other language, about a procedure that has no translation.
  const translated =
    lookups[0]!.partial && translateQuery(published!.index, published!.language, query);
  if (translated) lookups.push(lookUp(published!, translated));

  const whole = lookups.filter(({ partial }) => !partial);
  const used = whole.length > 0 ? whole : lookups;
  const [only] = used.length === 1 ? used : [];
  return {
    procedures: only ? only.positions.map((position) => only.items[position]!) : merged(used),
    partial: whole.length === 0,
    highlight: (text) => highlight(text, (word) => used.some(({ isMatch }) => isMatch(word))),
  };
}

function* buildIndex(
  procedures: readonly ProcedureContent[],
  language: Language,
  { synonyms = [], titlesOnly = false }: SearchOptions,
) {
  const index = new CatalogIndex(GRAMMARS[language], titlesOnly);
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
  return index;
}

/** Builds the search one small step at a time, so that a screen can stay responsive meanwhile. */
export function* buildSearch<Item extends ProcedureContent>(
  procedures: readonly Item[],
  options: SearchOptions,
): Generator<void, Search<Item>> {
  const own = languageOf(options.locale);
  const index = yield* buildIndex(procedures, own, options);
  const editions: Edition<Item>[] = [{ language: own, index, items: procedures }];
  for (const language of LANGUAGES) {
    const items = procedures.filter(({ translations }) => translations?.[language]);
    if (items.length === 0) continue;
    const texts = items.map((procedure) => translate(procedure, language));
    editions.push({ language, index: yield* buildIndex(texts, language, options), items });
  }
  return (query) => search(editions, query);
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
