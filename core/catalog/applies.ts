import { answerIn, fieldsNamed, holds, type Answers, type Rule } from '../forms';
import type { ProcedureContent } from './procedure';
import { documentSlots } from './rules';

/** What a procedure asks of the person who gave these checked answers, on the agency's `today`. */
export function whatApplies(procedure: ProcedureContent, answers: Answers, today: string) {
  const applies = ({ when }: { when?: Rule }) => holds(when, answerIn(answers), today);
  return {
    documents: documentSlots(procedure).filter(applies),
    /** The first notice that stops the form. */
    stop: procedure.notices?.find((notice) => notice.stops && applies(notice)),
    signers: (procedure.signers ?? []).filter(applies),
    fee: procedure.fees?.find(applies)?.fee ?? procedure.fee,
  };
}
export type Applies = ReturnType<typeof whatApplies>;

/**
 * The procedure with only the questions that decide who may apply, the documents and the fee,
 * and those that these depend on. Their answers give the same outcome as the whole form's.
 */
export function decidingPart<Whole extends ProcedureContent>(procedure: Whole): Whole {
  const { fields, requiredDocs, notices = [], fees = [] } = procedure;
  const deciders = [...requiredDocs, ...notices.filter(({ stops }) => stops), ...fees];
  const needed = new Set(deciders.flatMap(({ when }) => fieldsNamed(when)));
  // A field's rules name only earlier fields, so one pass backwards finds them all.
  for (const { key, when, requiredWhen, refuse = [] } of [...fields].reverse()) {
    if (!needed.has(key)) continue;
    const rules = [when, requiredWhen, ...refuse.map((refusal) => refusal.when)];
    for (const named of rules.flatMap(fieldsNamed)) needed.add(named);
  }
  const isDecided = ({ when }: { when?: Rule }) =>
    fieldsNamed(when).every((key) => needed.has(key));
  return {
    ...procedure,
    fields: fields.filter(({ key }) => needed.has(key)),
    groups: undefined,
    notices: notices.filter(isDecided),
    signers: procedure.signers?.filter(isDecided),
  };
}

/** Why a procedure cannot be started in the app on the agency's `today`, if it cannot. */
export function whyNotOpen(
  { start = 'app', opensOn, closesOn }: Pick<ProcedureContent, 'start' | 'opensOn' | 'closesOn'>,
  today: string,
): 'not_yet' | 'closed' | 'elsewhere' | undefined {
  if (opensOn && today < opensOn) return 'not_yet';
  if (closesOn && today > closesOn) return 'closed';
  return start === 'app' ? undefined : 'elsewhere';
}
