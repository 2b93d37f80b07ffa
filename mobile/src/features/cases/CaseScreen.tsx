import { mayBook } from '@govproc/core/appointments';
import { isOpen, type CaseDetail } from '@govproc/core/cases';
import { translate } from '@govproc/core/catalog';
import { useLocalSearchParams } from 'expo-router';
import { AnswerList } from '@/components/forms';
import { Screen } from '@/components/layout';
import { Card, EmptyState, Fact, Text, useAnnouncement } from '@/components/ui';
import { CaseAppointment } from '@/features/appointments';
import { ChatAction } from '@/features/chat';
import { CaseDeletion } from '@/features/deletion';
import { CaseSignatures, IssuedDocuments } from '@/features/signing';
import { useFormat, useLanguage, useStatusText } from '@/i18n';
import { hasCode } from '@/services/errors';
import { useCase } from '@/state/cases';
import { useAgencyDay } from '@/state/session';
import { CancelCase } from './CancelCase';
import { CaseBadges } from './CaseCard';
import { CaseFiles } from './CaseFiles';
import { LocationFacts } from './Facts';
import { RequestCard } from './RequestCard';
import { useText } from './text';
import { Timeline } from './Timeline';
import { WhatNext } from './WhatNext';

function Detail({ detail }: { detail: CaseDetail }) {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  const { id, status, procedure, attachments, location } = detail;
  const form = translate(procedure, language);
  const filedOn = useAgencyDay(detail.createdAt);
  const isToSign = detail.awaits === 'signature';
  const signatures = <CaseSignatures detail={detail} />;
  useAnnouncement(useStatusText()(status));
  return (
    <>
      <Card aria-live="polite">
        <CaseBadges item={detail} />
        <Text variant="title" level={1}>
          {detail.procedureName}
        </Text>
        <Text variant="small" tone="muted">
          {t('filedOn', { date: format.date(detail.createdAt) })}
        </Text>
        {!!detail.trackingCode && (
          <Fact icon="vpn-key" label={t('trackingCode')} value={detail.trackingCode} />
        )}
      </Card>
      {detail.request && <RequestCard caseId={id} form={form} request={detail.request} />}
      {isToSign && signatures}
      <IssuedDocuments detail={detail} />
      {mayBook(status) && (
        <WhatNext
          procedure={isOpen(status) ? procedure : { ...procedure, durationDays: null }}
          fee={detail.fee}
          filed={detail}
        />
      )}
      {!isToSign && signatures}
      <CaseAppointment detail={detail} />
      <ChatAction detail={detail} />
      <Timeline events={detail.events} filed={{ form, day: filedOn }} />
      {(procedure.fields.length > 0 || location) && (
        <Card title={t('submittedData')} icon="list-alt">
          <AnswerList form={form} answers={detail.answers} filedAt={detail.createdAt} />
          {location && <LocationFacts location={location} />}
        </Card>
      )}
      <CaseFiles
        title={t('attachments')}
        icon="attach-file"
        files={attachments.filter(({ role }) => role !== 'result')}
      />
      <CancelCase id={id} status={status} />
      <CaseDeletion caseId={id} />
    </>
  );
}

export function CaseScreen() {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCase(id);
  if (hasCode(query.error, 'not_found')) {
    return (
      <Screen title={t('case')}>
        <EmptyState icon="search-off" title={t('gone')} message={t('goneHint')} />
        <CaseDeletion caseId={id} gone />
      </Screen>
    );
  }
  return (
    <Screen title={query.data ? undefined : t('case')} query={query}>
      {(detail) => <Detail detail={detail} />}
    </Screen>
  );
}
