import { CONSENT } from '@govproc/core/signing';
import { useState } from 'react';
import { Button, Card, Checkbox, ErrorNotice, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { hasCode } from '@/services/errors';
import { useOnline } from '@/services/network';
import { useUser } from '@/state/session';
import { useBiometrics } from './devices/queries';
import { PasswordField, usePasswordForm } from './PasswordField';
import type { Confirmation } from './queries';
import { useText } from './text';

interface Props {
  /** Nobody signs a document that has not appeared on their screen. */
  shown: boolean;
  busy: boolean;
  error: unknown;
  onConfirm: (by: Confirmation) => void;
}

export function ConsentCard({ shown, busy, error, onConfirm }: Props) {
  const t = useText();
  const language = useLanguage();
  const user = useUser();
  const online = useOnline();
  const { sensor, keyId } = useBiometrics();
  const { control, handleSubmit } = usePasswordForm();
  const [enrol, setEnrol] = useState(false);
  const [wantsPassword, setWantsPassword] = useState(false);

  const enrolled = keyId ? sensor : null;
  const byPassword = !enrolled || wantsPassword || hasCode(error, 'biometrics_not_confirmed');
  const disabled = !shown || !online;
  const signByPassword = handleSubmit(({ password }) => {
    setWantsPassword(true);
    if (!disabled && !busy) onConfirm({ password, enrol });
  });

  return (
    <Card title={t('signAs', { name: user?.fullName ?? '' })} icon="draw">
      <Text>{CONSENT[language]}</Text>
      {byPassword ? (
        <PasswordField control={control} onSubmit={signByPassword} error={error} />
      ) : (
        <ErrorNotice error={error} />
      )}
      {sensor && !enrolled && (
        <Checkbox plain label={t(`${sensor}NextTime`)} checked={enrol} onChange={setEnrol} />
      )}
      {byPassword && (
        <Button label={t('sign')} busy={busy} disabled={disabled} onPress={signByPassword} />
      )}
      {enrolled && (
        <Button
          variant={byPassword ? 'quiet' : 'filled'}
          icon={enrolled}
          label={t(`${enrolled}Sign`)}
          busy={busy && !byPassword}
          disabled={disabled || (busy && byPassword)}
          onPress={() => onConfirm('biometrics')}
        />
      )}
      {!byPassword && (
        <Button variant="quiet" label={t('usePassword')} onPress={() => setWantsPassword(true)} />
      )}
      {disabled && (
        <Text variant="small" tone="muted" className="text-center">
          {t(online ? 'notShownYet' : 'connectToSign')}
        </Text>
      )}
    </Card>
  );
}
