import { guestMayFile, inLanguage, whyNotOpen } from '@govproc/core/catalog';
import { dayIn } from '@govproc/core/forms';
import { router } from 'expo-router';
import { useState } from 'react';
import { Screen } from '@/components/layout';
import { goToSignIn, useHere, useParams } from '@/components/navigation';
import { EmptyState } from '@/components/ui';
import { useProcedure, Withdrawn } from '@/features/catalog';
import { DeletionBlocksFiling } from '@/features/deletion';
import { useCommonText, useFormat, useLanguage } from '@/i18n';
import { useDraft } from '@/state/drafts';
import { useAgency, useUser } from '@/state/session';
import { DiscardDraft } from './DiscardDraft';
import { FiledEarlier } from './FiledEarlier';
import { useText } from './text';
import { Wizard } from './Wizard';

/** Opens the wizard, or says what stands in its way. */
export function FilingScreen() {
  const t = useText();
  const common = useCommonText();
  const format = useFormat();
  const language = useLanguage();
  const agency = useAgency();
  const user = useUser();
  const { id } = useParams<{ id: string }>();
  const here = useHere();
  const query = useProcedure(id);
  const draft = useDraft(id);
  // On a shared phone, a guest's draft may be someone else's.
  const [confirmed, setConfirmed] = useState(!!user || !draft);
  const procedure = query.data;
  const title = procedure
    ? inLanguage(procedure, language, procedure.name)
    : (draft?.procedureName ?? t('apply'));

  if (!procedure) {
    return (
      <Screen title={title} query={query}>
        {draft && <FiledEarlier draft={draft} />}
        <Withdrawn>{draft && <DiscardDraft draft={draft} />}</Withdrawn>
      </Screen>
    );
  }
  if (draft && !confirmed) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="edit-note"
          title={t('resumeTitle')}
          message={t('resumeHint', { date: format.dateTime(draft.savedAt) })}
          action={{ label: t('resume'), onPress: () => setConfirmed(true) }}
        >
          <DiscardDraft prominent draft={draft} onDiscarded={() => setConfirmed(true)} />
        </EmptyState>
      </Screen>
    );
  }
  const notOpen = whyNotOpen(procedure, dayIn(agency.timeZone));
  if (notOpen) {
    const day = notOpen === 'closed' ? procedure.closesOn : procedure.opensOn;
    return (
      <Screen title={title}>
        {draft && <FiledEarlier draft={draft} />}
        <EmptyState
          icon="event-busy"
          title={t(notOpen, { date: day ? format.calendarDate(day) : '' })}
          message={t('notOpenHint')}
          action={{
            label: t('seeProcedure'),
            onPress: () => router.dismissTo(`/procedure/${encodeURIComponent(id)}`),
          }}
        >
          {draft && <DiscardDraft draft={draft} />}
        </EmptyState>
      </Screen>
    );
  }
  if (!user && !guestMayFile(procedure)) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="lock"
          title={common('signInRequired')}
          message={t('accountHint')}
          action={{ label: common('signIn'), onPress: () => goToSignIn(here) }}
        />
      </Screen>
    );
  }
  if (user?.deletionRequestedAt && !draft?.unanswered) {
    return (
      <Screen title={title}>
        <DeletionBlocksFiling />
      </Screen>
    );
  }
  return <Wizard procedure={procedure} />;
}
