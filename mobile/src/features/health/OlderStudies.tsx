import { Button, ErrorNotice } from '@/components/ui';
import { useStudies } from './queries';
import { useText } from './text';

export function OlderStudies() {
  const t = useText();
  const { query } = useStudies();
  if (!query.hasNextPage) return null;
  return (
    <>
      <ErrorNotice error={query.isFetchNextPageError && query.error} />
      <Button
        variant="soft"
        label={t('olderStudies')}
        busy={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
      />
    </>
  );
}
