import type { ProcedureContent } from '../catalog';
import { acronymsOf, definedAcronyms } from './acronyms';
import { append, Dictionary, type Family, type Term } from './dictionary';
import type { Grammar } from './grammar';
import { Thesaurus } from './thesaurus';
import { codesOf, hasDigit, piecesOf, wordsOf } from './tokens';

/** A term at least this strong in a procedure is part of its name or keywords. */
export const TITLE_STRENGTH = 0.75;

/** The subject of a long text is settled well before this many characters. */
const INDEXED_CHARACTERS = 30_000;
const LONGEST_WORD = 40;
/** What saying a word again adds, as a share of saying it once. */
const REPEATED = 0.2;

interface Field {
  text: (procedure: ProcedureContent) => (string | undefined)[];
  strength: number;
  /** Past this many words, each one says less about the procedure. */
  usualWords?: number;
}

const FIELDS: Field[] = [
  { text: ({ name }) => [name], strength: 1 },
  { text: ({ keywords }) => keywords, strength: 0.8 },
  // Agencies often use the form number as the id; a bare row number means nothing to a citizen.
  {
    text: ({ id }) => (/^[a-z]{1,6}[-_ ]?\d{1,5}[a-z]{0,3}$/i.test(id) ? [id] : []),
    strength: 0.8,
  },
  { text: ({ description }) => [description], strength: 0.42, usualWords: 20 },
  { text: ({ category, department }) => [category, department], strength: 0.4 },
  { text: ({ outcome }) => [outcome], strength: 0.3, usualWords: 10 },
  {
    text: ({ eligibility, requiredDocs, requirements }) => [
      eligibility,
      ...requiredDocs.map(({ label }) => label),
      ...requirements,
    ],
    strength: 0.14,
    usualWords: 30,
  },
];

/** A short name is the general case, and agencies give other names to what is asked for most. */
const prominenceOf = (titles: Family[][]) =>
  (1 + 0.4 / (2 + titles[0]!.length)) * (1.4 - 0.4 / Math.sqrt(titles.length));

/** Everything that a query is looked up in. Procedures are known by their position. */
export class CatalogIndex {
  readonly dictionary: Dictionary;
  readonly thesaurus: Thesaurus;
  /** For each procedure, its name and then each keyword, as word families in order. */
  readonly titles: Family[][][] = [];
  /** For each procedure, a little above 1. It settles the order of near equals. */
  readonly prominence: number[] = [];
  /** The word families that stand next to each other in some title. */
  readonly neighbours = new Map<Family, Set<Family>>();
  /** The procedures whose names have these initials. */
  readonly initials = new Map<string, number[]>();
  private readonly fields: Field[];

  constructor(
    readonly grammar: Grammar,
    titlesOnly: boolean,
  ) {
    this.fields = FIELDS.filter(({ strength }) => !titlesOnly || strength >= TITLE_STRENGTH);
    this.dictionary = new Dictionary(grammar);
    this.thesaurus = new Thesaurus(this.dictionary);
  }

  get size() {
    return this.titles.length;
  }

  /** How much it says to match something that this many procedures use (inverse frequency). */
  rarity(procedures: number) {
    return Math.log(1.5 + (this.size + 1) / (Math.max(procedures, 1) + 1));
  }

  /** How much a word says about a title. It is kept, so it may be asked only of a whole index. */
  weightOf(family: Family) {
    return (family.weight ||=
      this.rarity(family.procedures) *
      (this.grammar.lightWords.has(family.terms[0]!.word) ? 0.3 : 1));
  }

  /** Returns the acronyms that the procedure explains, as groups of synonyms. */
  add(procedure: ProcedureContent) {
    const position = this.size;
    const { name, keywords, description } = procedure;
    const { stopWords } = this.grammar;

    this.strengthsOf(procedure).forEach((strength, term) => {
      term.procedures.push(position);
      term.strengths.push(strength);
      if (term.family.lastProcedure !== position) term.family.procedures++;
      term.family.lastProcedure = position;
    });
    const titles = [name, ...keywords].map((title) => this.addTitle(title));
    this.titles.push(titles);
    this.prominence.push(prominenceOf(titles));
    for (const acronym of acronymsOf(name, stopWords)) append(this.initials, acronym, position);
    return definedAcronyms(`${name}. ${description.slice(0, INDEXED_CHARACTERS)}`, stopWords);
  }

  private addTitle(title: string) {
    const families = wordsOf(title)
      .filter((word) => this.isIndexed(word))
      .map((word) => this.dictionary.add(word).family);
    families.forEach((family, at) => {
      const beside = this.neighbours.get(family) ?? new Set();
      for (const other of [families[at - 1], families[at + 1]]) if (other) beside.add(other);
      this.neighbours.set(family, beside);
    });
    return families;
  }

  private isIndexed(word: string) {
    return word.length <= LONGEST_WORD && !this.grammar.stopWords.has(word);
  }

  private strengthsOf(procedure: ProcedureContent) {
    const strengths = new Map<Term, number>();
    for (const { text, strength, usualWords } of this.fields) {
      const terms = this.termsOf(text(procedure).join('\n').slice(0, INDEXED_CHARACTERS));
      const dilution = usualWords ? Math.max(1, terms.size / usualWords) ** 0.35 : 1;
      const here = strength / dilution;
      terms.forEach((mentions, term) => {
        // Fields come strongest first; each further mention adds less than the one before.
        const earlier = strengths.get(term);
        const repeated = here * REPEATED * (1 - 1 / mentions);
        strengths.set(term, (earlier ? earlier + here * REPEATED : here) + repeated);
      });
    }
    return strengths;
  }

  /** With how many times the text uses each. */
  private termsOf(text: string) {
    const terms = new Map<Term, number>();
    const add = (word: string) => {
      if (!this.isIndexed(word)) return;
      const term = this.dictionary.add(word);
      terms.set(term, (terms.get(term) ?? 0) + 1);
    };
    let previous = '';
    for (const word of wordsOf(text)) {
      add(word);
      if (hasDigit(word)) {
        for (const piece of piecesOf(word)) if (piece.length > 1) add(piece);
        if (this.isIndexed(previous) && /^\D{1,4}$/.test(previous)) add(previous + word);
      }
      previous = word;
    }
    codesOf(text).forEach(add);
    return terms;
  }
}
