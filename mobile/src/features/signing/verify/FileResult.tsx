import type { Verification } from '@govproc/core/signing';
import { Badge, Card, Fact, Notice, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { Outcome } from '../Outcome';
import { useText } from './text';

const LOOKS = {
  intact: { icon: 'verified', tone: 'success' },
  changed: { icon: 'gpp-bad', tone: 'danger' },
  unknown_signer: { icon: 'gpp-maybe', tone: 'warning' },
  unsigned: { icon: 'remove-moderator', tone: 'neutral' },
  unreadable: { icon: 'broken-image', tone: 'danger' },
} as const;

const KIND_ICONS = {
  citizen: 'draw',
  agency: 'account-balance',
  timestamp: 'schedule',
  other: 'help-outline',
} as const;

function Signature({ signature }: { signature: Verification['signatures'][number] }) {
  const t = useText();
  const format = useFormat();
  const { kind, status, signerName, agencyName, issuerName, signedAt, verificationCode } =
    signature;
  const isTimeProven = signature.timestamped && status === 'intact';
  return (
    <Card title={t(kind)} icon={KIND_ICONS[kind]}>
      <Badge {...LOOKS[status]} label={t(`${status}Badge`)} />
      {!!signerName && <Fact label={t(`${kind}Name`)} value={signerName} />}
      {kind === 'citizen' && !!agencyName && <Fact label={t('signedThrough')} value={agencyName} />}
      {!agencyName && !!issuerName && <Fact label={t('issuer')} value={issuerName} />}
      {!!signedAt && (
        <Fact
          label={t(isTimeProven ? 'timestamped' : 'claimedTime')}
          value={format.dateTime(signedAt)}
        />
      )}
      {!!verificationCode && <Fact label={t('code')} value={verificationCode} />}
      {signature.nameDeclared && (
        <Text variant="small" tone="muted">
          {t('declared')}
        </Text>
      )}
    </Card>
  );
}

interface Props {
  verification: Verification;
  /** The code that was looked up before the file was chosen. */
  expectedCode?: string;
}

export function FileResult({ verification: { verdict, signatures }, expectedCode }: Props) {
  const t = useText();
  const isOtherFile =
    expectedCode && !signatures.some(({ verificationCode }) => verificationCode === expectedCode);
  return (
    <>
      {!!isOtherFile && <Notice tone="danger" text={t('otherFile', { code: expectedCode })} />}
      <Card>
        <Outcome {...LOOKS[verdict]} title={t(verdict)} message={t(`${verdict}Means`)} />
      </Card>
      {signatures.map((signature, index) => (
        <Signature key={index} signature={signature} />
      ))}
    </>
  );
}
