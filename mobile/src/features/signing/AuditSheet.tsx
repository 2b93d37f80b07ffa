import type { SignatureRecord } from '@govproc/core/signing';
import { Divider, Fact, Sheet } from '@/components/ui';
import { useFormat } from '@/i18n';
import { Fingerprint } from './Fingerprint';
import { methodOf, useText } from './text';

const TO_THE_SECOND: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  second: '2-digit',
  timeZoneName: 'short',
};

interface Props {
  record: SignatureRecord;
  open: boolean;
  onClose: () => void;
}

export function AuditSheet({ record, open, onClose }: Props) {
  const t = useText();
  const format = useFormat();
  const { confirmedBy, confirmedAt } = record;
  return (
    <Sheet open={open} onClose={onClose} title={t('audit')} message={t('auditIntro')}>
      <Fact label={t(confirmedBy ? 'confirmedSigner' : 'signer')} value={record.signerName} />
      <Fact label={t(confirmedBy ? 'confirmedId' : 'nationalId')} value={record.signerNationalId} />
      {confirmedBy && !!confirmedAt && (
        <Fact
          label={t('identity')}
          value={t(`${confirmedBy}On`, { date: format.date(confirmedAt) })}
        />
      )}
      <Fact label={t('how')} value={methodOf(record, t)} />
      <Fact label={t('consentText')} value={record.consentText} />
      <Divider />
      {(['shownAt', 'consentedAt', 'signedAt'] as const).map((moment) => (
        <Fact key={moment} label={t(moment)} value={format.moment(record[moment], TO_THE_SECOND)} />
      ))}
      <Divider />
      {(['documentSha256', 'signedSha256', 'certificateSerial'] as const).map((name) => (
        <Fingerprint key={name} label={t(name)} hex={record[name]} />
      ))}
    </Sheet>
  );
}
