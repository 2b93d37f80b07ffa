import { CONSENT, type SigningOffer } from '@govproc/core/signing';
import { useState } from 'react';
import { View } from 'react-native';
import { AgencyText, Button, Card, Checkbox, ErrorNotice, Notice, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { hasCode } from '@/services/errors';
import { useOnline } from '@/services/network';
import { useBiometrics } from './devices/queries';
import { PasswordField, usePasswordForm } from './PasswordField';
import type { Confirmation } from './queries';
import { useReading } from './reader/place';
import { useOutline, useReloadPage } from './reader/queries';
import { useText } from './text';

interface Props {
  offer: SigningOffer;
  busy: boolean;
  error: unknown;
  onConfirm: (by: Confirmation) => void;
}

/** What the signature takes in, and where it will stand. */
function Extent({ offer: { fileKey, box } }: Pick<Props, 'offer'>) {
  const t = useText();
  const count = useOutline({ fileKey }).data?.pages.length;
  if (!count) return null;
  const { label, page } = box;
  const place = page
    ? t(label ? 'inBox' : 'onPage', { label: label ?? '', page })
    : t('inBlankSpace');
  return (
    <Text variant="small" tone="muted">
      {t('extent', { count })} {place}
    </Text>
  );
}

export function ConsentCard({ offer, busy, error, onConfirm }: Props) {
  const t = useText();
  const language = useLanguage();
  const { appeared, failedPage } = useReading(offer.fileKey);
  const reload = useReloadPage(offer);
  const online = useOnline();
  const { sensor, keyId } = useBiometrics();
  const { control, handleSubmit } = usePasswordForm();
  const [enrol, setEnrol] = useState(false);
  const [wantsPassword, setWantsPassword] = useState(false);

  const enrolled = keyId ? sensor : null;
  const byPassword = !enrolled || wantsPassword || hasCode(error, 'biometrics_not_confirmed');
  const disabled = !appeared || !!failedPage || !online;
  const signByPassword = handleSubmit(({ password }) => {
    setWantsPassword(true);
    if (!disabled && !busy) onConfirm({ password, enrol });
  });

  return (
    <Card title={t('signAs', { name: offer.signerName })} icon="draw">
      {!!offer.declaration && (
        <View className="gap-1 rounded-xl border-l-4 border-brand bg-inset p-3">
          <Text variant="small" weight="bold" tone="brand">
            {t('declaration')}
          </Text>
          <AgencyText text={offer.declaration} />
        </View>
      )}
      <Text>{CONSENT[language]}</Text>
      {byPassword ? (
        <PasswordField control={control} onSubmit={signByPassword} error={error} />
      ) : (
        <ErrorNotice error={error} />
      )}
      {sensor && !enrolled && (
        <Checkbox plain label={t(`${sensor}NextTime`)} checked={enrol} onChange={setEnrol} />
      )}
      {failedPage ? (
        <Notice tone="warning" text={t('pageFailed', { page: failedPage })}>
          <Button
            small
            variant="outlined"
            label={t('loadPage', { page: failedPage })}
            onPress={() => reload(failedPage)}
          />
        </Notice>
      ) : (
        <Extent offer={offer} />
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
      {(!appeared || !online) && (
        <Text variant="small" tone="muted" className="text-center">
          {t(online ? 'notShownYet' : 'connectToSign')}
        </Text>
      )}
    </Card>
  );
}
