import type { SignatureRecord } from '@govproc/core/signing';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, Divider, ErrorNotice, Fact, Notice, Row, Text } from '@/components/ui';
import { useCommonText, useFormat } from '@/i18n';
import { AuditSheet } from './AuditSheet';
import { Outcome } from './Outcome';
import { openDocument, useShareDocument } from './reader/queries';
import { methodOf, useText } from './text';

/** Who signed, when and how, with the signed file and its audit record. */
export function ReceiptFacts({
  record,
  children,
}: {
  record: SignatureRecord;
  children?: ReactNode;
}) {
  const t = useText();
  const common = useCommonText();
  const format = useFormat();
  const share = useShareDocument(record, record.fileName);
  const [auditOpen, setAuditOpen] = useState(false);
  return (
    <>
      <Fact
        icon="person"
        label={t(record.confirmedBy ? 'confirmedSigner' : 'signer')}
        value={record.signerName}
      />
      {record.filedAs && (
        <Fact
          icon="history"
          label={t('filedAs')}
          value={`${record.filedAs.fullName} · ${record.filedAs.nationalId}`}
        />
      )}
      {!!record.signerLabel && (
        <Fact icon="badge" label={t('capacity')} value={record.signerLabel} />
      )}
      <Fact icon="schedule" label={t('when')} value={format.dateTime(record.signedAt)} />
      <Fact
        icon={record.method === 'device' ? 'fingerprint' : 'lock'}
        label={t('how')}
        value={methodOf(record, t)}
      />
      {children}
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
          onPress={() => openDocument({ fileKey: record.fileKey })}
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
  message,
  enrolmentFailed,
  children,
}: {
  record: SignatureRecord;
  /** What happens next. */
  message: string;
  enrolmentFailed?: boolean;
  /** What is still to do. It stands before the details. */
  children?: ReactNode;
}) {
  const t = useText();
  const title = t(`${record.document}Signed`);
  return (
    <>
      <Card>
        <Outcome icon="verified" tone="success" title={title} message={message} />
        {enrolmentFailed && <Notice tone="warning" text={t('enrolmentFailed')} />}
      </Card>
      {children}
      <Card>
        <ReceiptFacts record={record} />
      </Card>
    </>
  );
}
