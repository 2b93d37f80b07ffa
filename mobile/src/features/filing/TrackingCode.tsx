import { emailSchema } from '@govproc/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { FormField, useAccountFields } from '@/components/forms';
import { Button, Card, Divider, ErrorNotice, Notice, Text } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { shareText } from '@/services/sharing';
import { useAgency } from '@/state/session';
import { useLargeText } from '@/theme';
import { useEmailCode } from './queries';
import type { Receipt } from '@/state/receipts';
import { useText } from './text';

/** A guest's code, with three ways to keep it. */
export function TrackingCode({ receipt, code }: { receipt: Receipt; code: string }) {
  const t = useText();
  const common = useCommonText();
  const large = useLargeText();
  const fields = useAccountFields();
  const agency = useAgency();
  const message = t('shareMessage', {
    procedure: receipt.procedureName,
    agency: agency.name,
    code,
  });
  const handOver = useMutation({
    mutationFn: (how: 'copy' | 'share') =>
      how === 'share' ? shareText(message) : setStringAsync(code).then(() => 'copied'),
  });
  const emailing = useEmailCode(receipt.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email: emailSchema })),
  });
  const send = handleSubmit(({ email }) => emailing.mutate(email));

  return (
    <Card title={t('trackingCode')} icon="vpn-key">
      <View className="rounded-xl bg-brand-soft py-4">
        <Text
          selectable
          testID="tracking-code"
          variant={large ? 'small' : 'display'}
          weight="extrabold"
          tone="brand"
          className="text-center tracking-wider"
        >
          {code}
        </Text>
      </View>
      <Notice tone="warning" text={t('keepCode')} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="soft"
          className="grow"
          icon="content-copy"
          label={t('copy')}
          onPress={() => handOver.mutate('copy')}
        />
        <Button
          variant="soft"
          className="grow"
          icon="share"
          label={common('share')}
          onPress={() => handOver.mutate('share')}
        />
      </View>
      {handOver.data === 'copied' && <Notice tone="success" text={t('copied')} />}
      <ErrorNotice error={handOver.error} />
      <Divider />
      <FormField control={control} name="email" {...fields.email} optional onSubmitEditing={send} />
      {emailing.isSuccess && (
        <Notice tone="success" text={t('emailed', { email: emailing.variables })} />
      )}
      <ErrorNotice error={emailing.error} />
      <Button
        variant="outlined"
        icon="mail"
        label={t('emailCode')}
        busy={emailing.isPending}
        onPress={send}
      />
    </Card>
  );
}
