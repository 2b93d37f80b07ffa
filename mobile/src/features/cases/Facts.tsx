import type { CaseLocation } from '@govproc/core/cases';
import { Fact } from '@/components/ui';
import { useText } from './text';

export function LocationFacts({ location: { lat, lng, accuracyM } }: { location: CaseLocation }) {
  const t = useText();
  return (
    <>
      <Fact label={t('coordinates')} value={`${lat.toFixed(5)}, ${lng.toFixed(5)}`} />
      <Fact label={t('accuracy')} value={t('metres', { metres: Math.ceil(accuracyM) })} />
    </>
  );
}
