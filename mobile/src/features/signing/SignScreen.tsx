import type { CaseDetail } from '@govproc/core/cases';
import { router, useLocalSearchParams } from 'expo-router';
import { Pending, Screen } from '@/components/layout';
import { Button, EmptyState } from '@/components/ui';
import { useCase } from '@/state/cases';
import { DeclineSigning } from './DeclineSigning';
import { useSign, useSignatures } from './queries';
import { Receipt } from './Receipt';
import { SigningDesk } from './SigningDesk';
import { useText } from './text';

function Request({ detail: { id, procedureName, request } }: { detail: CaseDetail }) {
  const t = useText();
  const signing = useSign(id);
  const signatures = useSignatures(id);
  // It may have been signed on another phone, or here with a reply that was lost.
  const record =
    signing.data?.record ??
    signatures.data?.items.find(({ requestId }) => requestId === request?.id);
  const toCase = { label: t('backToCase'), onPress: () => router.dismissTo(`/case/${id}`) };

  if (record) {
    return (
      <Screen key="receipt" title={procedureName} footer={<Button {...toCase} />}>
        <Receipt record={record} enrolmentFailed={signing.data?.enrolmentFailed} />
      </Screen>
    );
  }
  return (
    <Screen title={t('readAndSign')} subtitle={procedureName}>
      {request?.signFileKey ? (
        <>
          <SigningDesk caseId={id} requestId={request.id} note={request.note} signing={signing} />
          <DeclineSigning caseId={id} requestId={request.id} onDeclined={toCase.onPress} />
        </>
      ) : signatures.isFetching ? (
        <Pending query={signatures} />
      ) : (
        <EmptyState icon="task-alt" title={t('nothingToSign')} action={toCase} />
      )}
    </Screen>
  );
}

export function SignScreen() {
  const t = useText();
  const query = useCase(useLocalSearchParams<{ id: string }>().id);
  return query.data ? (
    <Request detail={query.data} />
  ) : (
    <Screen title={t('readAndSign')} query={query} />
  );
}
