import { useMutation } from '@tanstack/react-query';
import { Button, Card, ErrorNotice, Notice, Text } from '@/components/ui';
import { LocationFacts } from '@/features/cases';
import { captureLocation } from '@/services/location';
import { useAgency } from '@/state/session';
import { StepScreen } from './StepScreen';
import { useText } from './text';
import type { Filing } from './use-filing';

export function LocationStep({ filing }: { filing: Filing }) {
  const t = useText();
  const agency = useAgency();
  const { location } = filing.draft;
  const capture = useMutation({ mutationFn: captureLocation });
  return (
    <StepScreen filing={filing}>
      <Card title={t('locationWhy')} icon="location-on">
        <Text>{t('locationReason', { agency: agency.name })}</Text>
        {location && <Notice tone="success" text={t('locationTaken')} />}
        {location && <LocationFacts location={location} />}
        <ErrorNotice error={capture.error} />
        <Button
          variant="soft"
          icon="my-location"
          label={t(location ? 'updateLocation' : 'shareLocation')}
          busy={capture.isPending}
          onPress={() =>
            capture.mutate(undefined, {
              onSuccess: (found) => filing.update(() => ({ location: found })),
            })
          }
        />
      </Card>
    </StepScreen>
  );
}
