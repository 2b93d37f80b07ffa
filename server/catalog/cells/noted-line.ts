import { ruleInWords } from '@govproc/core/catalog';
import type { FieldDef, Rule } from '@govproc/core/forms';
import { fold, type Language } from '@govproc/core/language';
import { plainWords } from '../../platform/spreadsheets';
import { quote } from '../files/problem';
import { readList } from './list';
import { isRule, opensTest, readRule, type Question } from './rule';

/** What the words of a cell are read and written with. */
export interface Wording {
  questions: Question[];
  locale: string;
}

/** A line such as `Police report (optional) [if Reason is Theft]`. */
export interface NotedLine {
  label: string;
  optional: boolean;
  when?: Rule;
  /** What stands in its other square brackets: a name in plain words, and any text after a colon. */
  notes: { name: string; value?: string; typed: string }[];
}

const OPTIONAL = / ?[([](?:optional|opcional)[)\]]/i;
const REQUIRED = / ?\[(?:required|obligatori[oa])\]/i;
/** A few words may lead a condition, as in "only if" or "stops when". */
const CONDITION =
  /^((?:\p{L}+,? ){0,3}?)(?:(unless|salvo si|excepto si)|if|when|si|cuando)[ :]+(.+)$/iu;
const IDLE_WORDS =
  /\b(?:only|show[ns]?|ask(?:ed)?|needed|required|solo|mostrar|se pide|(?:requerid|obligatori)[oa])\b|,/g;
const STRAY_CONDITION = /(?<!\p{L})(?:iff?|when|unless|si|cuando)[ :]+([^\]]+?)[.)\]]*$/iu;
const LONGEST_STRAY = 300;
export const STOPS = /^(?:stops?|impide)$/;

/** The condition in a pair of brackets, if they hold one, and the words that lead it. */
function conditionIn(text: string, isSquare: boolean, { questions, locale }: Wording) {
  const [, before = '', unless, clause] = CONDITION.exec(text.trim()) ?? [];
  if (!clause) return undefined;
  const lead = fold(before).replace(IDLE_WORDS, '').trim();
  const isKnown = !lead || STOPS.test(lead);
  // "(if married)" is just a remark, since it tests no field.
  if (!(isSquare && isKnown) && !opensTest(clause, questions)) return undefined;
  if (!isKnown) {
    if (!isSquare) return undefined;
    throw new Error(`${quote(lead)} is not understood. Start the condition with "if" or "unless"`);
  }
  const rule = readRule(clause, questions, locale);
  return { lead, rule: unless ? { not: rule } : rule };
}

/** A rule that is left in a line's words would be shown to everybody, and apply to nobody. */
function refuseStrayRule(words: string, { questions, locale }: Wording) {
  const clause = STRAY_CONDITION.exec(words.slice(-LONGEST_STRAY))?.[1];
  if (clause && isRule(clause, questions, locale)) {
    throw new Error(`Write its condition in square brackets, as [if ${clause}]`);
  }
}

function readLine(line: string, wording: Wording): NotedLine {
  const rules: Rule[] = [];
  const notes: NotedLine['notes'] = [];
  function takeCondition(text: string, isSquare: boolean) {
    const { rule, lead } = conditionIn(text, isSquare, wording) ?? {};
    if (lead) notes.push({ name: lead, typed: ` [${lead}]` });
    return rule && rules.push(rule);
  }
  const label = line
    .replace(OPTIONAL, '')
    .replace(REQUIRED, '')
    .replace(/ ?\[([^[\]]+)\](?!\()/g, (typed, note: string) => {
      const [name = '', value] = note.split(/:(.*)/s);
      if (!takeCondition(note, true)) {
        notes.push({ name: plainWords(name.trim()), value: value?.trim(), typed });
      }
      return '';
    })
    .replace(/ ?\(([^()]+)\)$/, (typed, remark: string) =>
      takeCondition(remark, false) ? '' : typed,
    );
  if (label.lastIndexOf('[') > label.lastIndexOf(']'))
    throw new Error('A square bracket is not closed');
  if (!label.trim() && rules.length > 0 && notes.length === 0) {
    throw new Error('A condition goes on the same line as what it is for');
  }
  for (const words of [label.trim(), ...notes.flatMap(({ typed, value }) => (value ? [] : typed))])
    refuseStrayRule(words, wording);
  return { label: label.trim(), optional: OPTIONAL.test(line), when: allOf(rules), notes };
}

export function allOf(rules: (Rule | undefined)[]): Rule | undefined {
  const all = rules.filter((rule) => rule !== undefined);
  return all.length > 1 ? { all } : all[0];
}

/** Reads each line of a cell in turn. A fault is thrown with its line. */
export function readLines<Item>(text: string, wording: Wording, read: (line: NotedLine) => Item) {
  return readList(text).map((line) => {
    try {
      return read(readLine(line, wording));
    } catch (error) {
      throw new Error(`${quote(line)}: ${(error as Error).message}`);
    }
  });
}

/** Removes the note that has one of these names, and returns it. */
export function takeNote({ notes }: NotedLine, names: RegExp) {
  const at = notes.findIndex(({ name }) => names.test(name));
  return at < 0 ? undefined : notes.splice(at, 1)[0];
}

export const takeHint = (line: NotedLine) => takeNote(line, /^(?:hint|ayuda)$/)?.value;

/** Brackets that mean nothing to us are the agency's own words. */
export const withOtherNotes = ({ label, notes }: NotedLine) =>
  label + notes.map(({ typed }) => typed).join('');

const WORDS = {
  en: { optional: 'optional', if: 'if', hint: 'hint' },
  es: { optional: 'opcional', if: 'si', hint: 'ayuda' },
};

export interface Labelled {
  label: string;
  required?: boolean;
  when?: Rule;
  hint?: string;
}
export type Notes = (string | false | undefined)[];

export function writeLine(
  item: Labelled,
  notes: Notes,
  fields: FieldDef[],
  language: Language,
): string {
  const { label, required, when, hint } = item;
  const words = WORDS[language];
  const all = [
    ...notes,
    when && `${words.if} ${ruleInWords(when, fields, { language })}`,
    hint && `${words.hint}: ${hint}`,
  ];
  const optional = required === false ? ` (${words.optional})` : '';
  return label + optional + all.map((note) => (note ? ` [${note}]` : '')).join('');
}
