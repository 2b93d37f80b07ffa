import { type Answer, answered } from '@govproc/core/extraction';
import type { ValueQuestion } from '@govproc/core/imports';
import type { Series } from '@govproc/core/studies';
import { View } from 'react-native';
import { Badge, Button, Card, Text } from '@/components/ui';
import { PrintedResult } from '@/features/health';
import { useFormat } from '@/i18n';
import { PageStrip } from '../review/PageStrip';
import { Question } from '../review/Question';
import { useText } from './text';

interface Props {
  question: ValueQuestion;
  answer: Answer | undefined;
  history: Series[];
  onAnswer: (answer: Answer | undefined) => void;
  onEdit: () => void;
}

/** One question, about one value or about all of a file's that share the doubt. */
export function DoubtCard({ question, answer, history, onAnswer, onEdit }: Props) {
  const t = useText();
  const format = useFormat();
  const { study, value: entry, count } = question;
  const { name } = entry.value;
  const origin = [study.date && format.calendarDate(study.date), study.source.name];
  const isUnread = !answer && entry.doubts[0] === 'ambiguous_number';
  return (
    <Card role="group" aria-label={name}>
      <View className="gap-1">
        <Text weight="bold" level={3}>
          {name}
        </Text>
        {!isUnread && <PrintedResult value={(answer ? answered(entry, answer) : entry).value} />}
        <Text variant="caption" tone="muted">
          {origin.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {entry.strip && !answer && <PageStrip strip={entry.strip} name={name} />}
      {!answer && <Question entry={entry} history={history} onAnswer={onAnswer} onEdit={onEdit} />}
      {count > 1 && (
        <Text variant="small" tone="muted">
          {t('forAll', { count })}
        </Text>
      )}
      {answer && (
        <View className="flex-row flex-wrap items-center justify-between">
          <Badge
            tone={answer.isRemoved ? 'neutral' : 'success'}
            icon={answer.isRemoved ? 'block' : 'check'}
            label={t(answer.isRemoved ? 'leftOut' : 'checked')}
          />
          <Button
            small
            variant="quiet"
            label={t('change')}
            aria-label={t('changeNamed', { name })}
            onPress={() => onAnswer(undefined)}
          />
        </View>
      )}
    </Card>
  );
}
