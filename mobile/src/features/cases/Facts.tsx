import type { CaseLocation } from '@govproc/core/cases';
import type { Answers, FieldDef } from '@govproc/core/forms';
import { useGradual } from '@/components/layout';
import { Fact } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useText } from './text';

const FIRST_ANSWERS = 10;

export function AnswerFacts({ fields, answers }: { fields: FieldDef[]; answers: Answers }) {
  const t = useText();
  const format = useFormat();
  const drawn = useGradual(fields, FIRST_ANSWERS);
  const shown = ({ key, type }: FieldDef) => {
    const answer = answers[key];
    // No thousands separator: the number may be a year.
    if (typeof answer === 'number')
      return answer.toLocaleString(format.locale, {
        useGrouping: false,
        maximumFractionDigits: 20,
      });
    if (typeof answer !== 'string') return t('notAnswered');
    return type === 'date' ? format.calendarDate(answer) : answer;
  };
  return drawn.map((field) => <Fact key={field.key} label={field.label} value={shown(field)} />);
}

export function LocationFacts({ location: { lat, lng, accuracyM } }: { location: CaseLocation }) {
  const t = useText();
  return (
    <>
      <Fact label={t('coordinates')} value={`${lat.toFixed(5)}, ${lng.toFixed(5)}`} />
      <Fact label={t('accuracy')} value={t('metres', { metres: Math.ceil(accuracyM) })} />
    </>
  );
}
