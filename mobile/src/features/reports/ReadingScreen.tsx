import { router } from 'expo-router';
import { Screen } from '@/components/layout';
import { Button, EmptyState, Notice } from '@/components/ui';
import { StudyValues } from '@/features/health';
import { useErrorText } from '@/i18n';
import { Outdated } from './Outdated';
import { useWriting } from './queries';
import { useText } from './text';
import { WritingCard } from './WritingCard';

export function ReadingScreen() {
  const t = useText();
  const errorText = useErrorText();
  const { id, study, query, update, subtitle } = useWriting('reading');
  const reading = query.data;
  const openReport = () => router.push({ pathname: '/study/[id]/report', params: { id } });

  return (
    <Screen
      title={t('reading')}
      subtitle={subtitle}
      query={study}
      footer={
        study.data && <Button variant="outlined" label={t('openReport')} onPress={openReport} />
      }
    >
      {(shown) =>
        reading ? (
          <>
            {reading.outdated && <Outdated update={update} />}
            <WritingCard writing={reading} />
          </>
        ) : (
          <>
            {query.error && !query.isFetching ? (
              <EmptyState
                icon="error-outline"
                tone="warning"
                title={t('unavailable')}
                message={errorText(query.error)}
                action={{ label: t('retry'), onPress: query.refetch }}
              />
            ) : (
              <Notice icon="hourglass-empty" text={t('writing')} />
            )}
            <StudyValues study={shown} />
          </>
        )
      }
    </Screen>
  );
}
