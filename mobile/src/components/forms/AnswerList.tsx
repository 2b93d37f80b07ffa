import { listAnswers, type Answers, type Form, type ListedAnswer } from '@govproc/core/forms';
import { withoutMarks } from '@govproc/core/markdown';
import { Fragment } from 'react';
import { useFormat } from '@/i18n';
import { useAgencyDay } from '@/state/session';
import { useGradual } from '../layout';
import { Fact, Text } from '../ui';
import { useText } from './text';

const FIRST_BLOCKS = 3;

interface Props {
  form: Form;
  answers: Answers;
  /** When a case was filed, since a rule may count from that day. */
  filedAt?: string;
  /** Leaves out the names of sections, where the card is named after one. */
  oneSection?: boolean;
}

/** Answers to read, by section and entry. It goes inside a card. */
export function AnswerList({ form, answers, filedAt, oneSection }: Props) {
  const t = useText();
  const format = useFormat();
  const today = useAgencyDay(filedAt);
  const blocks = listAnswers(form, answers, { locale: format.locale, today });

  function valueOf({ field, answer, text = t('notAnswered') }: ListedAnswer) {
    if (field?.type === 'date' && answer) return format.calendarDate(String(answer));
    return field?.type === 'choice' ? withoutMarks(text) : text;
  }
  return useGradual(blocks, FIRST_BLOCKS).map(({ section, entry, rows }, index) => {
    const heading = entry ?? (oneSection ? undefined : section);
    return (
      <Fragment key={index}>
        {!!heading && (
          <Text variant="small" weight="bold" tone="brand" level={3}>
            {heading}
          </Text>
        )}
        {rows.map((row) => (
          <Fact key={row.path} label={row.label} value={valueOf(row)} />
        ))}
      </Fragment>
    );
  });
}
