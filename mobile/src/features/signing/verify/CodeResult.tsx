import type { CodeRecord } from '@govproc/core/signing';
import type { ReactNode } from 'react';
import { Card, Divider, Fact, Text } from '@/components/ui';
import { Fingerprint } from '../Fingerprint';
import { Outcome } from '../Outcome';
import { STANDING_LOOKS } from '../standing/Standing';
import { useStandingText } from '../standing/text';
import { RecordFacts } from './RecordFacts';
import { useText } from './text';

/** Never green: a real code can be copied onto a forged page. */
const ONLY_A_CODE = { icon: 'qr-code-2', tone: 'info' } as const;

export function CodeResult({ record, children }: { record: CodeRecord; children: ReactNode }) {
  const t = useText();
  const standingText = useStandingText();
  const { standing, kind, initials, nameDeclared } = record;
  return (
    <>
      <Card>
        <Outcome
          {...(standing && standing !== 'current' ? STANDING_LOOKS[standing] : ONLY_A_CODE)}
          title={standing ? standingText(standing) : t('noStanding')}
          message={t(standing && standing !== 'current' ? `${standing}Means` : `${kind}Code`)}
        />
        <Divider />
        <RecordFacts record={record} />
        {!!initials && (
          <Fact label={t(nameDeclared ? 'initials' : 'confirmedInitials')} value={initials} />
        )}
        <Fact label={t('code')} value={record.code} />
      </Card>
      <Card title={t('checkCopy')} icon="picture-as-pdf">
        <Text tone="muted">{t('codeLimit')}</Text>
        {children}
        <Fingerprint label={t('sha256')} hex={record.sha256} />
      </Card>
    </>
  );
}
