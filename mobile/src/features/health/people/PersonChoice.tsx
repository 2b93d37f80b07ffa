import { useState } from 'react';
import { Button, Choice } from '@/components/ui';
import { PersonForm } from './PersonForm';
import { usePeople } from './queries';
import { usePeopleText } from './text';

interface Props {
  /** Null is the account holder; undefined leaves it unanswered. */
  value: string | null | undefined;
  onChange: (patientId: string | null) => void;
  label?: string;
  error?: string;
  /** Fills in the form for a new person, as from the head of a report. */
  suggested?: { name?: string | null; birthDate?: string | null };
}

/** Asks whose results these are, and offers to add someone. */
export function PersonChoice({ value, onChange, label, error, suggested }: Props) {
  const t = usePeopleText();
  const people = usePeople();
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Choice
        label={label ?? t('whose')}
        error={error}
        options={people.map(({ id, name }) => ({
          value: id ?? '',
          label: id ? name : t('holder', { name }),
        }))}
        value={value === null ? '' : value}
        onChange={(id) => onChange(id || null)}
      />
      {adding ? (
        <PersonForm
          person={suggested}
          onSaved={({ id }) => onChange(id)}
          onClose={() => setAdding(false)}
        />
      ) : (
        <Button variant="soft" icon="person-add" label={t('add')} onPress={() => setAdding(true)} />
      )}
    </>
  );
}
