import type { ImportAnswers } from '@govproc/core/imports';
import { useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { Button, EmptyState, ProgressBar } from '@/components/ui';
import { Refusals } from '@/features/documents';
import type { Pages } from '../intake/use-pages';
import { DiscardSheet } from '../review/DiscardSheet';
import { ImportReview } from './ImportReview';
import { useText } from './text';
import { Troubles } from './Troubles';
import { useSources } from './use-sources';

interface Props {
  id: string;
  pages: Pages;
  /** The reading that has already been made of the files, if there is one. */
  readId?: string;
  answers: ImportAnswers;
  onAnswer: (change: (answers: ImportAnswers) => ImportAnswers) => void;
  /** Given the readings, which are then of no more use. */
  onEnd: (readingIds: string[], isSaved: boolean) => void;
}

/** Many files, or one with many dates: all are read, and then reviewed together. */
export function ImportStep({ pages, readId, onEnd, ...review }: Props) {
  const t = useText();
  const { readings, sources, troubles, ended, areRead } = useSources(pages, readId);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const end = (isSaved: boolean) =>
    onEnd(
      readings.map(({ id }) => id),
      isSaved,
    );
  const problems = (
    <>
      <Refusals slot={pages.slot} />
      <Troubles
        troubles={
          readings.length > 1
            ? troubles
            : troubles.map((only) => ({ ...only, remove: () => end(false) }))
        }
      />
    </>
  );
  const discard = (
    <Button variant="quiet" label={t('discard')} onPress={() => setIsDiscarding(true)} />
  );

  return (
    <>
      {areRead && sources.length > 0 ? (
        <ImportReview
          {...review}
          sources={sources}
          top={problems}
          bottom={discard}
          onFilesLost={pages.uploadAgain}
          onEnd={end}
        />
      ) : (
        <Screen title={t('title')} offlineText={t('offline')}>
          {!areRead && (
            <EmptyState
              icon="document-scanner"
              title={t('reading')}
              message={t('progress', { ended, count: readings.length })}
            >
              <View className="w-full pt-2">
                <ProgressBar label={t('reading')} share={(ended + 0.5) / (readings.length + 1)} />
              </View>
            </EmptyState>
          )}
          {problems}
          {discard}
        </Screen>
      )}
      <DiscardSheet
        open={isDiscarding}
        title={t('discard')}
        onConfirm={() => end(false)}
        onClose={() => setIsDiscarding(false)}
      />
    </>
  );
}
