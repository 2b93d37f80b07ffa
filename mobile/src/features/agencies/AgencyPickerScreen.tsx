import type { Agency } from '@govproc/core/agencies';
import { matchNames } from '@govproc/core/search';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { ListScreen } from '@/components/layout';
import { Logo, useLeaveEntry, useParams, Welcome } from '@/components/navigation';
import { Badge, Button, Card, EmptyState, Icon, SearchBox, Text } from '@/components/ui';
import { chooseAgency, useSession, visitTo } from '@/state/session';
import { useLargeText } from '@/theme';
import { useAgencies } from './queries';
import { useText } from './text';

function AgencyCard({ agency, onPress }: { agency: Agency; onPress: () => void }) {
  const t = useText();
  const large = useLargeText();
  const active = useSession((session) => session.agency?.id === agency.id);
  return (
    <Card onPress={onPress} className={large ? '' : 'flex-row items-center'}>
      <Logo agency={agency} size={48} />
      <View className={large ? 'gap-1' : 'flex-1 gap-0.5'}>
        <Text variant="heading">{agency.name}</Text>
        <Text variant="small" tone="muted">
          {agency.region}
        </Text>
        {active && <Badge tone="success" label={t('active')} />}
      </View>
      {!large && <Icon name="chevron-right" />}
    </Card>
  );
}

export function AgencyPickerScreen() {
  const t = useText();
  const params = useParams<{ next?: string }>();
  const agencies = useAgencies();
  const leaveEntry = useLeaveEntry();
  const [search, setSearch] = useState('');
  const [canGoBack] = useState(router.canGoBack);

  const matches =
    agencies.data && matchNames(agencies.data, ({ name, region }) => `${name} ${region}`, search);

  function choose(agency: Agency) {
    chooseAgency(agency);
    const { user, asGuest } = visitTo(agency.apiBase);
    // An account works at every agency on its server, so there is no need to sign in again.
    if (user || asGuest) leaveEntry(params.next);
    else router.push({ pathname: '/sign-in', params });
  }

  return (
    <ListScreen
      plain
      back={canGoBack}
      query={agencies}
      items={matches}
      itemKey={({ id }) => id}
      renderItem={(agency) => <AgencyCard agency={agency} onPress={() => choose(agency)} />}
      top={
        <>
          <Welcome title={t('title')} message={t('subtitle')} />
          <SearchBox
            label={t('searchLabel')}
            placeholder={t('search')}
            value={search}
            onChangeText={setSearch}
          />
        </>
      }
      bottom={
        <Button
          variant="quiet"
          icon="verified"
          label={t('verify')}
          onPress={() => router.push('/verify')}
        />
      }
      empty={
        search ? (
          <EmptyState icon="search-off" title={t('noMatch')} message={t('noMatchHint')} />
        ) : (
          <EmptyState icon="account-balance" title={t('none')} />
        )
      }
    />
  );
}
