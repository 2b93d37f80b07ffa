import type { CaseDetail } from '@govproc/core/cases';
import { router } from 'expo-router';
import { Button, Card, ErrorNotice, Text } from '@/components/ui';
import { useSignatures } from './queries';
import { ReceiptFacts } from './Receipt';
import { useText } from './text';

function SignatureCards({ detail: { id, request, attachments } }: { detail: CaseDetail }) {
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

export function CaseSignatures({ detail }: { detail: CaseDetail }) {
  const involved =
    detail.request?.signFileKey || detail.attachments.some(({ role }) => role === 'signed');
  return involved ? <SignatureCards detail={detail} /> : null;
}
