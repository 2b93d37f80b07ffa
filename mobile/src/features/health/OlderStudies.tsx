import { Button, ErrorNotice } from '@/components/ui';
import { useStudies } from './queries';
import { useText } from './text';

export function OlderStudies() {
  const t = useText();
  const { older } = useStudies();
  if (!older.exist) return null;
  return (
    <>
      <ErrorNotice error={older.error} />
      <Button variant="soft" label={t('olderStudies')} busy={older.loading} onPress={older.load} />
    </>
  );
}
