import type { Language } from '../language';
import { checkForm } from './check-form';
import { dayIn } from './days';
import type { FieldDef } from './field';

/** `checkForm` for fields that are in no group. */
export function checkAnswers(
  fields: FieldDef[],
  input: Record<string, unknown>,
  locale: string,
  language: Language,
) {
  const today = dayIn('UTC');
  const { answers, problems } = checkForm({ fields }, input, { locale, language, today });
  const messages = [...problems].map(([path, message]) => [path, { message }] as const);
  return { answers, problems: Object.fromEntries(messages) };
}
