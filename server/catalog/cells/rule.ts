import { RULE_WORDS } from '@govproc/core/catalog';
import { readDate, readNumber, type Bound, type FieldDef, type Rule } from '@govproc/core/forms';
import { fold, LANGUAGES } from '@govproc/core/language';
import { remembered } from '@govproc/core/remembered';
import { quote } from '../files/problem';

type Verb = Exclude<
  keyof typeof RULE_WORDS.en,
  'and' | 'or' | 'nor' | 'today' | 'thisYear' | 'units'
>;
export type Question = Pick<FieldDef, 'key' | 'label' | 'type' | 'options' | 'format'>;

/** Case, accents, quotation marks and a question's own marks do not matter. */
const loosely = remembered(10_000, (text: string) =>
  fold(text)
    .replace(/[“”«»"¿?:]/g, ' ')
    .replace(/’/g, "'")
    .replace(/[()]|,(?= )/g, ' $& ')
    .replace(/\s+/g, ' ')
    .trim(),
);

/** Other ways to say it than an export's, each a verb and whether it is denied. */
const ALSO: [Verb, boolean, string][] = [
  ['is', false, '=|are|is one of|son'],
  ['is', true, "!=|<>|≠|isn't|are not"],
  ['above', false, '>|is over|is more than|is greater than|es mas de|es mayor de|es mayor a'],
  ['below', false, '<|is under|is less than|es menos de|es menor de|es menor a'],
  ['ticked', false, 'is checked|esta marcada'],
  ['answered', true, 'is empty|is not answered'],
];
const VERBS = [
  ...LANGUAGES.flatMap((language) =>
    Object.entries(RULE_WORDS[language]).flatMap(([verb, pair]) =>
      Array.isArray(pair) ? pair.map((said, at) => [verb as Verb, at === 1, said] as const) : [],
    ),
  ),
  ...ALSO.flatMap(([verb, denied, all]) => all.split('|').map((it) => [verb, denied, it] as const)),
]
  .map(([verb, denied, said]) => {
    const phrase = loosely(said).replace('#', String.raw`(\d{1,4}) (d|m|y|a)\w+`);
    return { verb, denied, length: said.length, pattern: new RegExp(`^${phrase}(?: |$)`) };
  })
  .sort((a, b) => b.length - a.length);

const AT_LEAST = /^(?:>=|≥|is at least|es al menos|es como minimo) /;
const AT_MOST = /^(?:<=|≤|is at most|es como maximo) /;
const BETWEEN = /^(?:is between|esta entre) /;
const IS_NUMBER = /^(?:is|es|=) (?=\p{Sc}?-?\d)/u;
const OR_MORE = /^(?:or (?:more|over|older|above)|o mas) /;
const OR_LESS = /^(?:or (?:less|fewer|under|younger|below)|o menos) /;
const AND = /^(?:and|y|e) /;
const OR = /^(?:, )?(?:or|o|u|ni) |^, /;
const MAX_DEPTH = 8;

/** Reads a clause from the left. Labels and options are known, so they may hold any words. */
class RuleReader {
  private rest: string;

  constructor(
    text: string,
    private readonly questions: Question[],
    private readonly locale: string,
  ) {
    this.rest = `${loosely(text)} `;
  }

  whole(): Rule {
    const rule = this.either(0);
    return this.rest ? this.fail('"and" or "or"') : rule;
  }

  private fail(expected: string): never {
    const found = this.rest ? `at ${quote(this.rest.trim())}` : 'at its end';
    throw new Error(`The condition needs ${expected} ${found}`);
  }

  private take(pattern: RegExp) {
    const match = pattern.exec(this.rest);
    if (match) this.rest = this.rest.slice(match[0].length);
    return match;
  }

  /** The item with the longest name that the text goes on with; of namesakes, the last. */
  private takeNamed<Item>(items: Item[], namesOf: (item: Item) => string[]): Item | undefined {
    let best: { item: Item; length: number } | undefined;
    for (const item of items) {
      for (const name of namesOf(item).map((it) => `${loosely(it)} `)) {
        if (this.rest.startsWith(name) && name.length >= (best?.length ?? 0)) {
          best = { item, length: name.length };
        }
      }
    }
    this.rest = this.rest.slice(best?.length ?? 0);
    return best?.item;
  }

  private question = () => this.takeNamed(this.questions, ({ key, label }) => [key, label]);

  private either(depth: number): Rule {
    const any = [this.both(depth)];
    while (this.take(OR)) any.push(this.both(depth));
    return any.length > 1 ? { any } : any[0]!;
  }

  private both(depth: number): Rule {
    const all = [this.test(depth)];
    while (this.take(AND)) all.push(this.test(depth));
    return all.length > 1 ? { all } : all[0]!;
  }

  private test(depth: number): Rule {
    const question = this.question();
    if (!question && depth < MAX_DEPTH && this.take(/^\( /)) {
      const inner = this.either(depth + 1);
      return this.take(/^\) /) ? inner : this.fail('a closing bracket');
    }
    if (!question) return this.fail('the label of an earlier form field');
    const field = question.key;
    const range = this.range(question);
    if (range) return range;
    // An option such as "Not sure" begins like the verb "is not".
    const before = this.rest;
    if (this.take(/^(?:is|es) /) && this.option(question)) {
      this.rest = before.slice('is '.length);
      return this.options(question);
    }
    this.rest = before;
    const said = VERBS.find(({ pattern }) => pattern.test(this.rest));
    if (!said) return this.fail('"is", "is not", "is above" or the like');
    const [, count, unit = ''] = this.take(said.pattern) ?? [];
    if (said.verb === 'answered') return { field, answered: !said.denied };
    const rule = this.predicate(question, said.verb, `${count}${unit.replace('a', 'y')}`);
    return said.denied ? { not: rule } : rule;
  }

  /** The tests that take in their limit: "is at least 5", "is 18 or more", "is between 5 and 17". */
  private range(question: Question): Rule | undefined {
    const field = question.key;
    const within = (least?: Bound, most?: Bound): Rule => ({
      all: [
        { field, answered: true },
        ...(least === undefined ? [] : [{ not: { field, below: least } }]),
        ...(most === undefined ? [] : [{ not: { field, above: most } }]),
      ],
    });
    if (question.options) return undefined;
    if (this.take(AT_LEAST)) return within(this.bound(question));
    if (this.take(AT_MOST)) return within(undefined, this.bound(question));
    if (this.take(BETWEEN)) {
      const least = this.bound(question);
      return this.take(AND) ? within(least, this.bound(question)) : this.fail('"and"');
    }
    if (question.type !== 'number' || !this.take(IS_NUMBER)) return undefined;
    const limit = this.bound(question);
    if (this.take(OR_MORE)) return within(limit);
    return within(this.take(OR_LESS) ? undefined : limit, limit);
  }

  private predicate(question: Question, verb: Verb, period: string): Rule {
    const { key: field, options = [] } = question;
    if (verb === 'ticked') return { field, is: options[0] ?? '' };
    if (verb === 'is' || verb === 'includes') return this.options(question);
    if (verb === 'longAgo') return { field, below: `today-${period}` };
    if (verb === 'lately') return { field, above: `today-${period}` };
    if (verb === 'farOff') return { field, above: `today+${period}` };
    if (verb === 'soon') return { field, below: `today+${period}` };
    const bound = this.bound(question);
    return verb === 'above' || verb === 'after' ? { field, above: bound } : { field, below: bound };
  }

  /** After "or" comes another option, or another question, which may be named like an option. */
  opensTest(): boolean {
    const before = this.rest;
    const opens =
      this.question() &&
      [...VERBS.map(({ pattern }) => pattern), AT_LEAST, AT_MOST, BETWEEN].some((verb) =>
        verb.test(this.rest),
      );
    this.rest = before;
    return !!opens;
  }

  private option = ({ options = [] }: Question) => this.takeNamed(options, (option) => [option]);

  private options(question: Question): Rule {
    const { key: field, label, options } = question;
    if (!options) throw new Error(`"is" tests a choice, and ${quote(label)} is not one`);
    const chosen = [this.option(question) ?? this.fail(`one of ${options.map(quote).join(', ')}`)];
    for (;;) {
      const before = this.rest;
      const next = this.take(OR) && !this.opensTest() && this.option(question);
      if (!next) {
        this.rest = before;
        return { field, is: chosen.length > 1 ? chosen : chosen[0]! };
      }
      chosen.push(next);
    }
  }

  private bound({ type }: Question): Bound {
    if (this.take(/^(?:today|hoy) /)) return 'today';
    if (this.take(/^(?:this year|este ano) /)) return 'thisYear';
    const other = this.question();
    if (other) return { field: other.key };
    const typed = /^\p{Sc}?(\S+)/u.exec(this.rest)?.[1] ?? '';
    const [only, ...others] = (type === 'date' ? readDate : readNumber)(typed, this.locale);
    if (only === undefined || others.length > 0) {
      return this.fail(type === 'date' ? 'a date as YYYY-MM-DD' : 'one clear number');
    }
    this.take(/^\S+ /);
    return only;
  }
}

/** A rule from words such as `Zone is North or South and Age is above 17`. Throws the cause. */
export const readRule = (text: string, questions: Question[], locale: string): Rule =>
  new RuleReader(text, questions, locale).whole();

export function isRule(text: string, questions: Question[], locale: string): boolean {
  try {
    return !!readRule(text, questions, locale);
  } catch {
    return false;
  }
}

/** Whether words begin like a rule: with a field's label and a verb. */
export const opensTest = (text: string, questions: Question[]) =>
  new RuleReader(text, questions, 'en').opensTest();
