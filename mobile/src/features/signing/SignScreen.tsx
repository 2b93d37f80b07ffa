import type { CaseDetail } from '@govproc/core/cases';
import { translate } from '@govproc/core/catalog';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Pending, Screen } from '@/components/layout';
import { Button, EmptyState } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { useCase } from '@/state/cases';
import { useSign, useSignatures } from './queries';
import { Receipt } from './Receipt';
import { RequestedDocument } from './requests/RequestedDocument';
import { SignatureStep } from './SignatureStep';
import { useText } from './text';

/** A draft, opened from the news that another signer has answered, or a correction. */
function Application({ detail }: { detail: CaseDetail }) {
  const t = useText();
  const { id, status, procedureId, request } = detail;
  const procedure = translate(detail.procedure, useLanguage());
  const toWizard = () => router.replace(`/file/${encodeURIComponent(procedureId)}`);
  return (
    <Screen
      title={t('readAndSign')}
      subtitle={procedure.name}
      footer={status === 'draft' && <Button label={t('toApplication')} onPress={toWizard} />}
    >
      <SignatureStep
        caseId={id}
        form={procedure}
        answers={request?.correction?.answers ?? detail.answers}
      />
    </Screen>
  );
}

function Request({ detail }: { detail: CaseDetail }) {
  const t = useText();
  const { id, procedureName, request } = detail;
  const signing = useSign(`/cases/${id}`);
  const signatures = useSignatures(id);
  const [firstId] = useState(request?.id);
  // It may have been signed on another phone, or here with a reply that was lost.
  const record = [signing.data?.record, ...(signatures.data?.items ?? [])].find(
    (each) => each?.requestId === (request?.id ?? firstId),
  );
  const toCase = { label: t('backToCase'), onPress: () => router.dismissTo(`/case/${id}`) };

  if (request?.correction) return <Application detail={detail} />;
  if (record) {
    return (
      <Screen key="receipt" title={procedureName} footer={<Button {...toCase} />}>
        <Receipt
          record={record}
          message={t('agencyHasIt')}
          enrolmentFailed={signing.data?.enrolmentFailed}
        />
      </Screen>
    );
  }
  if (request?.signFileKey) {
    return (
      // Nothing that was typed or opened for one request carries over to the next.
      <RequestedDocument
        key={request.id}
        {...{ procedureName, request, signing }}
        desk={`/cases/${id}`}
        isReplacement={request.id !== firstId}
        onDeclined={toCase.onPress}
      />
    );
  }
  return (
    <Screen title={t('readAndSign')} subtitle={procedureName}>
      {signatures.isFetching ? (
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
  if (!query.data) return <Screen title={t('readAndSign')} query={query} />;
  const Content = query.data.status === 'draft' ? Application : Request;
  return <Content detail={query.data} />;
}
