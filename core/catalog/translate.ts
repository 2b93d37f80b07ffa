import { own } from '../forms';
import type { Language } from '../language';
import type { ProcedureContent } from './procedure';

/** The members, at any depth, that hold words for a reader. The rest are keys, codes and rules. */
const WORDING = new Set(
  `name description category durationText keywords requirements department eligibility steps outcome
  legalBasis nextSteps declaration label hint section text address hours optionLabels`.split(/\s+/),
);
const NOT_WORDING = new Set(['translations', 'template', 'when', 'requiredWhen']);

function reword(value: unknown, say: (text: string) => string, member = ''): unknown {
  if (typeof value === 'string') return WORDING.has(member) ? say(value) : value;
  if (typeof value !== 'object' || value === null || NOT_WORDING.has(member)) return value;
  if (Array.isArray(value)) return value.map((item) => reword(item, say, member));
  const members = 'options' in value ? { ...value, optionLabels: value.options } : value;
  return Object.fromEntries(
    Object.entries(members).map(([key, inner]) => [key, reword(inner, say, key)]),
  );
}

/** One of a procedure's published texts, in a reader's language if the agency gave it. */
export const inLanguage = ({ translations }: ProcedureContent, language: Language, text: string) =>
  own(translations?.[language], text) ?? text;

/**
 * The procedure in a reader's language, as far as its agency translated it. A choice keeps its
 * published `options`, which rules and answers use, and gains `optionLabels`.
 */
export function translate<Whole extends ProcedureContent>(procedure: Whole, language: Language) {
  if (!procedure.translations?.[language]) return procedure;
  return reword(procedure, (text) => inLanguage(procedure, language, text)) as Whole;
}

/** Every text that a translation can be given for. */
export function translatableTexts(procedure: ProcedureContent): Set<string> {
  const texts = new Set<string>();
  reword(procedure, (text) => (text && texts.add(text), text));
  return texts;
}
