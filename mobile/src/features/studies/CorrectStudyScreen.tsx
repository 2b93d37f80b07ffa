import { NO_QUESTIONS } from '@govproc/core/extraction';
import type { Study } from '@govproc/core/studies';
import { router, useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/layout';
import { Notice } from '@/components/ui';
import { useCorrectStudy, useStudy } from '@/features/health';
import { hasCode } from '@/services/errors';
import { clearStored, store, useStored } from '@/services/storage';
import { useDirectoryApi } from '@/state/api';
import { studyDraftKey, type Review } from './draft';
import { ReviewStep } from './review/ReviewStep';
import { useText } from './review/text';
import type { StudyContent } from './review/use-saving';

type Correction = Review & Pick<Study, 'revision'>;

const correctionOf = ({ date, lab, values, revision }: Study): Correction => ({
  date,
  lab,
  revision,
  dateChoices: [],
  entries: values.map((value, index) => ({ index, value, ...NO_QUESTIONS })),
});

export function CorrectStudyScreen() {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const key = studyDraftKey(useDirectoryApi(), id);
  const stored = useStored<Correction>(key);
  const query = useStudy(id);
  const correct = useCorrectStudy(id);
  const study = query.data;
  if (!study) return <Screen title={t('correctTitle')} query={query} />;
  const correction = stored ?? correctionOf(study);

  function leave() {
    void clearStored(key);
    router.dismissTo({ pathname: '/study/[id]', params: { id } });
  }

  async function save(content: StudyContent) {
    await correct.mutateAsync({ ...content, revision: study?.revision }).catch(async (error) => {
      // The newer revision brings up the warning below, after which saving replaces it.
      if (hasCode(error, 'study_changed')) await query.refetch();
      throw error;
    });
    leave();
  }

  return (
    <ReviewStep
      title={t('correctTitle')}
      subtitle={t('correctHint')}
      review={correction}
      owner={study.patientId}
      onChange={(changes) => void store(key, { ...correction, ...changes })}
      save={save}
      discardLabel={t('discardChanges')}
      onDiscard={stored && leave}
    >
      {correction.revision !== study.revision && (
        <Notice tone="warning" text={t('changedElsewhere')} />
      )}
    </ReviewStep>
  );
}
