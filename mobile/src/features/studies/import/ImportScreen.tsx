import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Screen } from '@/components/layout';
import { Button, ConfirmSheet, EmptyState } from '@/components/ui';
import { useImport, useUndoImport } from './queries';
import { useText } from './text';
import { useTally } from './use-tally';

/** What an import added, and the way to take all of it back. */
export function ImportScreen() {
  const t = useText();
  const tally = useTally();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useImport(id);
  const undo = useUndoImport(id);
  const [isUndoing, setIsUndoing] = useState(false);
  const summary = query.data && tally(query.data);

  return (
    <Screen
      title={t('doneTitle')}
      query={query}
      footer={<Button label={t('seeCharts')} onPress={() => router.dismissTo('/health')} />}
    >
      {summary ? (
        <>
          <EmptyState icon="insights" tone="success" title={summary.size} message={summary.span} />
          <Button
            variant="outlined"
            icon="undo"
            label={t('undo')}
            onPress={() => setIsUndoing(true)}
          />
          <ConfirmSheet
            open={isUndoing}
            icon="undo"
            tone="danger"
            title={t('undo')}
            message={t('undoHint', { size: summary.size })}
            confirmLabel={t('undoConfirm')}
            busy={undo.isPending}
            error={undo.error}
            onConfirm={() => undo.mutate()}
            onClose={() => setIsUndoing(false)}
          />
        </>
      ) : (
        <EmptyState icon="undo" title={t('undone')} message={t('undoneHint')} />
      )}
    </Screen>
  );
}
