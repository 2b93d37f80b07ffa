import {
  checkTyped,
  entriesIn,
  formParts,
  pathsOf,
  withDefaults,
  type Form,
  type Part,
  type TypedAnswers,
} from '@govproc/core/forms';
import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useLanguage } from '@/i18n';
import { useAgency, useAgencyDay, useUser } from '@/state/session';

export type ChangeAnswers = (change: (current: TypedAnswers) => TypedAnswers) => void;
export type FormAnswers = ReturnType<typeof useAnswers>;
export type Asking = ReturnType<typeof useAsking>;

/** Checks what has been typed into a form. The caller keeps `saved`, in a draft or in state. */
export function useAnswers(form: Form, saved: TypedAnswers, save: ChangeAnswers, filedAt?: string) {
  const agency = useAgency();
  const account = useUser();
  // A correction starts from what was filed, blanks included.
  const user = filedAt ? undefined : account;
  const language = useLanguage();
  // Whoever reads the app in Spanish writes numbers and dates the Spanish way, at any agency.
  const locale = language === 'es' ? 'es' : agency.locale;
  const today = useAgencyDay(filedAt);
  const typed = useMemo(() => withDefaults(form, saved, user), [form, saved, user]);
  const checked = useMemo(
    () => checkTyped(form, typed, { locale, language, today }),
    [form, typed, locale, language, today],
  );
  /** `change` gets the answers as they show, and returns those to replace. */
  const update: ChangeAnswers = useCallback(
    (change) => save((current) => ({ ...current, ...change(withDefaults(form, current, user)) })),
    [form, save, user],
  );
  /** What is wrong in some of the form's parts, in the order they are asked. */
  const problemsIn = (parts: Part[]) =>
    parts
      .flatMap((part) => pathsOf(part, entriesIn(typed, part.key).length))
      .flatMap((path) => {
        const message = checked.problems.get(path);
        return message ? { path, message } : [];
      });
  return { form, typed, update, locale, today, ...checked, problemsIn };
}

/** react-hook-form reads dots and brackets in a name as a path, and an agency's keys may have them. */
export const inputName = (path: string) =>
  `at${path.replace(/[^a-z\d]/gi, (sign) => `_${sign.charCodeAt(0)}_`)}`;

/**
 * One screen of questions, for `<Questions>`. Problems show once `submit` has been tried, which
 * moves the focus to the first of them.
 */
export function useAsking(answers: FormAnswers, parts: Part[] = formParts(answers.form)) {
  const schema = z.looseObject({}).superRefine((_, context) => {
    for (const { path, message } of answers.problemsIn(parts)) {
      context.addIssue({ code: 'custom', path: [inputName(path)], message });
    }
  });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    shouldFocusError: false,
  });
  const submit = (onValid: () => void) =>
    handleSubmit(onValid, () => setFocus(inputName(answers.problemsIn(parts)[0]?.path ?? '')));
  return { answers, parts, control, submit };
}
