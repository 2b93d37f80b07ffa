import type { CoSigner } from '@govproc/core/signing';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { Badge, Button, Card, ConfirmSheet, Divider, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { InviteSheet } from './InviteSheet';
import { useWithdraw } from './queries';
import { useText } from './text';

const LOOKS = {
  uninvited: { icon: 'person-add', tone: 'neutral' },
  invited: { icon: 'send', tone: 'info' },
  opened: { icon: 'visibility', tone: 'info' },
  signed: { icon: 'check-circle', tone: 'success' },
  declined: { icon: 'cancel', tone: 'danger' },
  expired: { icon: 'timer-off', tone: 'warning' },
} as const;

function Signer({ caseId, signer }: { caseId: string; signer: CoSigner }) {
  const t = useText();
  const format = useFormat();
  const withdraw = useWithdraw(caseId);
  const [sheet, setSheet] = useState<'invite' | 'withdraw'>();
  const close = () => setSheet(undefined);
  const { key, label, state, name, reason, invitation } = signer;
  const signed = state === 'signed';
  const details = [
    name ?? invitation?.email,
    reason && t('reason', { reason }),
    invitation && t('until', { date: format.date(invitation.expiresAt) }),
  ];

  return (
    <View role="group" aria-label={label} className="gap-2">
      <View aria-live="polite" className="flex-row flex-wrap items-center justify-between gap-2">
        <Text weight="bold" className="shrink">
          {label}
        </Text>
        <Badge {...LOOKS[state]} label={t(state)} />
      </View>
      {details.some(Boolean) && (
        <Text variant="small" tone="muted">
          {details.filter(Boolean).join('\n')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {!signed && (
          <Button
            small
            variant={invitation ? 'soft' : 'filled'}
            className="grow"
            icon="send"
            label={t(invitation ? 'sendAgain' : 'invite')}
            onPress={() => setSheet('invite')}
          />
        )}
        {(invitation || signed) && (
          <Button
            small
            variant="quiet"
            className="grow"
            label={t(signed ? 'wrongPerson' : 'withdraw')}
            onPress={() => setSheet('withdraw')}
          />
        )}
      </View>
      {sheet === 'invite' && <InviteSheet caseId={caseId} signer={signer} onClose={close} />}
      <ConfirmSheet
        open={sheet === 'withdraw'}
        onClose={close}
        tone="danger"
        title={t('withdrawTitle')}
        message={t(signed ? 'withdrawSignedEffect' : 'withdrawEffect')}
        confirmLabel={t('withdrawConfirm')}
        onConfirm={() => withdraw.mutate(key, { onSuccess: close })}
        busy={withdraw.isPending}
        error={withdraw.error}
      />
    </View>
  );
}

/** Who besides the applicant must sign, and how far each has come. */
export function SignersCard({ caseId, signers }: { caseId: string; signers: CoSigner[] }) {
  const t = useText();
  const count = signers.filter(({ state }) => state !== 'signed').length;
  return (
    <Card title={t('others')} icon="group">
      <Text tone="muted">{count > 0 ? t('missing', { count }) : t('allSigned')}</Text>
      {signers.map((signer) => (
        <Fragment key={signer.key}>
          <Divider />
          <Signer caseId={caseId} signer={signer} />
        </Fragment>
      ))}
    </Card>
  );
}
