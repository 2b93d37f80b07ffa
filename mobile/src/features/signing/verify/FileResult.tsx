import type { Verification } from '@govproc/core/signing';
import { Badge, Button, Card, Divider, Fact, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { Outcome } from '../Outcome';
import { STANDING_LOOKS } from '../standing/Standing';
import { useStandingText } from '../standing/text';
import { RecordFacts } from './RecordFacts';
import { useText } from './text';

const LOOKS = {
  intact: { icon: 'verified', tone: 'success' },
  changed: { icon: 'gpp-bad', tone: 'danger' },
  unknown_signer: { icon: 'gpp-maybe', tone: 'warning' },
  unsigned: { icon: 'remove-moderator', tone: 'neutral' },
  damaged: { icon: 'broken-image', tone: 'danger' },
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
  const { confirmedBy } = signature;
  const isTimeProven = signature.timestamped && status === 'intact';
  return (
    <Card title={t(kind)} icon={KIND_ICONS[kind]}>
      <Badge {...LOOKS[status]} label={t(`${status}Badge`)} />
      {!!signerName && (
        <Fact label={t(confirmedBy ? 'confirmedName' : `${kind}Name`)} value={signerName} />
      )}
      {kind === 'citizen' && !!agencyName && <Fact label={t('signedThrough')} value={agencyName} />}
      {!agencyName && !!issuerName && <Fact label={t('issuer')} value={issuerName} />}
      {!!signedAt && (
        <Fact
          label={t(isTimeProven ? 'timestamped' : 'claimedTime')}
          value={format.dateTime(signedAt)}
        />
      )}
      {!!verificationCode && <Fact label={t('code')} value={verificationCode} />}
      {(signature.nameDeclared || confirmedBy) && (
        <Text variant="small" tone="muted">
          {t(confirmedBy ?? 'declared')}
        </Text>
      )}
    </Card>
  );
}

/** Leads with whether an intact file still holds, and otherwise with what is wrong with it. */
function Verdict({ verification: { verdict, standing, record } }: { verification: Verification }) {
  const t = useText();
  const standingText = useStandingText();
  if (verdict !== 'intact' || !standing)
    return <Outcome {...LOOKS[verdict]} title={t(verdict)} message={t(`${verdict}Means`)} />;
  const isFiled = standing === 'current' && record?.document === 'application';
  return (
    <Outcome
      {...STANDING_LOOKS[standing]}
      title={standingText(standing)}
      message={t(isFiled ? 'filedMeans' : `${standing}Means`)}
    />
  );
}

interface Props {
  verification: Verification;
  /** The code that was looked up before the file was chosen. */
  expectedCode?: string;
  onForgetCode: () => void;
}

export function FileResult({ verification, expectedCode, onForgetCode }: Props) {
  const t = useText();
  const { verdict, signatures, record } = verification;
  const isOtherFile =
    (verdict === 'intact' || verdict === 'unknown_signer') &&
    !signatures.some(({ verificationCode }) => verificationCode === expectedCode);
  if (expectedCode && isOtherFile) {
    return (
      <Card>
        <Outcome
          icon="difference"
          tone="danger"
          title={t('otherFile')}
          message={t('otherFileMeans', { code: expectedCode })}
        />
        <Button variant="soft" label={t('checkAlone')} onPress={onForgetCode} />
      </Card>
    );
  }
  return (
    <>
      <Card>
        <Verdict verification={verification} />
        {verdict === 'intact' && record && (
          <>
            <Divider />
            <RecordFacts record={record} />
          </>
        )}
      </Card>
      {signatures.map((signature, index) => (
        <Signature key={index} signature={signature} />
      ))}
    </>
  );
}
