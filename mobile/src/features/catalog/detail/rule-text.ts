import { ruleInWords, type Procedure } from '@govproc/core/catalog';
import type { Rule } from '@govproc/core/forms';
import { useFormat, useLanguage } from '@/i18n';
import { useDetailText } from './text';

/** Puts a procedure's rule in a sentence that begins with "If" or "Needed if". */
export function useRuleText({ fields }: Procedure) {
  const t = useDetailText();
  const language = useLanguage();
  const showDate = useFormat().calendarDate;
  return (rule: Rule, opening: 'onlyIf' | 'neededIf' = 'onlyIf') =>
    t(opening, { rule: ruleInWords(rule, fields, { language, showDate, toApplicant: true }) });
}
