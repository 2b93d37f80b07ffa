import { summarise } from '@govproc/core/studies';
import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/layout';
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
  return (
    <Screen
      title={query.data ? t('title', { date: say.date(query.data.date) }) : health('title')}
      subtitle={query.data?.lab}
      query={query}
    >
      {(study) => (
        <>
          <StudyBadges study={summarise(study)} />
          <Explanations id={id} />
          <StudyValues study={study} />
          {study.fileKeys.length > 0 && <Originals studyId={id} />}
          <StudyActions id={id} />
        </>
      )}
    </Screen>
  );
}
