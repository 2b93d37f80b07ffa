import SearchableMap from 'minisearch/SearchableMap';
import type { Grammar } from './grammar';
import { hasDigit } from './tokens';

/** The terms that share a stem. */
export interface Family {
  stem: string;
  terms: Term[];
  /** How many procedures use any of them. */
  procedures: number;
  lastProcedure: number;
  /** 0 until `CatalogIndex.weightOf` has worked it out. */
  weight: number;
}

export const emptyFamily = (stem: string): Family => ({
  stem,
  terms: [],
  procedures: 0,
  lastProcedure: -1,
  weight: 0,
});

/** A word, singular or plural, with the procedures that use it and how prominently (0 to 1). */
export interface Term {
  word: string;
  family: Family;
  procedures: number[];
  strengths: number[];
}

/** The inverted index: every word of the catalog and of the everyday lists, in a radix tree. */
export class Dictionary {
  private readonly tree = new SearchableMap<Term>();
  // Most lookups are exact, and a hash map answers those several times faster than the tree.
  private readonly words = new Map<string, Term>();
  private readonly terms = new Map<string, Term>();
  private readonly families = new Map<string, Family>();
  private readonly sounds = new Map<string, Term[]>();

  constructor(readonly grammar: Grammar) {}

  add(word: string): Term {
    const known = this.words.get(word);
    if (known) return known;
    const term = this.find(word) ?? this.createTerm(word);
    this.words.set(word, term);
    this.tree.set(word, term);
    if (!hasDigit(word)) append(this.sounds, this.grammar.sound(word), term);
    return term;
  }

  private createTerm(word: string): Term {
    const stem = this.stem(word);
    const family = this.families.get(stem) ?? emptyFamily(stem);
    const term: Term = { word, family, procedures: [], strengths: [] };
    family.terms.push(term);
    this.families.set(stem, family);
    this.terms.set(this.singular(word), term);
    return term;
  }

  private singular(word: string) {
    return hasDigit(word) ? word : this.grammar.singular(word);
  }

  stem(word: string) {
    return hasDigit(word) ? word : this.grammar.stem(word);
  }

  has(word: string): boolean {
    return this.words.has(word);
  }

  find(word: string): Term | undefined {
    return this.words.get(word) ?? this.terms.get(this.singular(word));
  }

  findFamily(word: string): Family | undefined {
    return this.find(word)?.family ?? this.families.get(this.stem(word));
  }

  startingWith(prefix: string): Set<Term> {
    return new Set(this.tree.atPrefix(prefix).values());
  }

  soundingLike(word: string): Term[] {
    return this.sounds.get(this.grammar.sound(word)) ?? [];
  }

  /** The spellings at most `edits` insertions, deletions or changes away, past the `kept` letters. */
  near(word: string, edits: number, kept = 0): { spelling: string; term: Term }[] {
    const start = word.slice(0, kept);
    const found = this.tree.atPrefix(start).fuzzyGet(word.slice(kept), edits);
    return Array.from(found, ([rest, [term]]) => ({ spelling: start + rest, term }));
  }
}

export function append<Key, Value>(map: Map<Key, Value[]>, key: Key, value: Value) {
  const list = map.get(key);
  if (list) list.push(value);
  else map.set(key, [value]);
}
