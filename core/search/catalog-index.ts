import type { ProcedureContent } from '../catalog';
import { definedAcronyms, initialsOf } from './acronyms';
import { Dictionary, type Family, type Term } from './dictionary';
import type { Grammar } from './grammar';
import { Thesaurus } from './thesaurus';
import { codesOf, hasDigit, piecesOf, wordsOf } from './tokens';

/** A term at least this strong in a procedure is part of its name or keywords. */
export const TITLE_STRENGTH = 0.75;

/** The subject of a long text is settled well before this many characters. */
const INDEXED_CHARACTERS = 30_000;
const LONGEST_WORD = 40;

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
  { text: ({ category, department }) => [category, department], strength: 0.3 },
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

/** Everything that a query is looked up in. Procedures are known by their position. */
export class CatalogIndex {
  readonly dictionary: Dictionary;
  readonly thesaurus: Thesaurus;
  /** For each procedure, its name and then each keyword, as word families in order. */
  readonly titles: Family[][][] = [];
  /** The word families that stand next to each other in some title. */
  readonly neighbours = new Map<Family, Set<Family>>();
  readonly initials: string[] = [];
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
    this.titles.push([name, ...keywords].map((title) => this.addTitle(title)));
    this.initials.push(initialsOf(wordsOf(name), stopWords));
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
    for (const { text, strength, usualWords } of FIELDS) {
      const terms = this.termsOf(text(procedure).join('\n').slice(0, INDEXED_CHARACTERS));
      const dilution = usualWords ? Math.max(1, terms.size / usualWords) ** 0.35 : 1;
      const here = strength / dilution;
      for (const term of terms) {
        // Fields come strongest first; a further mention adds only a little.
        const earlier = strengths.get(term);
        strengths.set(term, earlier ? earlier + here * 0.1 : here);
      }
    }
    return strengths;
  }

  private termsOf(text: string) {
    const terms = new Set<Term>();
    const add = (word: string) => {
      if (this.isIndexed(word)) terms.add(this.dictionary.add(word));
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
