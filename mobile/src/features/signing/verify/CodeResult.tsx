import type { CodeRecord } from '@govproc/core/signing';
import type { ReactNode } from 'react';
import { Card, Divider, Fact } from '@/components/ui';
import { useFormat } from '@/i18n';
import { Fingerprint } from '../Fingerprint';
import { Outcome } from '../Outcome';
import { useText } from './text';

/** Never green: a real code can be copied onto a forged page. */
export function CodeResult({ record, children }: { record: CodeRecord; children: ReactNode }) {
  const t = useText();
  const format = useFormat();
  return (
    <Card>
      <Outcome
        icon="qr-code-2"
        tone="info"
        title={t(`${record.kind}Code`)}
        message={t('codeLimit')}
      />
      {children}
      <Divider />
      <Fact label={t('code')} value={record.code} />
      <Fact label={t('agencyName')} value={record.agencyName} />
      <Fact label={t('timestamped')} value={format.dateTime(record.signedAt)} />
      {!!record.initials && <Fact label={t('initials')} value={record.initials} />}
      <Fingerprint label={t('sha256')} hex={record.sha256} />
    </Card>
  );
}
