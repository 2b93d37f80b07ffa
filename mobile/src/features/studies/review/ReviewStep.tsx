import { answered, isSamePerson, NOBODY, type Strip } from '@govproc/core/extraction';
import { LIMITS } from '@govproc/core/limits';
import { useRef, useState, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import { ListScreen } from '@/components/layout';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  Sheet,
  Text,
  TextField,
  type Focusable,
} from '@/components/ui';
import { useFormat } from '@/i18n';
import { keptEntries, openEntries, upToDate, type Entry, type Review } from '../draft';
import { DayChoice } from './DayChoice';
import { DiscardSheet } from './DiscardSheet';
import { Question } from './Question';
import { useText } from './text';
import { UncheckedSheet } from './UncheckedSheet';
import { useChosenPerson, useHistory } from './use-chosen-person';
import { useSaving, type Saver } from './use-saving';
import { ValueCard } from './ValueCard';
import { ValueSheet } from './ValueSheet';
import { Whose } from './Whose';

interface Props extends Saver {
  title: string;
  subtitle: string;
  review: Review;
  /** Whose a saved study is. For a new one, the review asks. */
  owner?: string | null;
  /** By each value's place in the report. */
  strips?: (Strip | null)[];
  onChange: (changes: Partial<Review>) => void;
  discardLabel: string;
  onDiscard?: () => void;
  onBack?: () => void;
  /** Notices, shown above the date. */
  children?: ReactNode;
}

/** A study's date, lab and values, to check and change before it is saved. */
export function ReviewStep(props: Props) {
  const { owner, strips, onChange, discardLabel, onDiscard } = props;
  const review = upToDate(props.review);
  const { printed = NOBODY } = review;
  const chosen = useChosenPerson();
  const stated = owner === undefined ? review.patientId : owner;
  const patientId = stated === undefined && isSamePerson(printed, chosen) ? chosen.id : stated;
  const history = useHistory(patientId);
  const t = useText();
  const format = useFormat();
  const list = useRef<FlatList<Entry>>(null);
  const date = useRef<Focusable>(null);
  const showTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  const saving = useSaving(review, patientId, props, {
    showTop,
    focusDate() {
      showTop();
      date.current?.focus();
    },
  });
  const [editing, setEditing] = useState<number>();
  const [isDiscarding, setIsDiscarding] = useState(false);

  const { entries } = review;
  const first = entries.filter(({ isFirst }) => isFirst);
  const items = [...first, ...entries.filter(({ isFirst }) => !isFirst)];
  const open = openEntries(review).length;
  const headings: Record<number, string> = {
    0: open > 0 ? t('toCheck', { count: open }) : t('allChecked'),
    [first.length]:
      first.length > 0 ? t('otherValues') : t('values', { count: keptEntries(review).length }),
  };
  const add = () => setEditing(entries.length);
  const put = (entry: Entry) =>
    onChange({ entries: Object.assign([...entries], { [entry.index]: entry }) });
  const { question } = saving;
  const isPartlyNew =
    question?.kind === 'duplicate' && question.repeats.length > 0 && question.newCount > 0;

  return (
    <>
      <ListScreen
        title={props.title}
        subtitle={props.subtitle}
        onBack={props.onBack}
        offlineText={t('offline')}
        list={{ ref: list }}
        top={
          <>
            {props.children}
            {owner === undefined && (
              <Whose
                printed={printed}
                patientId={patientId}
                wasAsked={stated !== undefined}
                isMissed={saving.hasTried}
                onChange={(id) => onChange({ patientId: id })}
              />
            )}
            <Card>
              <DayChoice
                date={review.date}
                choices={review.dateChoices}
                error={saving.dateProblem && t(saving.dateProblem)}
                dateRef={(control) => void (date.current = control)}
                onChange={(typed) => onChange({ date: typed })}
              />
              <TextField
                label={t('lab')}
                optional
                maxLength={200}
                autoCapitalize="words"
                value={review.lab}
                onChangeText={(lab) => onChange({ lab })}
              />
            </Card>
          </>
        }
        items={items}
        itemKey={({ index }) => String(index)}
        renderItem={(entry, position) => (
          <>
            {position in headings && (
              <Text variant="section" level={2} aria-live="polite" className="pt-2">
                {headings[position]}
              </Text>
            )}
            <ValueCard
              entry={entry}
              strip={strips?.[entry.index]}
              onRemove={(isRemoved) => put({ ...entry, isRemoved })}
              onEdit={() => setEditing(entry.index)}
            >
              <Question
                entry={entry}
                history={history}
                onAnswer={(answer) => put(answered(entry, answer))}
                onEdit={() => setEditing(entry.index)}
              />
              {entry.isFirst && entry.doubts.length === 0 && (
                <Badge tone="success" icon="check" label={t('checked')} />
              )}
            </ValueCard>
          </>
        )}
        empty={
          <EmptyState icon="science" title={t('noValues')} message={t('noValuesHint')}>
            <Button variant="soft" icon="add" label={t('addValue')} onPress={add} />
          </EmptyState>
        }
        bottom={
          <>
            {entries.length > 0 && keptEntries(review).length < LIMITS.studyValues && (
              <Button variant="outlined" icon="add" label={t('addValue')} onPress={add} />
            )}
            {onDiscard && (
              <Button variant="quiet" label={discardLabel} onPress={() => setIsDiscarding(true)} />
            )}
          </>
        }
        footer={
          <>
            <ErrorNotice error={saving.error} />
            <Button label={t('saveStudy')} busy={saving.busy} onPress={saving.start} />
          </>
        }
      />
      {editing !== undefined && (
        <ValueSheet
          entry={entries[editing]}
          strip={strips?.[editing]}
          history={history}
          onChange={(edited) => put({ ...entries[editing], ...edited, index: editing })}
          onClose={() => setEditing(undefined)}
        />
      )}
      {question?.kind === 'unchecked' && (
        <UncheckedSheet
          count={question.count}
          onConfirm={saving.confirm}
          onClose={saving.dismiss}
        />
      )}
      {question?.kind === 'duplicate' && (
        <Sheet
          open
          icon="content-copy"
          tone="warning"
          title={t(isPartlyNew ? 'overlap' : 'duplicate')}
          message={t(isPartlyNew ? 'overlapHint' : 'duplicateHint', {
            date: format.calendarDate(question.date),
          })}
          dismissLabel={t('keepChecking')}
          onClose={saving.dismiss}
        >
          {isPartlyNew && (
            <Button
              label={t('saveNew', { count: question.newCount })}
              onPress={saving.saveOnlyNew}
            />
          )}
          <Button
            variant={isPartlyNew ? 'outlined' : 'filled'}
            label={t('discardCopy')}
            onPress={onDiscard}
          />
          <Button variant="outlined" label={t('saveAnyway')} onPress={saving.confirm} />
        </Sheet>
      )}
      {onDiscard && (
        <DiscardSheet
          open={isDiscarding}
          title={discardLabel}
          onConfirm={onDiscard}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
