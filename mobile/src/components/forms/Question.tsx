import { own, entriesIn, entryPath, type FieldDef, type TypedAnswer } from '@govproc/core/forms';
import { memo } from 'react';
import { useController } from 'react-hook-form';
import { AnswerField } from './AnswerField';
import { inputName, type Asking, type ChangeAnswers } from './use-answers';

interface InputProps {
  control: Asking['control'];
  update: ChangeAnswers;
  field: FieldDef;
  path: string;
  entry: number | undefined;
  locale: string;
  value: unknown;
  required: boolean;
  problem: string | undefined;
}

// Each key draws the screen again. Only the field that changed need follow.
const Input = memo(function Input({ control, update, path, entry, problem, ...input }: InputProps) {
  const {
    field: { ref },
    fieldState: { invalid },
  } = useController({ control, name: inputName(path) });
  const { key, group } = input.field;
  const save = (typed: TypedAnswer) =>
    update((all) => {
      if (group === undefined || entry === undefined) return { [key]: typed };
      const entries = entriesIn(all, group);
      return {
        [group]: entries.map((each, at) => (at === entry ? { ...each, [key]: typed } : each)),
      };
    });
  return <AnswerField {...input} ref={ref} error={invalid ? problem : undefined} onChange={save} />;
});

interface Props {
  asking: Asking;
  field: FieldDef;
  /** For a field in a group. */
  entry?: number;
}

/** A field's input, unless the answers hide it. */
export function Question({ asking: { answers, control }, field, entry }: Props) {
  const { key, group = '' } = field;
  const { typed, update, locale } = answers;
  const path = entry === undefined ? key : entryPath(group, entry, key);
  const shown = answers.shown.get(path);
  if (!shown) return null;
  return (
    <Input
      {...{ control, update, field, path, entry, locale }}
      value={own(entry === undefined ? typed : entriesIn(typed, group)[entry], key)}
      required={shown.required}
      problem={answers.problems.get(path)}
    />
  );
}
