import { append, type Dictionary, type Family, type Term } from './dictionary';
import { wordsOf } from './tokens';

/** How far a match through each kind of link is trusted, beside 1 for the word itself. */
const TRUST = { agency: 0.95, same: 0.92, broader: 0.68 };

type Phrase = Term[];

export interface Link {
  from: Phrase;
  to: Phrase[];
  trust: number;
}

/** Links what people say to what agencies write. */
export class Thesaurus {
  private readonly links = new Map<Family, Link[]>();

  constructor(private readonly dictionary: Dictionary) {}

  addAgencyGroup(group: readonly string[]) {
    const phrases = this.phrases(group);
    this.link(phrases, phrases, TRUST.agency);
  }

  /** Takes one line of `Grammar.everydayWords`. */
  addEverydayLine(line: string) {
    const [said = '', broader] = line.split('>');
    const phrases = this.phrases(said.split(','));
    if (broader) this.link(phrases, this.phrases(broader.split(',')), TRUST.broader);
    else this.link(phrases, phrases, TRUST.same);
  }

  /** The links whose phrase starts with a word of this family. */
  startingWith(family: Family): Link[] {
    return this.links.get(family) ?? [];
  }

  private phrases(texts: readonly string[]): Phrase[] {
    const { stopWords } = this.dictionary.grammar;
    return texts
      .map((text) => wordsOf(text).filter((word) => !stopWords.has(word)))
      .map((words) => words.map((word) => this.dictionary.add(word)))
      .filter((phrase) => phrase.length > 0);
  }

  private link(said: Phrase[], to: Phrase[], trust: number) {
    for (const from of said) append(this.links, from[0]!.family, { from, to, trust });
  }
}
