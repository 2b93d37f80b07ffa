import type { TypedAnswers } from '@govproc/core/forms';
import { useCallback } from 'react';
import type { ChangeAnswers } from '@/components/forms';
import type { Api } from '@/services/api';
import { readStored, store, useStored } from '@/services/storage';
import { useApi } from '@/state/api';

/** What someone answered to "Check what applies to me". It never leaves the phone. */
export interface SavedCheck {
  /** The procedure's. */
  id: string;
  answers: TypedAnswers;
  savedAt: string;
  /** False while they are still answering. */
  finished: boolean;
}

const MOST_KEPT = 20;

// One list, like the saved procedures, so that it follows a guest who signs in.
const keyOf = (api: Api) => [...api.scope, 'checks'];

function change(api: Api, id: string, changed?: (answers: TypedAnswers) => Partial<SavedCheck>) {
  const all = readStored<SavedCheck[]>(keyOf(api)) ?? [];
  const answers = all.find((check) => check.id === id)?.answers ?? {};
  const own = changed && {
    id,
    answers,
    savedAt: new Date().toISOString(),
    finished: false,
    ...changed(answers),
  };
  const others = all.filter((check) => check.id !== id);
  void store(keyOf(api), own ? [own, ...others].slice(0, MOST_KEPT) : others);
}

export const forgetCheck = (api: Api, id: string) => change(api, id);

export function useSavedCheck(id: string) {
  const api = useApi();
  const save: ChangeAnswers = useCallback(
    (typed) => change(api, id, (answers) => ({ answers: typed(answers) })),
    [api, id],
  );
  return {
    check: useStored<SavedCheck[]>(keyOf(api))?.find((check) => check.id === id),
    save,
    finish: (finished: boolean) => change(api, id, () => ({ finished })),
    forget: () => forgetCheck(api, id),
  };
}
