import { LIMITS } from '@govproc/core/limits';
import type { Note } from '@govproc/core/studies';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Button, ErrorNotice, Sheet, TextField } from '@/components/ui';
import { unlessUnknown } from '@/services/errors';
import { useDayField } from '../day-field';
import { today } from '../periods';
import { useArrangement } from '../series/queries';
import { useNoteText } from './text';

export function NoteSheet({ note, onClose }: { note?: Note; onClose: () => void }) {
  const t = useNoteText();
  const [id] = useState(() => note?.id ?? randomUUID());
  const [text, setText] = useState(note?.text ?? '');
  const [tried, setTried] = useState(false);
  const day = useDayField(t('date'), note?.date ?? today());
  const saving = useArrangement((api, { query }, date: string) =>
    api.post('/studies/notes', { ...query, id, date, text }),
  );
  const deletion = useArrangement((api) => api.delete(`/studies/notes/${id}`).catch(unlessUnknown));
  const isBlank = text.trim() === '';

  function save() {
    setTried(true);
    const date = day.read();
    if (date && !isBlank) saving.mutate(date, { onSuccess: onClose });
  }

  return (
    <Sheet open onClose={onClose} title={t(note ? 'change' : 'add')}>
      <TextField
        label={t('text')}
        hint={t('textHint')}
        error={tried && isBlank ? t('textMissing') : undefined}
        value={text}
        onChangeText={setText}
        maxLength={LIMITS.noteChars}
      />
      {day.field}
      <ErrorNotice error={saving.error ?? deletion.error} />
      <Button label={t('save')} busy={saving.isPending} onPress={save} />
      {note && (
        <Button
          variant="danger"
          label={t('delete')}
          busy={deletion.isPending}
          onPress={() => deletion.mutate(undefined, { onSuccess: onClose })}
        />
      )}
    </Sheet>
  );
}
