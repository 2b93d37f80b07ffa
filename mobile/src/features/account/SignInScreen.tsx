import { signInSchema } from '@govproc/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { FormField, useAccountFields } from '@/components/forms';
import { Screen } from '@/components/layout';
import { Welcome } from '@/components/navigation';
import { Button, ErrorNotice, Notice, Text } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { continueAsGuest, useSession } from '@/state/session';
import { useEnter, useEntry } from './queries';
import { useText } from './text';

export function SignInScreen() {
  const t = useText();
  const common = useCommonText();
  const fields = useAccountFields();
  const { agency, api, params, proceed } = useEntry();
  const expired = useSession(({ visits }) => visits[api.server]?.expired);
  const signIn = useEnter('/auth/sign-in');
  const { control, handleSubmit } = useForm({ resolver: zodResolver(signInSchema) });
  const submit = handleSubmit((values) => signIn.mutate(values));

  function enterAsGuest(to?: '/track' | '/catalog') {
    continueAsGuest(api.server);
    proceed(to);
  }

  return (
    <Screen plain onBack={() => (router.canGoBack() ? router.back() : router.replace('/agencies'))}>
      <Welcome
        agency={agency}
        title={agency?.name ?? common('appName')}
        message={t(agency ? 'signInHint' : 'directoryHint')}
      />
      {expired && <Notice tone="warning" text={t('expired')} />}
      <FormField control={control} name="email" {...fields.email} />
      <FormField control={control} name="password" {...fields.password} onSubmitEditing={submit} />
      <Button
        small
        variant="quiet"
        className="-my-1 self-end"
        label={t('forgot')}
        onPress={() => router.push({ pathname: '/reset-password', params })}
      />
      <ErrorNotice error={signIn.error} />
      <Button label={common('signIn')} busy={signIn.isPending} onPress={submit} />
      <Button
        variant="soft"
        label={t('register')}
        onPress={() => router.push({ pathname: '/register', params })}
      />
      {agency && (
        <>
          <View className="flex-row items-center gap-3">
            <View className="h-px flex-1 bg-line" />
            <Text variant="small" tone="muted">
              {t('or')}
            </Text>
            <View className="h-px flex-1 bg-line" />
          </View>
          {/* Where an expired account was headed is not a guest's to see. */}
          <Button
            variant="outlined"
            label={t('asGuest')}
            onPress={() => enterAsGuest(expired ? '/catalog' : undefined)}
          />
          <Button
            variant="quiet"
            icon="manage-search"
            label={t('track')}
            onPress={() => enterAsGuest('/track')}
          />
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
