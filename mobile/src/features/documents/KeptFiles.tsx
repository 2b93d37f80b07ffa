import { acceptsType, type StoredFile } from '@govproc/core/cases';
import { MB } from '@govproc/core/limits';
import { hasEnded, type EarlierFile, type HeldDocument } from '@govproc/core/signing';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Button, Row, Sheet } from '@/components/ui';
import { useFormat } from '@/i18n';
import type { Api, Page } from '@/services/api';
import { casesKey } from '@/state/cases';
import { GUEST } from '@/state/session';
import { useText } from './text';
import type { Slot } from './use-documents';

type Kept = StoredFile & { about: string | null; at: string };

async function fetchKept(api: Api): Promise<Kept[]> {
  const [documents, earlier] = await Promise.all([
    api.get<Page<HeldDocument>>('/documents'),
    api.get<Page<EarlierFile>>('/earlier-files'),
  ]);
  const kept = [
    ...documents.items
      .filter(({ standing }) => standing !== 'not_submitted' && !hasEnded(standing))
      .map((held) => ({ ...held, about: held.procedureName })),
    ...earlier.items.map((file) => ({ ...file, about: file.label })),
  ];
  return [...new Map(kept.map((file) => [file.fileKey, file])).values()];
}

/** Offers what the agency already holds for this person, if any of it fits the slot. */
export function KeptFiles({ slot, replacingId }: { slot: Slot; replacingId?: string }) {
  const t = useText();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { api, rules, entries } = slot;
  const { data = [] } = useQuery({
    queryKey: [...casesKey(api), 'kept-files'],
    queryFn: () => fetchKept(api),
    enabled: api.scope[1] !== GUEST,
  });
  const fitting = data.filter(
    ({ fileKey, mime, sizeBytes }) =>
      acceptsType(rules.mimeTypes, mime) &&
      sizeBytes <= rules.maxMB * MB &&
      entries.every(({ file }) => file.fileKey !== fileKey),
  );
  if (fitting.length === 0) return null;

  function choose(file: Kept) {
    setOpen(false);
    slot.addStored(file, replacingId);
  }

  return (
    <>
      <Button
        small
        variant="soft"
        icon="folder-open"
        label={t('kept')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={slot.label} message={t('keptHint')}>
        {fitting.map((file) => (
          <Row
            key={file.fileKey}
            icon={file.mime.startsWith('image/') ? 'image' : 'description'}
            title={file.name}
            hint={[file.about, format.date(file.at)].filter(Boolean).join(' · ')}
            onPress={() => choose(file)}
          />
        ))}
      </Sheet>
    </>
  );
}
