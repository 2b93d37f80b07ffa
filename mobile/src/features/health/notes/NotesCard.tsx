import type { Note } from '@govproc/core/studies';
import { useState } from 'react';
import { Button, Card, Row, Text } from '@/components/ui';
import { useOverview } from '../queries';
import { useWording } from '../wording';
import { NoteSheet } from './NoteSheet';
import { useNoteText } from './text';

const NEWEST = 4;

export const useNotes = (): Note[] => useOverview().data?.notes ?? [];

export function NotesCard() {
  const t = useNoteText();
  const say = useWording();
  const notes = useNotes();
  const [showsAll, setShowsAll] = useState(false);
  const [open, setOpen] = useState<{ note?: Note }>();
  const shown = notes.slice(showsAll ? 0 : -NEWEST).reverse();
  return (
    <Card title={t('notes')} icon="event-note">
      {notes.length === 0 && (
        <Text variant="small" tone="muted">
          {t('hint')}
        </Text>
      )}
      {shown.map((note) => (
        <Row
          key={note.id}
          title={note.text}
          hint={say.date(note.date)}
          onPress={() => setOpen({ note })}
        />
      ))}
      {shown.length < notes.length && (
        <Button small variant="quiet" label={t('showAll')} onPress={() => setShowsAll(true)} />
      )}
      <Button
        small
        variant="soft"
        icon="add"
        label={t('add')}
        className="self-start"
        onPress={() => setOpen({})}
      />
      {open && <NoteSheet note={open.note} onClose={() => setOpen(undefined)} />}
    </Card>
  );
}
