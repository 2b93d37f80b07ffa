import { readDate } from '@govproc/core/forms';
import type { DateQuestion, ImportAnswers } from '@govproc/core/imports';
import { useState } from 'react';
import { Card, Checkbox, Choice, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { DayChoice } from '../review/DayChoice';
import { useText as useReviewText } from '../review/text';
import { dateProblemOf } from '../review/use-saving';
import { useText } from './text';

type DateAnswer = NonNullable<ImportAnswers['dates']>[string] | undefined;

interface Props {
  question: DateQuestion;
  answer: DateAnswer;
  isMissed: boolean;
  onAnswer: (answer: DateAnswer) => void;
}

const SHOWN_TESTS = 3;

/** Asks once how a file writes its dates, or for the day of results that have none. */
export function DateCard({ question, answer, isMissed, onAnswer }: Props) {
  const t = useText();
  const review = useReviewText();
  const format = useFormat();
  const [typed, setTyped] = useState(typeof answer === 'string' ? answer : '');
  const { source, studies, isOpen } = question;
  const study = studies.find(({ dateChoices: [one, other] }) => one !== other) ?? studies[0];
  if (!study) return null;
  const { dateChoices, dateDoubt, values } = study;
  const problem =
    isMissed && isOpen
      ? review(dateProblemOf(readDate(typed, format.locale)) ?? 'dateMissing')
      : undefined;
  const tests = values
    .slice(0, SHOWN_TESTS)
    .map(({ name }) => name)
    .join(', ');

  function type(text: string) {
    const [date, other] = readDate(text, format.locale);
    setTyped(text);
    onAnswer(other ? undefined : date);
  }

  return (
    <Card role="group" aria-label={source.name}>
      <Text variant="small" tone="muted">
        {dateDoubt
          ? source.name
          : `${source.name} · ${t('results', { count: values.length })}: ${tests}`}
      </Text>
      {answer !== null && dateDoubt && (
        <Choice
          label={t(dateDoubt)}
          hint={t('forEveryDate', { count: studies.length })}
          error={problem}
          options={dateChoices.map((date, index) => ({
            value: String(index),
            label: t(
              dateDoubt === 'month' ? 'firstOfMonth' : index === 0 ? 'dayFirst' : 'monthFirst',
              {
                date: format.calendarDate(date),
              },
            ),
          }))}
          value={typeof answer === 'number' ? String(answer) : undefined}
          onChange={(index) => onAnswer(Number(index))}
        />
      )}
      {answer !== null && !dateDoubt && (
        <DayChoice date={typed} choices={dateChoices} error={problem} onChange={type} />
      )}
      <Checkbox
        plain
        label={t('leaveOutDated')}
        checked={answer === null}
        onChange={(isLeftOut) => (isLeftOut ? onAnswer(null) : type(dateDoubt ? '' : typed))}
      />
    </Card>
  );
}
