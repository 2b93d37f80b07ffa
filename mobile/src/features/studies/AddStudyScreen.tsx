import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Screen } from '@/components/layout';
import { goBack } from '@/components/navigation';
import { ErrorNotice, Notice } from '@/components/ui';
import { useCorrectStudy, useCreateStudy, useFindDuplicates } from '@/features/health';
import { AppError, hasCode } from '@/services/errors';
import { useDirectoryApi } from '@/state/api';
import { discardDraft, useSavedRecord } from '@/state/drafts';
import {
  dropIfEmpty,
  EMPTY_REVIEW,
  isUntouched,
  reviewOf,
  studyDraftKey,
  type NewStudyDraft,
} from './draft';
import { PagesStep } from './intake/PagesStep';
import { ReadingStep } from './intake/ReadingStep';
import { SourceStep } from './intake/SourceStep';
import { usePages } from './intake/use-pages';
import { forgetExtraction, useExtraction } from './queries';
import { ReviewStep } from './review/ReviewStep';
import { useText } from './review/text';
import type { StudyContent } from './review/use-saving';

const blank = (): NewStudyDraft => ({ studyId: randomUUID(), files: [] });

/** Every step works on one stored draft, so leaving at any point loses nothing. */
function AddStudy({ onStartOver }: { onStartOver: () => void }) {
  const t = useText();
  const api = useDirectoryApi();
  const key = studyDraftKey(api);
  const [draft, update] = useSavedRecord(key, blank);
  const { studyId: id, extractionId, review } = draft;
  const pages = usePages(api, draft, update);
  const report = useExtraction(review && extractionId).data?.report;
  const create = useCreateStudy();
  const correct = useCorrectStudy(id);
  const duplicates = useFindDuplicates();
  const [hasEnded, setHasEnded] = useState(false);

  // Backing out of the camera leaves an empty draft, which sign-out would warn of as unsent.
  useEffect(() => () => dropIfEmpty(studyDraftKey(api)), [api]);

  function end() {
    setHasEnded(true);
    forgetExtraction(api, extractionId);
    void discardDraft(key);
  }

  async function save(content: StudyContent) {
    if (!pages.areUploaded) throw new AppError('file_missing');
    const { fileKeys } = pages;
    try {
      await create.mutateAsync({ id, fileKeys, ...content });
    } catch (error) {
      if (hasCode(error, 'file_missing')) pages.uploadAgain();
      if (!hasCode(error, 'study_exists')) throw error;
      // An earlier save arrived though its answer did not, and the draft has changed since.
      await correct.mutateAsync({ fileKeys, ...content });
    }
    end();
    router.replace({ pathname: '/study/[id]', params: { id } });
  }

  const enterByHand = () => update(() => ({ review: EMPTY_REVIEW }));

  if (hasEnded) return <Screen />;
  if (review) {
    const { unreadPages: unread = [], unreadTests: missed = [] } = report ?? {};
    return (
      <ReviewStep
        title={t(report ? 'reviewTitle' : 'byHandTitle')}
        subtitle={t(report ? 'reviewHint' : 'byHandHint')}
        review={review}
        strips={report?.values.map(({ strip }) => strip)}
        onChange={(changes) =>
          update((current) => ({ review: { ...review, ...current.review, ...changes } }))
        }
        findDuplicates={(content) =>
          duplicates.mutateAsync({ id, fileKeys: pages.fileKeys, ...content })
        }
        save={save}
        onBack={isUntouched(review) ? () => update(() => ({ review: undefined })) : undefined}
        discardLabel={t('discardStudy')}
        onDiscard={() => {
          end();
          goBack();
        }}
      >
        {unread.length > 0 && (
          <Notice
            tone="warning"
            text={t('unreadPages', { count: unread.length, pages: unread.join(', ') })}
          />
        )}
        {missed.length > 0 && (
          <Notice tone="warning" text={t('unreadTests', { tests: missed.join(', ') })} />
        )}
        {pages.slot.entries.map(({ file, error, retry }) => (
          <ErrorNotice key={file.id} error={error} onRetry={retry} />
        ))}
      </ReviewStep>
    );
  }
  if (extractionId) {
    return (
      <ReadingStep
        id={extractionId}
        fileKeys={pages.fileKeys}
        onRead={(read) => update(() => ({ review: reviewOf(read) }))}
        onFilesLost={() => {
          pages.uploadAgain();
          update(() => ({ extractionId: undefined }));
        }}
        onEnterByHand={enterByHand}
        onStartOver={() => {
          end();
          onStartOver();
        }}
      />
    );
  }
  if (draft.files.length === 0) return <SourceStep pages={pages} onEnterByHand={enterByHand} />;
  return <PagesStep pages={pages} onRead={() => update(() => ({ extractionId: randomUUID() }))} />;
}

export function AddStudyScreen() {
  const [attempt, setAttempt] = useState(0);
  return <AddStudy key={attempt} onStartOver={() => setAttempt(attempt + 1)} />;
}
