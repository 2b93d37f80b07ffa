import type { Strip } from '@govproc/core/extraction';
import { LIMITS } from '@govproc/core/limits';
import { useRef, useState, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import { ListScreen } from '@/components/layout';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  ErrorNotice,
  Sheet,
  Text,
  type Focusable,
} from '@/components/ui';
import { useFormat } from '@/i18n';
import { keptEntries, openEntries, type Entry, type Review } from '../draft';
import { StudyFacts } from './StudyFacts';
import { useText } from './text';
import { useSaving, type Saver } from './use-saving';
import { ValueCard } from './ValueCard';
import { ValueSheet } from './ValueSheet';

interface Props extends Saver {
  title: string;
  subtitle: string;
  review: Review;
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
  const { review, strips, onChange, discardLabel, onDiscard } = props;
  const t = useText();
  const format = useFormat();
  const list = useRef<FlatList<Entry>>(null);
  const date = useRef<Focusable>(null);
  const showTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  const saving = useSaving(review, props, {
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
            <StudyFacts
              review={review}
              dateRef={(control) => void (date.current = control)}
              dateError={saving.dateProblem && t(saving.dateProblem)}
              onChange={onChange}
            />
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
              onChange={put}
              onEdit={() => setEditing(entry.index)}
            />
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
          index={editing}
          entry={entries[editing]}
          strip={strips?.[editing]}
          onChange={put}
          onClose={() => setEditing(undefined)}
        />
      )}
      {question?.kind === 'unchecked' && (
        <ConfirmSheet
          open
          icon="rule"
          tone="warning"
          title={t('unchecked', { count: question.count })}
          message={t('uncheckedHint')}
          confirmLabel={t('saveAnyway')}
          dismissLabel={t('keepChecking')}
          onConfirm={saving.confirm}
          onClose={saving.dismiss}
        />
      )}
      {question?.kind === 'duplicate' && (
        <Sheet
          open
          icon="content-copy"
          tone="warning"
          title={t('duplicate')}
          message={t('duplicateHint', { date: format.calendarDate(question.study.date) })}
          dismissLabel={t('keepChecking')}
          onClose={saving.dismiss}
        >
          <Button label={t('discardCopy')} onPress={onDiscard} />
          <Button variant="outlined" label={t('saveAnyway')} onPress={saving.confirm} />
        </Sheet>
      )}
      {onDiscard && (
        <ConfirmSheet
          open={isDiscarding}
          icon="delete"
          tone="danger"
          title={discardLabel}
          message={t('discardHint')}
          confirmLabel={t('discard')}
          onConfirm={onDiscard}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
