import { isTrackingCode, normalizeCode } from '@govproc/core/cases';
import { formatCode, isInvitationCode, isVerificationCode } from '@govproc/core/signing';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { FormField } from '@/components/forms';
import { Screen } from '@/components/layout';
import { Button, Card, ErrorNotice, Notice, Text, useAnnouncement } from '@/components/ui';
import { StatusBadge, Timeline } from '@/features/cases';
import { WaitingCode } from '@/features/filing';
import { useStatusText } from '@/i18n';
import { hasCode } from '@/services/errors';
import { useAgency } from '@/state/session';
import { useLookup, useOpenOwnCase } from './queries';
import { useText } from './text';

// A slip of the finger is caught here, so it costs none of the five lookups a minute.
const lookupSchema = z.object({
  code: z
    .string()
    .transform(normalizeCode)
    .refine((code) => isTrackingCode(code) || isVerificationCode(code) || isInvitationCode(code)),
});

export function TrackScreen() {
  const t = useText();
  const agency = useAgency();
  const lookup = useLookup();
  const open = useOpenOwnCase();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(lookupSchema) });
  const submit = handleSubmit(({ code }) => {
    if (isTrackingCode(code)) return lookup.mutate(code, { onSuccess: Keyboard.dismiss });
    lookup.reset();
    if (isVerificationCode(code)) router.push(`/verify?code=${formatCode(code)}`);
    else router.push(`/invitation/${code}?agency=${agency.id}`);
  });
  const found = lookup.data;
  const own = found?.own;
  const status = useStatusText();
  useAnnouncement(found ? `${found.procedureName}: ${status(found.status)}` : '');

  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <WaitingCode />
      <Card>
        <FormField
          control={control}
          name="code"
          label={t('code')}
          hint={t('codeHint')}
          invalidText={t('malformed')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          onSubmitEditing={submit}
        />
        {hasCode(lookup.error, 'not_found') ? (
          <Notice tone="danger" text={t('unknown')} />
        ) : (
          <ErrorNotice error={lookup.error} />
        )}
        <Button icon="search" label={t('lookUp')} busy={lookup.isPending} onPress={submit} />
      </Card>
      {found && (
        <>
          <Card role="status" aria-live="polite">
            <StatusBadge standing={found} />
            <Text variant="section" level={2}>
              {found.procedureName}
            </Text>
            <Text variant="small" tone="muted" className="-mt-2">
              {found.agencyName}
            </Text>
            {found.awaits && !own && <Notice tone="warning" text={t('actElsewhere')} />}
            <ErrorNotice error={open.error} />
            {own && (
              <Button
                variant="soft"
                label={t('open')}
                busy={open.isPending}
                onPress={() => open.mutate(own)}
              />
            )}
          </Card>
          <Timeline events={found.events} />
        </>
      )}
      <Button
        variant="quiet"
        icon="verified"
        label={t('verify')}
        onPress={() => router.push('/verify')}
      />
    </Screen>
  );
}
