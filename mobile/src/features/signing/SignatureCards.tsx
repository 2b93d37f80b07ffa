import type { CaseDetail } from '@govproc/core/cases';
import { router } from 'expo-router';
import { Button, Card, ErrorNotice, Text } from '@/components/ui';
import { useSignatures } from './queries';
import { ReceiptFacts } from './Receipt';
import { useText } from './text';

export function SignatureCards({ detail: { id, request, attachments } }: { detail: CaseDetail }) {
  const t = useText();
  const signatures = useSignatures(id);
  const awaited = attachments.find(({ fileKey }) => fileKey === request?.signFileKey);
  return (
    <>
      {awaited && (
        <Card title={t('awaited')} icon="draw">
          <Text tone="muted">{awaited.name}</Text>
          <Button label={t('sign')} onPress={() => router.push(`/case/${id}/sign`)} />
        </Card>
      )}
      {signatures.data?.items.map((record) => (
        <Card
          key={record.fileKey}
          title={t(record.requestId ? 'documentSigned' : 'applicationSigned')}
          icon="verified"
        >
          <Text variant="small" tone="muted" className="-mt-2">
            {record.fileName}
          </Text>
          <ReceiptFacts record={record} />
        </Card>
      ))}
      {!signatures.data && <ErrorNotice error={signatures.error} onRetry={signatures.refetch} />}
    </>
  );
}
