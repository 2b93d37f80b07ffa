import type { SignatureRecord } from '@govproc/core/signing';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Divider, ErrorNotice, Fact, Notice, Row, Text } from '@/components/ui';
import { useCommonText, useFormat } from '@/i18n';
import { AuditSheet } from './AuditSheet';
import { Outcome } from './Outcome';
import { openDocument, useShareDocument } from './reader/queries';
import { methodOf, useText } from './text';

/** Who signed, when and how, with the signed file and its audit record. */
export function ReceiptFacts({ record }: { record: SignatureRecord }) {
  const t = useText();
  const common = useCommonText();
  const format = useFormat();
  const share = useShareDocument(record, record.fileName);
  const [auditOpen, setAuditOpen] = useState(false);
  return (
    <>
      <Fact icon="person" label={t('signer')} value={record.signerName} />
      <Fact icon="schedule" label={t('when')} value={format.dateTime(record.signedAt)} />
      <Fact
        icon={record.method === 'device' ? 'fingerprint' : 'lock'}
        label={t('how')}
        value={methodOf(record, t)}
      />
      <View className="items-center rounded-xl bg-brand-soft p-3">
        <Text variant="small" tone="muted" className="text-center">
          {t('code')}
        </Text>
        <Text
          selectable
          testID="verification-code"
          variant="section"
          weight="extrabold"
          tone="brand"
          className="text-center tracking-wider"
        >
          {record.verificationCode}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          variant="outlined"
          className="grow"
          icon="description"
          label={t('view')}
          onPress={() => openDocument(record)}
        />
        <Button
          small
          variant="outlined"
          className="grow"
          icon="share"
          label={common('share')}
          busy={share.isPending}
          onPress={() => share.mutate()}
        />
      </View>
      <ErrorNotice error={share.error} />
      <Divider />
      <Row icon="receipt-long" title={t('audit')} onPress={() => setAuditOpen(true)} />
      <AuditSheet record={record} open={auditOpen} onClose={() => setAuditOpen(false)} />
    </>
  );
}

/** What takes the document's place once it is signed. */
export function Receipt({
  record,
  enrolmentFailed,
}: {
  record: SignatureRecord;
  enrolmentFailed?: boolean;
}) {
  const t = useText();
  const title = t(record.requestId ? 'documentSigned' : 'applicationSigned');
  return (
    <Card>
      <Outcome
        icon="verified"
        tone="success"
        title={title}
        message={t(record.requestId ? 'agencyHasIt' : 'submitNext')}
      />
      {enrolmentFailed && <Notice tone="warning" text={t('enrolmentFailed')} />}
      <Divider />
      <ReceiptFacts record={record} />
    </Card>
  );
}
