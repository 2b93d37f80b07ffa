import { inLanguage } from '@govproc/core/catalog';
import { Redirect, router } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Screen, useJustShown } from '@/components/layout';
import { Button, Card, ConfirmSheet, Fact, IconCircle, Notice, Text } from '@/components/ui';
import { WhatNext } from '@/features/cases';
import { useProcedure } from '@/features/catalog';
import { useCommonText, useLanguage } from '@/i18n';
import { guestCaseIds, useApi } from '@/state/api';
import { useAgency, useUser } from '@/state/session';
import { forgetReceipt, useReceipt, type Receipt } from '@/state/receipts';
import { useText } from './text';
import { TrackingCode } from './TrackingCode';

function Result({ receipt }: { receipt: Receipt }) {
  const t = useText();
  const common = useCommonText();
  const language = useLanguage();
  const api = useApi();
  const agency = useAgency();
  const user = useUser();
  const justShown = useJustShown();
  const [leaving, setLeaving] = useState(false);
  const { id, number, createdAt, fee } = receipt;
  const procedure = useProcedure(receipt.procedureId ?? '').data;
  const isGuests = !user || receipt.userId === null;
  const code = isGuests ? receipt.trackingCode : null;

  // An account's case is in My cases, so its result need not outlast the screen.
  useEffect(() => (isGuests ? undefined : () => forgetReceipt(api, id)), [api, id, isGuests]);

  // Back from a guest's case returns to its code.
  function open() {
    if (isGuests) guestCaseIds.add(id);
    router[code ? 'push' : 'replace'](`/case/${id}`);
  }

  function leave() {
    setLeaving(false);
    forgetReceipt(api, id);
    router.dismissTo('/catalog');
  }

  return (
    <Screen onBack={code ? () => setLeaving(true) : leave}>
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
      {isGuests && !!user && <Notice text={t('filedAsGuest')} />}
      <Card
        title={procedure ? inLanguage(procedure, language, procedure.name) : receipt.procedureName}
      >
        <Fact icon="tag" label={t('caseNumber')} value={number} />
      </Card>
      {!!code && <TrackingCode receipt={receipt} code={code} />}
      {procedure && !!createdAt && (
        <WhatNext procedure={procedure} fee={fee} filed={{ number, createdAt }}>
          {procedure.needsAppointment && (
            <Button
              variant="soft"
              icon="event"
              label={t('book')}
              disabled={justShown}
              onPress={() => {
                open();
                router.push(`/case/${id}/book`);
              }}
            />
          )}
        </WhatNext>
      )}
      <Button label={t('openCase')} disabled={justShown} onPress={open} />
      <Button variant="quiet" label={common('done')} disabled={justShown} onPress={leave} />
      <ConfirmSheet
        open={leaving}
        onClose={() => setLeaving(false)}
        icon="vpn-key"
        tone="warning"
        title={t('leaveTitle')}
        message={t('keepCode')}
        confirmLabel={t('leave')}
        onConfirm={leave}
      />
    </Screen>
  );
}

export function ResultScreen() {
  // It stays on show while the screen slides away, after it has been forgotten.
  const [receipt] = useState(useReceipt());
  return receipt ? <Result receipt={receipt} /> : <Redirect href="/catalog" />;
}
