import type { ExtractedReport, Extraction } from '@govproc/core/extraction';
import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Screen } from '@/components/layout';
import { Button, EmptyState, ErrorNotice, ProgressBar, Text } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { hasCode } from '@/services/errors';
import { useColors } from '@/theme';
import { useExtraction, useRetryExtraction } from '../queries';
import { isLocked, PasswordRequest, useFailureText } from './failures';
import { useText } from './text';

function Progress({ extraction }: { extraction?: Extraction }) {
  const t = useText();
  const { brand } = useColors();
  const { ahead = 0, pagesRead = 0, pageCount } = extraction ?? {};
  const stage = () => {
    if (ahead > 0) return t('waiting', { count: ahead });
    if (!pageCount) return t('opening');
    return pagesRead < pageCount ? t('onPage', { page: pagesRead + 1, pageCount }) : t('finishing');
  };
  return (
    <EmptyState icon="document-scanner" title={t('reading')} message={t('readingHint')}>
      <View className="w-full gap-3 pt-2">
        <ProgressBar
          label={t('reading')}
          share={pageCount ? (pagesRead + 0.5) / (pageCount + 1) : 0.05}
        />
        <View className="flex-row items-center justify-center gap-2">
          <ActivityIndicator aria-hidden color={brand} />
          <Text variant="small" weight="semibold" aria-live="polite" className="shrink">
            {stage()}
          </Text>
        </View>
      </View>
    </EmptyState>
  );
}

interface Props {
  id: string;
  fileKeys: string[];
  onRead: (report: ExtractedReport) => void;
  /** The server drops uploads that have waited for weeks. */
  onFilesLost: () => void;
  onEnterByHand: () => void;
  onStartOver: () => void;
}

export function ReadingStep({
  id,
  fileKeys,
  onRead,
  onFilesLost,
  onEnterByHand,
  onStartOver,
}: Props) {
  const t = useText();
  const common = useCommonText();
  const { data: extraction, error, refetch } = useExtraction(id, fileKeys);
  const retry = useRetryExtraction(id);
  const { report, failure } = extraction ?? {};
  const explain = useFailureText();

  useEffect(() => {
    if (report) onRead(report);
  }, [report, onRead]);

  useEffect(() => {
    if (hasCode(error, 'file_missing', 'not_found')) onFilesLost();
  }, [error, onFilesLost]);

  return (
    <Screen title={t('title')} offlineText={t('offline')}>
      {!failure && !error && <Progress extraction={extraction} />}
      {isLocked(failure) && (
        <PasswordRequest
          wasWrong={failure === 'wrong_password'}
          busy={retry.isPending}
          onSubmit={retry.mutate}
        />
      )}
      {failure && !isLocked(failure) && (
        <EmptyState icon="search-off" tone="warning" {...explain(failure)}>
          {failure === 'interrupted' && (
            <Button
              variant="soft"
              label={common('retry')}
              busy={retry.isPending}
              onPress={() => retry.mutate(undefined)}
            />
          )}
        </EmptyState>
      )}
      <ErrorNotice error={error} onRetry={refetch} />
      <ErrorNotice error={retry.error} />
      {!!(failure ?? error) && (
        <Button
          variant={isLocked(failure) ? 'outlined' : 'filled'}
          label={t('byHand')}
          onPress={onEnterByHand}
        />
      )}
      <Button variant="quiet" label={t('startOver')} onPress={onStartOver} />
    </Screen>
  );
}
