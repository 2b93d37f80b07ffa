import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Screen } from '@/components/layout';
import { goBack } from '@/components/navigation';
import { ErrorNotice } from '@/components/ui';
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
import { ImportStep } from './import/ImportStep';
import { PagesStep } from './intake/PagesStep';
import { ReadingStep } from './intake/ReadingStep';
import { SourceStep } from './intake/SourceStep';
import { usePages } from './intake/use-pages';
import { forgetExtractions, useExtraction, useFindRepeats } from './queries';
import { LeftOut } from './review/LeftOut';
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
  const { studyId: id, extractionId, review, answers } = draft;
  const pages = usePages(api, draft, update);
  const report = useExtraction(review && extractionId).data?.report;
  const create = useCreateStudy();
  const correct = useCorrectStudy(id);
  const duplicates = useFindDuplicates();
  const findRepeats = useFindRepeats();
  const [hasEnded, setHasEnded] = useState(false);

  // Backing out of the camera leaves an empty draft, which sign-out would warn of as unsent.
  useEffect(() => () => dropIfEmpty(studyDraftKey(api)), [api]);

  function end(readingIds = extractionId ? [extractionId] : []) {
    setHasEnded(true);
    void forgetExtractions(api, readingIds);
    void discardDraft(key);
  }

  async function findCopies(content: StudyContent) {
    const [study] = await duplicates.mutateAsync({ id, fileKeys: pages.fileKeys, ...content });
    return { study, repeats: await findRepeats({ ...content, id }) };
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
  // Release 0.2.0 read a PDF and photos as one report, and its drafts may hold such a reading.
  const isImport = answers !== undefined || (pages.areManyReports && !extractionId && !review);
  if (isImport && draft.files.length > 0) {
    return (
      <ImportStep
        id={id}
        pages={pages}
        readId={extractionId}
        answers={answers ?? {}}
        onAnswer={(change) => update((current) => ({ answers: change(current.answers ?? {}) }))}
        onEnd={(readingIds, isSaved) => {
          end(readingIds);
          if (isSaved) router.replace({ pathname: '/import/[id]', params: { id } });
          else goBack();
        }}
      />
    );
  }
  if (review) {
    return (
      <ReviewStep
        title={t(report ? 'reviewTitle' : 'byHandTitle')}
        subtitle={t(report ? 'reviewHint' : 'byHandHint')}
        review={review}
        strips={report?.values.map(({ strip }) => strip)}
        onChange={(changes) =>
          update((current) => ({ review: { ...review, ...current.review, ...changes } }))
        }
        findCopies={findCopies}
        save={save}
        onBack={isUntouched(review) ? () => update(() => ({ review: undefined })) : undefined}
        discardLabel={t('discardStudy')}
        onDiscard={() => {
          end();
          goBack();
        }}
      >
        {report && <LeftOut reports={[{ report }]} />}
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
        onRead={(read) =>
          update(() => (read.studies.length > 1 ? { answers: {} } : { review: reviewOf(read) }))
        }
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
