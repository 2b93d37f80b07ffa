import type { Notification } from '@govproc/core/notifications';
import { useMutation } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { View } from 'react-native';
import { ListScreen, Screen } from '@/components/layout';
import { goToSignIn } from '@/components/navigation';
import { Badge, Button, Card, EmptyState, ErrorNotice, Row, Skeleton, Text } from '@/components/ui';
import { useCommonText, useFormat, useStatusText } from '@/i18n';
import { useApi } from '@/state/api';
import { useCases } from '@/state/cases';
import { useUser } from '@/state/session';
import type { Tone } from '@/theme';
import { describe, pathOf } from './describe';
import { openDestination } from './open-destination';
import { useMarkRead, useNotifications, useUnread } from './queries';
import { useText } from './text';

const TONES: Record<Notification['kind'], Tone> = {
  status: 'brand',
  message: 'success',
  appointment_cancelled: 'warning',
  appointment_missed: 'warning',
  deletion_answered: 'neutral',
  identity_withdrawn: 'warning',
  document_revoked: 'danger',
  signer_answered: 'info',
  signature_voided: 'warning',
};

function NotificationCard({ item, procedureName }: { item: Notification; procedureName?: string }) {
  const t = useText();
  const statusText = useStatusText();
  const format = useFormat();
  const time = format.dateTime(item.at);
  return (
    <Card highlighted={!item.readAt} onPress={() => router.navigate(pathOf(item) as Href)}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge tone={TONES[item.kind]} label={t(`${item.kind}Label`)} />
        <Text variant="caption" tone="muted">
          {item.readAt ? time : `${t('unread')} · ${time}`}
        </Text>
      </View>
      <Text variant="heading">{describe(item, t, statusText)}</Text>
      {!!procedureName && (
        <Text tone="muted" className="-mt-2">
          {procedureName}
        </Text>
      )}
    </Card>
  );
}

function AgencyInbox() {
  const t = useText();
  const api = useApi();
  const query = useNotifications(api);
  const markRead = useMarkRead(api);
  const switchAgency = useMutation({ mutationFn: openDestination });
  const unread = useUnread();
  // A notification carries only the case's number, which few people remember.
  const cases = useCases().data;
  // Another agency's cases stay hidden, so its notifications are only counted.
  const elsewhere = unread.filter(({ agencyId }) => agencyId !== api.agencyId);
  return (
    <ListScreen
      title={t('title')}
      subtitle={t('subtitle')}
      query={query}
      items={query.data?.pages.flatMap(({ items }) => items)}
      itemKey={({ id }) => id}
      renderItem={(item) => (
        <NotificationCard
          item={item}
          procedureName={cases?.find(({ id }) => id === item.caseId)?.procedureName}
        />
      )}
      top={
        <>
          {elsewhere.map(({ agencyId, agencyName, count }) => (
            <Card key={agencyId}>
              <Row
                icon="swap-horiz"
                title={agencyName}
                hint={t('elsewhere', { count })}
                onPress={() => switchAgency.mutate({ agencyId, path: '/notifications' })}
              />
            </Card>
          ))}
          <ErrorNotice error={switchAgency.error ?? markRead.error} />
          {unread.length > elsewhere.length && (
            <Button
              small
              variant="soft"
              icon="done-all"
              className="self-start"
              label={t('markAll')}
              busy={markRead.isPending}
              onPress={() => markRead.mutate(undefined)}
            />
          )}
        </>
      }
      empty={<EmptyState icon="notifications-none" title={t('none')} message={t('noneHint')} />}
      bottom={query.isFetchingNextPage && <Skeleton cards={1} />}
      list={{
        onEndReached: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
      }}
    />
  );
}

export function NotificationsScreen() {
  const t = useText();
  const common = useCommonText();
  if (useUser()) return <AgencyInbox />;
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="notifications-none"
        title={t('guest')}
        message={t('guestHint')}
        action={{ label: common('signIn'), onPress: () => goToSignIn('/notifications') }}
      />
    </Screen>
  );
}
