import type { ImportAnswers, PlannedValue, Source } from '@govproc/core/imports';
import { LIMITS } from '@govproc/core/limits';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { type FlatList, View } from 'react-native';
import { ListScreen } from '@/components/layout';
import { Button, Card, ErrorNotice, Text } from '@/components/ui';
import { AppError, hasCode } from '@/services/errors';
import { LeftOut } from '../review/LeftOut';
import { UncheckedSheet } from '../review/UncheckedSheet';
import { useHistory } from '../review/use-chosen-person';
import { ValueCard } from '../review/ValueCard';
import { ValueSheet } from '../review/ValueSheet';
import { Whose } from '../review/Whose';
import { DateCard } from './DateCard';
import { DayRow } from './DayRow';
import { DoubtCard } from './DoubtCard';
import { useSaveImport } from './queries';
import { useText } from './text';
import { type OnAnswer, usePlan } from './use-plan';
import { useTally } from './use-tally';

interface Props {
  id: string;
  sources: Source[];
  answers: ImportAnswers;
  onAnswer: OnAnswer;
  onFilesLost: () => void;
  onEnd: (isSaved: boolean) => void;
  top: ReactNode;
  bottom: ReactNode;
}

type Item = [key: string, draw: () => ReactElement];

/** One review for any number of files: their questions first, then what was found, by date. */
export function ImportReview({
  id,
  sources,
  answers,
  onAnswer,
  onFilesLost,
  onEnd,
  top,
  bottom,
}: Props) {
  const t = useText();
  const tally = useTally();
  const list = useRef<FlatList<Item>>(null);
  const { studies, people, dates, news, saved, answer, edit } = usePlan(sources, answers, onAnswer);
  const history = useHistory(people[0]?.patientId);
  const saving = useSaveImport(id);
  const [hasTried, setHasTried] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [openDay, setOpenDay] = useState<string>();
  const [editing, setEditing] = useState<{ value: PlannedValue; shared?: string }>();

  const open = news.questions.filter(({ isOpen }) => isOpen);
  const mustAnswer =
    people.some(({ patientId }) => patientId === undefined) ||
    dates.some(({ isOpen }) => isOpen) ||
    open.some(({ value }) => value.doubts[0] === 'ambiguous_number');
  const obstacle = mustAnswer
    ? 'import_unanswered'
    : news.added > LIMITS.importResults && 'import_too_large';
  const isEmpty = !mustAnswer && news.added === 0 && !saving.isError;
  const showTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });

  function save() {
    setIsConfirming(false);
    saving.mutate(news.studies, {
      onSuccess: () => onEnd(true),
      onError: (error) => hasCode(error, 'file_missing') && onFilesLost(),
    });
  }

  function start() {
    setHasTried(true);
    if (obstacle) showTop();
    else if (open.length > 0) setIsConfirming(true);
    else save();
  }

  const heading = (text: string): Item => [
    text,
    () => (
      <Text variant="section" level={2} className="pt-2">
        {text}
      </Text>
    ),
  ];
  type Person = (typeof people)[number];
  const wasAsked = ({ key }: Person) => answers.people?.[key] !== undefined;
  const isAsked = (person: Person) => person.patientId === undefined || wasAsked(person);
  const whose = (person: Person) => (
    <Whose
      key={person.key}
      printed={person.printed}
      patientId={person.patientId}
      wasAsked={wasAsked(person)}
      isMissed={hasTried}
      onChange={(chosen) => answer('people', person.key, chosen)}
    />
  );
  const doubts = news.questions.map((question): Item => {
    const { key, value, count } = question;
    const shared = count > 1 && value.doubts[0] !== 'ambiguous_number' ? key : undefined;
    return [
      key,
      () => (
        <DoubtCard
          question={question}
          answer={answers.values?.[key]}
          history={history}
          onAnswer={(given) => answer('values', key, given)}
          onEdit={() => setEditing({ value, shared })}
        />
      ),
    ];
  });
  const days = [...studies]
    .sort((a, b) => (b.date ?? '9').localeCompare(a.date ?? '9'))
    .flatMap((study): Item[] => {
      const isOpen = study.key === openDay;
      const toggle = () => setOpenDay(isOpen ? undefined : study.key);
      const values = isOpen ? study.values.filter((value) => !news.isThere(value)) : [];
      return [
        [study.key, () => <DayRow study={study} news={news} isOpen={isOpen} onPress={toggle} />],
        ...values.map((value): Item => [
          value.place,
          () => (
            <ValueCard
              entry={value}
              strip={value.strip}
              onRemove={(isRemoved) => edit(value, { ...value, isRemoved })}
              onEdit={() => setEditing({ value })}
            />
          ),
        ]),
      ];
    });
  const [firstDate, lastDate] = [0, -1].map((at) =>
    news.studies
      .map(({ date }) => date)
      .sort()
      .at(at),
  );
  const found =
    !mustAnswer &&
    firstDate &&
    lastDate &&
    tally({ resultCount: news.added, studyCount: news.studies.length, firstDate, lastDate });

  return (
    <>
      <ListScreen
        title={t('reviewTitle')}
        subtitle={t('reviewHint')}
        offlineText={t('offline')}
        list={{ ref: list }}
        top={
          <>
            <View aria-live="polite">
              {mustAnswer ? (
                <Text variant="section" level={2}>
                  {t('answerFirst')}
                </Text>
              ) : (
                <Card className="gap-1">
                  <Text variant="heading">{found ? found.size : t('nothingNew')}</Text>
                  {!!found && <Text variant="small">{found.span}</Text>}
                  {news.alreadyThere > 0 && (
                    <Text variant="small" tone="muted">
                      {t('alreadyThere', { count: news.alreadyThere })}
                    </Text>
                  )}
                </Card>
              )}
            </View>
            {people.filter(isAsked).map(whose)}
            {dates.map((question) => (
              <DateCard
                key={question.key}
                question={question}
                answer={answers.dates?.[question.key]}
                isMissed={hasTried}
                onAnswer={(given) => answer('dates', question.key, given)}
              />
            ))}
            {people.filter((person) => !isAsked(person)).map(whose)}
            {top}
            <LeftOut reports={sources} />
          </>
        }
        items={[
          ...(doubts.length > 0 ? [heading(t('toCheck')), ...doubts] : []),
          heading(t('byDate')),
          ...days,
        ]}
        itemKey={([key]) => key}
        renderItem={([, draw]) => draw()}
        bottom={bottom}
        footer={
          <>
            <ErrorNotice
              error={
                hasTried && obstacle
                  ? new AppError(obstacle, { limit: LIMITS.importResults })
                  : saving.error
              }
            />
            <Button
              label={isEmpty ? t('close') : found ? t('save', { count: news.added }) : t('saveAll')}
              busy={saving.isPending}
              disabled={saved.isLoading}
              onPress={isEmpty ? () => onEnd(false) : start}
            />
          </>
        }
      />
      {editing && (
        <ValueSheet
          entry={editing.value}
          strip={editing.value.strip}
          history={history}
          onChange={(edited) => edit(editing.value, edited, editing.shared)}
          onClose={() => setEditing(undefined)}
        />
      )}
      {isConfirming && (
        <UncheckedSheet
          count={open.reduce((sum, { count }) => sum + count, 0)}
          onConfirm={save}
          onClose={() => {
            setIsConfirming(false);
            showTop();
          }}
        />
      )}
    </>
  );
}
