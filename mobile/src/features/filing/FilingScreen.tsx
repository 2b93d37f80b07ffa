import { guestMayFile } from '@govproc/core/catalog';
import { useState } from 'react';
import { Screen } from '@/components/layout';
import { useParams } from '@/components/navigation';
import { Button, EmptyState } from '@/components/ui';
import { useProcedure, Withdrawn } from '@/features/catalog';
import { useCommonText, useFormat } from '@/i18n';
import { useApi } from '@/state/api';
import { discardDraft, draftKey, useDraft } from '@/state/drafts';
import { useUser } from '@/state/session';
import { DiscardDraft } from './DiscardDraft';
import { signInWithDraft } from './sign-in';
import { useText } from './text';
import { Wizard } from './Wizard';

/** Opens the wizard, or says what stands in its way. */
export function FilingScreen() {
  const t = useText();
  const common = useCommonText();
  const format = useFormat();
  const api = useApi();
  const user = useUser();
  const { id } = useParams<{ id: string }>();
  const query = useProcedure(id);
  const draft = useDraft(id);
  // On a shared phone, a guest's draft may be someone else's.
  const [confirmed, setConfirmed] = useState(!!user || !draft);
  const procedure = query.data;
  const title = procedure?.name ?? draft?.procedureName ?? t('apply');

  if (!procedure) {
    return (
      <Screen title={title} query={query}>
        <Withdrawn>{draft && <DiscardDraft procedureId={id} />}</Withdrawn>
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
          <Button
            variant="danger"
            label={t('discard')}
            onPress={() => {
              void discardDraft(draftKey(api, id));
              setConfirmed(true);
            }}
          />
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
          action={{ label: common('signIn'), onPress: () => signInWithDraft(id) }}
        />
      </Screen>
    );
  }
  return <Wizard procedure={procedure} />;
}
