import {
  decidingPart,
  settledNotices,
  whatApplies,
  whyNotOpen,
  type Procedure,
} from '@govproc/core/catalog';
import type { Rule, TypedAnswers } from '@govproc/core/forms';
import { useMemo } from 'react';
import { useAnswers } from '@/components/forms';
import { useSavedCheck } from './saved-checks';

const NO_ANSWERS: TypedAnswers = {};

export type Check = ReturnType<typeof useCheck>;

/** The questions that decide who may apply, the documents and the fee, and what their answers mean. */
export function useCheck(procedure: Procedure) {
  const { check, save, ...actions } = useSavedCheck(procedure.id);
  const deciding = useMemo(() => decidingPart(procedure), [procedure]);
  const form = useAnswers(deciding, check?.answers ?? NO_ANSWERS, save);
  const applies = whatApplies(deciding, form.answers, form.today);
  const told = settledNotices(deciding, form, form.today);
  const notices = told.flatMap(({ notice }) => (notice.when ? notice : []));
  const { notice: stop, by: stoppedBy = [] } = told.find(({ notice }) => notice.stops) ?? {};
  // The agency may have added a question since, which is then asked.
  const finished = !!check?.finished && (!!stop || form.problems.size === 0);

  const settled = <Item extends { key: string; when?: Rule }>(all: Item[], kept: Item[]) =>
    all.flatMap((item) =>
      kept.some(({ key }) => key === item.key) ? { ...item, when: undefined } : [],
    );
  const undecided = (procedure.signers ?? []).filter(
    ({ key }) => !deciding.signers?.some((it) => it.key === key),
  );
  /** The procedure as it is for this person. */
  const personal: Procedure | undefined =
    finished && !stop
      ? {
          ...procedure,
          requiredDocs: settled(procedure.requiredDocs, applies.documents),
          signers: [...settled(procedure.signers ?? [], applies.signers), ...undecided],
          fee: applies.fee,
          fees: undefined,
        }
      : undefined;
  // Where no answer could have stopped them, the answers prove nothing about who may apply.
  const screened =
    !!deciding.notices?.some(({ stops }) => stops) && !whyNotOpen(procedure, form.today);
  return {
    ...actions,
    screened,
    fields: deciding.fields,
    form,
    notices,
    stop,
    stoppedBy,
    finished,
    personal,
  };
}
