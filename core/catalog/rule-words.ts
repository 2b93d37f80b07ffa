import { isTickBox, optionLabel, THIS_YEAR } from '../forms';
import type { Bound, FieldDef, FieldTest, Rule } from '../forms';
import type { Language } from '../language';

/** Each verb is a pair: as said, and as denied. */
export const RULE_WORDS = {
  en: {
    and: 'and',
    or: 'or',
    nor: 'or',
    is: ['is', 'is not'],
    includes: ['includes', 'does not include'],
    ticked: ['is ticked', 'is not ticked'],
    answered: ['is answered', 'is blank'],
    above: ['is above', 'is not above'],
    below: ['is below', 'is not below'],
    after: ['is after', 'is not after'],
    before: ['is before', 'is not before'],
    longAgo: ['is more than # ago', 'is not more than # ago'],
    lately: ['is less than # ago', 'is not less than # ago'],
    farOff: ['is more than # away', 'is not more than # away'],
    soon: ['is less than # away', 'is not less than # away'],
    today: 'today',
    thisYear: 'this year',
    units: { d: ['day', 'days'], m: ['month', 'months'], y: ['year', 'years'] },
  },
  es: {
    and: 'y',
    or: 'o',
    nor: 'ni',
    is: ['es', 'no es'],
    includes: ['incluye', 'no incluye'],
    ticked: ['está marcado', 'no está marcado'],
    answered: ['tiene respuesta', 'está en blanco'],
    above: ['es mayor que', 'no es mayor que'],
    below: ['es menor que', 'no es menor que'],
    after: ['es posterior a', 'no es posterior a'],
    before: ['es anterior a', 'no es anterior a'],
    longAgo: ['fue hace más de #', 'no fue hace más de #'],
    lately: ['fue hace menos de #', 'no fue hace menos de #'],
    farOff: ['es dentro de más de #', 'no es dentro de más de #'],
    soon: ['es dentro de menos de #', 'no es dentro de menos de #'],
    today: 'hoy',
    thisYear: 'este año',
    units: { d: ['día', 'días'], m: ['mes', 'meses'], y: ['año', 'años'] },
  },
} as const;

/** Nobody says that “Has the person died?” is “Yes”. */
const REPLIES = {
  en: ['you answer # to', 'you do not answer # to'],
  es: ['responde # a', 'no responde # a'],
} as const;

interface Wording {
  language: Language;
  /** By default, dates stay `YYYY-MM-DD`. */
  showDate?: (day: string) => string;
  /** Speaks to the applicant, in words that a spreadsheet's rules do not use. */
  toApplicant?: boolean;
}

/** A rule as a clause that follows "if": `“Zone” is “North” and “Age” is above 17`. */
export function ruleInWords(rule: Rule, fields: FieldDef[], wording: Wording) {
  const { language, showDate, toApplicant } = wording;
  const words = RULE_WORDS[language];
  const quote = (text: string) => (language === 'es' ? `«${text}»` : `“${text}”`);
  const fieldFor = (key: string) => fields.find((field) => field.key === key);
  const nameOf = (key: string) => quote(fieldFor(key)?.label ?? key);

  function period(text: string): string {
    const count = Math.abs(parseInt(text));
    return `${count} ${words.units[text.at(-1) as 'd' | 'm' | 'y'][count === 1 ? 0 : 1]}`;
  }

  function limit(bound: Bound): string {
    if (typeof bound === 'number') return String(bound);
    if (bound === THIS_YEAR || bound === 'today') return words[bound];
    if (typeof bound === 'string') return showDate?.(bound) ?? bound;
    const { field, plus } = bound;
    if (!plus) return nameOf(field);
    const amount = typeof plus === 'number' ? Math.abs(plus) : period(plus);
    return `${nameOf(field)} ${String(plus).startsWith('-') ? '−' : '+'} ${amount}`;
  }

  const options = (wanted: string | string[], field: FieldDef | undefined, denied: boolean) =>
    [wanted]
      .flat()
      .map((it) => quote(field ? optionLabel(field, it) : it))
      .join(` ${denied ? words.nor : words.or} `);

  function predicate(test: FieldTest, denied: boolean): string {
    const field = fieldFor(test.field);
    const side = denied ? 1 : 0;
    if ('answered' in test) return words.answered[test.answered === denied ? 1 : 0];
    if ('is' in test) {
      if (field && isTickBox(field)) return words.ticked[side];
      return `${words[field?.multiple ? 'includes' : 'is'][side]} ${options(test.is, field, denied)}`;
    }
    const [above, bound] = 'above' in test ? [true, test.above] : [false, test.below];
    const [, sign, span] = /^today([-+])(.+)/.exec(String(bound)) ?? [];
    if (span) {
      const past = above ? 'lately' : 'longAgo';
      const kind = sign === '-' ? past : above ? 'farOff' : 'soon';
      return words[kind][side].replace('#', period(span));
    }
    const [more, less] =
      field?.type === 'date' ? [words.after, words.before] : [words.above, words.below];
    return `${(above ? more : less)[side]} ${limit(bound)}`;
  }

  function clause(test: FieldTest, denied: boolean): string {
    const field = fieldFor(test.field);
    if (toApplicant && 'is' in test && field?.label.endsWith('?') && !isTickBox(field)) {
      const reply = REPLIES[language][denied ? 1 : 0];
      return `${reply.replace('#', () => options(test.is, field, denied))} ${nameOf(field.key)}`;
    }
    return `${nameOf(test.field)} ${predicate(test, denied)}`;
  }

  function say(part: Rule, denied: boolean, nested: boolean): string {
    if ('not' in part) return say(part.not, !denied, nested);
    if ('field' in part) return clause(part, denied);
    const inner = 'all' in part ? part.all : part.any;
    if (inner.length === 1) return say(inner[0]!, denied, nested);
    const joint = 'all' in part !== denied ? words.and : words.or;
    const joined = inner.map((it) => say(it, denied, true)).join(` ${joint} `);
    return nested ? `(${joined})` : joined;
  }
  return say(rule, false, false);
}
