import { entriesIn, entryLabel, mostEntries, type GroupPart } from '@govproc/core/forms';
import { useState } from 'react';
import { useCommonText } from '@/i18n';
import { Button, Card, ConfirmSheet, Hint, Notice, Text } from '../ui';
import { Question } from './Question';
import { useText } from './text';
import type { Asking } from './use-answers';

/** A card for each child or vehicle, and a button for one more. */
export function GroupQuestions({ asking, part }: { asking: Asking; part: GroupPart }) {
  const t = useText();
  const common = useCommonText();
  const [removing, setRemoving] = useState<number>();
  const { key, group, fields } = part;
  const { typed, update, problems } = asking.answers;
  const entries = entriesIn(typed, key);
  const problem = problems.get(key);
  const action = t(entries.length === 0 ? 'add' : 'addAnother');

  function remove(index: number | undefined) {
    update((all) => ({ [key]: entriesIn(all, key).filter((_, at) => at !== index) }));
    setRemoving(undefined);
  }
  const isBlank = (index: number) =>
    Object.values(entries[index] ?? {}).every((answer) => [answer].flat().every((each) => !each));

  return (
    <>
      <Hint text={group.hint} />
      {entries.map((_, index) => {
        const name = entryLabel(group, index);
        return (
          <Card key={index} role="group" aria-label={name} title={name} className="gap-5">
            {fields.map((field) => (
              <Question key={field.key} asking={asking} field={field} entry={index} />
            ))}
            {entries.length > group.min && (
              <Button
                small
                variant="quiet"
                className="self-end"
                label={common('remove')}
                aria-label={t('removeNamed', { name })}
                onPress={() => (isBlank(index) ? remove(index) : setRemoving(index))}
              />
            )}
          </Card>
        );
      })}
      {entries.length === 0 && <Text tone="muted">{t('noEntries')}</Text>}
      {!!problem && <Notice tone="danger" text={problem} />}
      {entries.length < mostEntries(group) && (
        <Button
          variant="soft"
          icon="add"
          label={action}
          aria-label={t('addNamed', { action, label: group.label })}
          onPress={() => update((all) => ({ [key]: [...entriesIn(all, key), {}] }))}
        />
      )}
      <ConfirmSheet
        open={removing !== undefined}
        onClose={() => setRemoving(undefined)}
        icon="delete"
        tone="danger"
        title={t('removeNamed', { name: entryLabel(group, removing ?? 0) })}
        message={t('removeWarning')}
        confirmLabel={common('remove')}
        onConfirm={() => remove(removing)}
      />
    </>
  );
}
