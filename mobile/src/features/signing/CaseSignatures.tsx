import type { CaseDetail } from '@govproc/core/cases';
import type { SignatureRecord } from '@govproc/core/signing';
import { router } from 'expo-router';
import { Button, Card, ErrorNotice, Fact, Text } from '@/components/ui';
import { useSignatures } from './queries';
import { ReceiptFacts } from './Receipt';
import { useText } from './text';

/** One signed document: the citizen's own record, with whoever signed after them. */
function Signed({ own, others }: { own: SignatureRecord; others: SignatureRecord[] }) {
  const t = useText();
  const { fileKey } = others.at(-1) ?? own;
  return (
    <Card title={t(`${own.document}Signed`)} icon="verified">
      <Text variant="small" tone="muted" className="-mt-2">
        {own.fileName}
      </Text>
      <ReceiptFacts record={{ ...own, fileKey }}>
        {others.map(({ verificationCode, signerLabel, signerName }) => (
          <Fact
            key={verificationCode}
            icon="group"
            label={t('alsoSigned', { label: signerLabel ?? '' })}
            value={signerName || t('erasedSigner')}
          />
        ))}
      </ReceiptFacts>
    </Card>
  );
}

function SignedDocuments({ detail: { id, attachments } }: { detail: CaseDetail }) {
  const { data, error, refetch } = useSignatures(id);
  if (!data) return <ErrorNotice error={error} onRetry={refetch} />;
  // An application that was replaced, or is not filed yet, gets no card.
  return attachments
    .filter(({ role, outcome }) => role === 'signed' && outcome !== 'replaced')
    .map(({ fileKey }) => {
      const last = data.items.find((record) => record.fileKey === fileKey);
      const [own, ...others] = data.items.filter(({ requestId }) => requestId === last?.requestId);
      return own && <Signed key={fileKey} own={own} others={others} />;
    });
}

function Awaited({ detail: { id, request }, name }: { detail: CaseDetail; name: string }) {
  const t = useText();
  const signed = useSignatures(id).data?.items.some(({ requestId }) => requestId === request?.id);
  return (
    <Card title={t(signed ? 'othersAwaited' : 'awaited')} icon={signed ? 'group' : 'draw'}>
      <Text tone="muted">{name}</Text>
      <Button
        label={t(signed ? 'toSigners' : 'sign')}
        onPress={() => router.push(`/case/${id}/sign`)}
      />
    </Card>
  );
}

export function CaseSignatures({ detail }: { detail: CaseDetail }) {
  const t = useText();
  const { request, attachments } = detail;
  const awaited = request?.correction
    ? t('correctedAwaited')
    : attachments.find(({ fileKey }) => fileKey === request?.signFileKey)?.name;
  return (
    <>
      {!!awaited && <Awaited detail={detail} name={awaited} />}
      {attachments.some(({ role }) => role === 'signed') && <SignedDocuments detail={detail} />}
    </>
  );
}
