import { Redirect, router } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { Button, Card, Fact, IconCircle, Notice, Text } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { clearStored } from '@/services/storage';
import { useApi } from '@/state/api';
import { useAgency, useUser } from '@/state/session';
import { receiptKey, useReceipt } from './receipt';
import { useText } from './text';
import { TrackingCode } from './TrackingCode';

const toCatalog = () => router.dismissTo('/catalog');

export function ResultScreen() {
  const t = useText();
  const common = useCommonText();
  const api = useApi();
  const agency = useAgency();
  const user = useUser();
  const [receipt] = useState(useReceipt());
  useEffect(() => () => void clearStored(receiptKey(api)), [api]);
  if (!receipt) return <Redirect href="/catalog" />;

  return (
    <Screen onBack={toCatalog}>
      <View className="items-center gap-2 py-2">
        <IconCircle name="check" size={72} tone="success" />
        <Text variant="title" level={1}>
          {t('filed')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('filedHint', { agency: agency.name })}
        </Text>
      </View>
      {receipt.filedEarlier && <Notice tone="warning" text={t('filedEarlier')} />}
      <Card title={receipt.procedureName}>
        <Fact icon="tag" label={t('caseNumber')} value={receipt.number} />
      </Card>
      {!user && !!receipt.trackingCode && (
        <TrackingCode receipt={receipt} code={receipt.trackingCode} />
      )}
      <Button label={t('openCase')} onPress={() => router.replace(`/case/${receipt.id}`)} />
      <Button variant="quiet" label={common('done')} onPress={toCatalog} />
    </Screen>
  );
}
