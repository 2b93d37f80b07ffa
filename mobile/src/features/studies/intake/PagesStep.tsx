import { LIMITS } from '@govproc/core/limits';
import { useEffect } from 'react';
import { Screen } from '@/components/layout';
import { Button, Card, Notice } from '@/components/ui';
import { FileStrip, SourceButtons, Refusals } from '@/features/documents';
import { useText } from './text';
import type { Pages } from './use-pages';

export function PagesStep({ pages, onRead }: { pages: Pages; onRead: () => void }) {
  const t = useText();
  const { slot, areUploaded, isOneFile } = pages;
  const isTooLong = slot.entries.length > LIMITS.studyPages;

  // A PDF or a spreadsheet is a whole report, so there is no other page to wait for.
  useEffect(() => {
    if (isOneFile && areUploaded) onRead();
  }, [isOneFile, areUploaded, onRead]);

  return (
    <Screen
      title={t('pagesTitle')}
      subtitle={isOneFile ? undefined : t('pagesHint')}
      offlineText={t('offline')}
      footer={
        !isOneFile && (
          <Button
            icon="document-scanner"
            label={t('read')}
            disabled={!areUploaded || isTooLong}
            onPress={onRead}
          />
        )
      }
    >
      {isTooLong && (
        <Notice tone="warning" text={t('tooManyPhotos', { photos: LIMITS.studyPages })} />
      )}
      <Card>
        {slot.entries.map((entry) => (
          <FileStrip
            key={entry.file.id}
            entry={entry}
            onReplace={() => slot.pick(isOneFile ? 'files' : 'photos', entry.file.id)}
            onRemove={() => slot.remove(entry.file.id)}
          />
        ))}
        <Refusals slot={slot} />
        {!isOneFile && (
          <SourceButtons sources={['camera', 'photos']} busy={slot.busy} onPick={slot.pick} />
        )}
      </Card>
      {!isOneFile && <Notice icon="lightbulb-outline" text={t('photoTip')} />}
    </Screen>
  );
}
