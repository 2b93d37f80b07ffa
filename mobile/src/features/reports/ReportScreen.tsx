import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { Screen } from '@/components/layout';
import { Button, Card, ErrorNotice, Icon, Text, Touchable } from '@/components/ui';
import { printPdf } from '@/services/print';
import { shareFile } from '@/services/sharing';
import { Outdated } from './Outdated';
import { usePdf, useWriting } from './queries';
import { useText } from './text';
import { WritingCard } from './WritingCard';

export function ReportScreen() {
  const t = useText();
  const { study, query, update, subtitle } = useWriting('report');
  const sharing = usePdf(shareFile, study.data?.date);
  const printing = usePdf(printPdf, study.data?.date);
  const visit = useMutation({ mutationFn: (url: string) => Linking.openURL(url) });
  const report = query.data;

  // Paper cannot say that it is outdated, so such a report is updated before it leaves the app.
  const footer = report && (
    <>
      <ErrorNotice error={sharing.error ?? printing.error ?? visit.error} />
      <Button
        icon="picture-as-pdf"
        label={t('export')}
        disabled={report.outdated}
        busy={sharing.isPending}
        onPress={() => sharing.mutate(report)}
      />
    </>
  );

  return (
    <Screen title={t('report')} subtitle={subtitle} query={query} footer={footer}>
      {report && (
        <>
          {report.outdated && <Outdated update={update} />}
          <WritingCard writing={report}>
            <Button
              small
              variant="soft"
              icon="print"
              className="grow"
              label={t('print')}
              disabled={report.outdated}
              busy={printing.isPending}
              onPress={() => printing.mutate(report)}
            />
          </WritingCard>
          <Card title={t('sources')} icon="menu-book">
            {report.sources.map(({ title, url }) => (
              <Touchable
                key={url}
                role="link"
                className="flex-row items-center gap-3"
                onPress={() => visit.mutate(url)}
              >
                <Text variant="small" weight="semibold" tone="brand" className="flex-1">
                  {title}
                </Text>
                <Icon name="open-in-new" size={18} color="brand" />
              </Touchable>
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
