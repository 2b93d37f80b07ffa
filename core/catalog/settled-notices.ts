import { answerIn, fieldsNamed, holds, type CheckedForm, type Rule } from '../forms';
import type { ProcedureContent, ProcedureNotice } from './procedure';

export interface SettledNotice {
  notice: ProcedureNotice;
  /** The keys of the fields whose answers call for it. */
  by: string[];
}

type Verdict = { isTrue: boolean; by: string[] } | undefined;

/** The fields whose answer is still to come or to be mended, and those that it may yet show. */
function openFields({ fields }: ProcedureContent, { problems, shown }: CheckedForm) {
  const open = new Set(problems.keys());
  for (const { key, when } of fields) {
    if (!shown.has(key) && fieldsNamed(when).some((named) => open.has(named))) open.add(key);
  }
  return open;
}

/**
 * The notices that apply to a form being filled in, whatever its open answers turn out to be. So a
 * `not` waits for its answer, and an `any` waits for no more than the first that holds.
 */
export function settledNotices(
  procedure: ProcedureContent,
  checked: CheckedForm,
  today: string,
): SettledNotice[] {
  if (!procedure.notices) return [];
  const open = openFields(procedure, checked);

  function judge(rule: Rule): Verdict {
    if ('field' in rule) {
      const by = fieldsNamed(rule);
      if (by.some((key) => open.has(key))) return undefined;
      return { isTrue: holds(rule, answerIn(checked.answers), today), by };
    }
    if ('not' in rule) {
      const inner = judge(rule.not);
      return inner && { ...inner, isTrue: !inner.isTrue };
    }
    const isAny = 'any' in rule;
    const verdicts = (isAny ? rule.any : rule.all).map(judge);
    const deciding = verdicts.find((verdict) => verdict?.isTrue === isAny);
    if (deciding || verdicts.includes(undefined)) return deciding;
    return { isTrue: !isAny, by: verdicts.flatMap((verdict) => verdict?.by ?? []) };
  }

  return procedure.notices.flatMap((notice) => {
    const verdict = notice.when ? judge(notice.when) : { isTrue: true, by: [] };
    return verdict?.isTrue ? { notice, by: verdict.by } : [];
  });
}
