import { Fragment, type ReactNode } from 'react';
import { Card } from '../ui';
import { GroupQuestions } from './GroupQuestions';
import { Question } from './Question';
import type { Asking } from './use-answers';

interface Props {
  asking: Asking;
  /** What to show under a field or a group, such as a notice. */
  after?: (key: string) => ReactNode;
}

/** The inputs that the answers so far call for: one card of fields, then any groups. */
export function Questions({ asking, after }: Props) {
  const parts = asking.parts.filter(({ key }) => asking.answers.shown.has(key));
  const fields = parts.filter((part) => 'field' in part);
  const groups = parts.filter((part) => 'group' in part);
  return (
    <>
      {fields.length > 0 && (
        <Card className="gap-5">
          {fields.map(({ key, field }) => (
            <Fragment key={key}>
              <Question asking={asking} field={field} />
              {after?.(key)}
            </Fragment>
          ))}
        </Card>
      )}
      {groups.map((part) => (
        <Fragment key={part.key}>
          <GroupQuestions asking={asking} part={part} />
          {after?.(part.key)}
        </Fragment>
      ))}
    </>
  );
}
