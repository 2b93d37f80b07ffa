import { LIMITS } from '@govproc/core/limits';
import { visitRequestSchema, type VisitSummary } from '@govproc/core/reports';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { Screen } from '@/components/layout';
import { Button, Card, EmptyState, ErrorNotice, TextField } from '@/components/ui';
import {
  everySeries,
  healthKey,
  type Period,
  PeriodChoice,
  startOf,
  useChartsPdf,
  useOverview,
  usePatientId,
  usePersonName,
  useTrends,
  useVisitQuestions,
} from '@/features/health';
import { useFormat } from '@/i18n';
import { printPdf } from '@/services/print';
import { useDirectoryApi } from '@/state/api';
import { useText } from '../text';
import { WritingCard } from '../WritingCard';
import { proposedKeys, TestsCard } from './TestsCard';
import { useVisitText } from './text';

function usePreview(keys: string[], from: string | undefined) {
  const api = useDirectoryApi();
  const wanted = { keys, from, patientId: usePatientId(), locale: useFormat().locale, pdf: false };
  return useQuery({
    queryKey: healthKey(api, 'visit', wanted),
    queryFn: () => api.post<VisitSummary>('/studies/summary', wanted),
    enabled: keys.length > 0,
    placeholderData: keepPreviousData,
  });
}

export function VisitScreen() {
  const t = useVisitText();
  const report = useText();
  const overview = useOverview();
  const all = everySeries(overview.data);
  const trends = useTrends(all);
  const proposed = trends ? proposedKeys(all, trends) : [];
  const [ticked, setTicked] = useState<string[]>();
  const keys = ticked?.filter((key) => all.some((one) => one.key === key)) ?? proposed;
  const [period, setPeriod] = useState<Period>('all');
  const [typed, setTyped] = useVisitQuestions();
  const questions = typed.split('\n').filter((line) => line.trim() !== '');
  const questionsFit = visitRequestSchema.shape.questions.safeParse(questions).success;
  const wanted = { keys, from: startOf(period), questions };
  const preview = usePreview(keys, wanted.from);
  const sharing = useChartsPdf();
  const printing = useChartsPdf(printPdf);
  const isReady = keys.length > 0 && questionsFit;
  const name = usePersonName();

  const footer = all.length > 0 && (
    <>
      <ErrorNotice error={sharing.error ?? printing.error} />
      <Button
        icon="picture-as-pdf"
        label={report('export')}
        disabled={!isReady}
        busy={sharing.isPending}
        onPress={() => sharing.mutate(wanted)}
      />
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={[name, t('subtitle')].filter(Boolean).join(' · ')}
      query={trends ? overview : { ...overview, data: undefined, isFetching: true }}
      footer={footer}
    >
      {all.length === 0 ? (
        <EmptyState
          icon="science"
          title={t('noResults')}
          action={{ label: t('toHealth'), onPress: () => router.dismissTo('/health') }}
        />
      ) : (
        <>
          <TestsCard
            all={all}
            trends={trends ?? []}
            proposed={proposed}
            keys={keys}
            onChange={setTicked}
          />
          <Card title={t('period')} icon="date-range">
            <PeriodChoice value={period} onChange={setPeriod} />
            <ErrorNotice error={preview.error} />
          </Card>
          <Card title={t('questions')} icon="help-outline">
            <TextField
              multiline
              optional
              label={t('questionsLabel')}
              hint={t('questionsHint')}
              error={
                questionsFit
                  ? undefined
                  : t('tooManyQuestions', {
                      most: LIMITS.visitQuestions,
                      length: LIMITS.questionChars,
                    })
              }
              value={typed}
              onChangeText={setTyped}
            />
          </Card>
          {preview.data && keys.length > 0 && (
            <WritingCard
              title={t('preview')}
              writing={preview.data}
              alsoHeard={
                questions.length > 0 ? [`${t('questions')}:`, ...questions].join('\n') : undefined
              }
            >
              <Button
                small
                variant="soft"
                icon="print"
                className="grow"
                label={report('print')}
                disabled={!isReady}
                busy={printing.isPending}
                onPress={() => printing.mutate(wanted)}
              />
            </WritingCard>
          )}
        </>
      )}
    </Screen>
  );
}
