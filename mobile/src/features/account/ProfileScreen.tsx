import type { User } from '@govproc/core/accounts';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { goToSignIn } from '@/components/navigation';
import { Button, Card, EmptyState, Row, Text } from '@/components/ui';
import { DataDeletion, DeletedAccounts, GuestDeletions } from '@/features/deletion';
import { IdentityCard } from '@/features/identity';
import { NotificationSettings } from '@/features/notifications';
import { SigningDevices } from '@/features/signing';
import { useCommonText, useFormat } from '@/i18n';
import { useApi } from '@/state/api';
import { profileQuery } from '@/state/profile';
import { useAgency, useUser } from '@/state/session';
import { useLargeText } from '@/theme';
import { AddressCards, ChangeAddress } from './address/AddressCards';
import { ChangePassword } from './ChangePassword';
import { PersonalData } from './PersonalData';
import { Preferences } from './Preferences';
import { PrivacyAndHelp } from './PrivacyAndHelp';
import { SignOut } from './SignOut';
import { useText } from './text';

function NameCard({ user }: { user: User }) {
  const t = useText();
  const format = useFormat();
  const large = useLargeText();
  const initials = user.fullName
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
  return (
    <Card className="flex-row items-center">
      {!large && (
        <View aria-hidden className="h-16 w-16 items-center justify-center rounded-full bg-brand">
          <Text variant="title" tone="on-brand">
            {initials}
          </Text>
        </View>
      )}
      <View className="flex-1">
        <Text variant="section">{user.fullName}</Text>
        <Text variant="small" tone="muted">
          {t('memberSince', { date: format.date(user.createdAt) })}
        </Text>
      </View>
    </Card>
  );
}

export function ProfileScreen() {
  const t = useText();
  const common = useCommonText();
  const user = useUser();
  const agency = useAgency();
  const api = useApi();
  // Coming back to the tab reads the account afresh.
  useQuery({ ...profileQuery(api), enabled: !!user, subscribed: useIsFocused() });
  return (
    <Screen title={t('profile')}>
      <DeletedAccounts />
      <GuestDeletions />
      {user ? (
        <>
          <NameCard user={user} />
          <AddressCards />
          <PersonalData user={user} />
          <IdentityCard />
        </>
      ) : (
        <EmptyState
          icon="person"
          title={t('guest')}
          message={t('guestHint')}
          action={{ label: common('signIn'), onPress: () => goToSignIn('/profile') }}
        />
      )}
      <Card title={t('agency')} icon="account-balance">
        <Row title={agency.name} hint={agency.region} />
        <Button
          small
          variant="soft"
          icon="swap-horiz"
          label={t('switchAgency')}
          onPress={() => router.push('/agencies')}
        />
      </Card>
      <NotificationSettings />
      <Preferences />
      <Card title={t('security')} icon="shield">
        {user && <ChangePassword />}
        {user && <ChangeAddress />}
        {user && <SigningDevices />}
        <Row
          icon="verified"
          title={t('verify')}
          hint={t('verifyHint')}
          onPress={() => router.push('/verify')}
        />
        <DataDeletion />
      </Card>
      <PrivacyAndHelp agency={agency} />
      <SignOut />
    </Screen>
  );
}
