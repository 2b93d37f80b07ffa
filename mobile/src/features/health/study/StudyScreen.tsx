import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { Screen } from '@/components/layout';
import { useDirectoryApi } from '@/state/api';
import { choosePerson, usePersonName } from '../people/queries';
import { useStudy } from '../queries';
import { StudyBadges } from '../Result';
import { useText } from '../text';
import { useWording } from '../wording';
import { Explanations } from './Explanations';
import { Originals } from './Originals';
import { StudyActions } from './StudyActions';
import { StudyValues } from './StudyValues';
import { useStudyText } from './text';

export function StudyScreen() {
  const t = useStudyText();
  const health = useText();
  const say = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStudy(id);
  const api = useDirectoryApi();
  const patientId = query.data?.patientId;
  // Its charts and comparisons are those of its own person, however it was reached.
  useFocusEffect(
    useCallback(() => {
      if (patientId !== undefined) choosePerson(api, patientId);
    }, [api, patientId]),
  );
  const subtitle = [usePersonName(), query.data?.lab].filter(Boolean).join(' · ');
  return (
    <Screen
      title={query.data ? t('title', { date: say.date(query.data.date) }) : health('title')}
      subtitle={subtitle}
      query={query}
    >
      {(study) => (
        <>
          <StudyBadges study={study} />
          <Explanations id={id} />
          <StudyValues study={study} />
          {study.fileKeys.length > 0 && <Originals studyId={id} />}
          <StudyActions study={study} />
        </>
      )}
    </Screen>
  );
}
