import type { CodeRecord, HeldDocument, Standing } from '@govproc/core/signing';
import { Badge, Fact } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useStandingText } from './text';

export const STANDING_LOOKS = {
  current: { icon: 'verified', tone: 'success' },
  not_submitted: { icon: 'pending-actions', tone: 'warning' },
  expired: { icon: 'event-busy', tone: 'danger' },
  replaced: { icon: 'published-with-changes', tone: 'danger' },
  revoked: { icon: 'block', tone: 'danger' },
} as const;

export function StandingBadge({ standing }: { standing: Standing }) {
  const t = useStandingText();
  return <Badge {...STANDING_LOOKS[standing]} label={t(standing)} />;
}

export function StandingDates({
  record: { standing, validUntil, endedAt },
}: {
  record: Pick<CodeRecord, 'standing' | 'validUntil' | 'endedAt'>;
}) {
  const t = useStandingText();
  const format = useFormat();
  return (
    <>
      {!!endedAt && (
        <Fact
          label={t(standing === 'revoked' ? 'revokedOn' : 'replacedOn')}
          value={format.date(endedAt)}
        />
      )}
      {!!validUntil && (
        <Fact
          label={t(standing === 'revoked' ? 'issuedUntil' : 'validUntil')}
          value={format.calendarDate(validUntil)}
        />
      )}
    </>
  );
}

/** All that a document's holder is told of it. */
export function StandingFacts({ held }: { held: HeldDocument }) {
  const t = useStandingText();
  return (
    <>
      <StandingDates record={held} />
      {!!held.reason && <Fact label={t('reason')} value={held.reason} />}
      {!!held.verificationCode && <Fact label={t('code')} value={held.verificationCode} />}
    </>
  );
}
