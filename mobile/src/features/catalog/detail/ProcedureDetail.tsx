import type { Procedure } from '@govproc/core/catalog';
import { guestMayFile } from '@govproc/core/catalog';
import { useMutation } from '@tanstack/react-query';
import { Screen } from '@/components/layout';
import { goToSignIn } from '@/components/navigation';
import { Button, ErrorNotice, IconButton, Notice } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { feelSelection } from '@/services/haptics';
import { shareText } from '@/services/sharing';
import { useDraft } from '@/state/drafts';
import { useAgency, useUser, visitTo } from '@/state/session';
import { useRecent, useSaved, type Bookmark } from '../bookmarks';
import { openWizard, procedurePath, sharedLink, wizardPath } from '../links';
import { useOfflineText } from '../offline-text';
import { useProcedure } from '../queries';
import { Sections } from './Sections';
import { useDetailText } from './text';
import { Withdrawn } from './Withdrawn';

const NOTICE_MS = 5000;

function StartButton({ procedure }: { procedure: Procedure }) {
  const t = useDetailText();
  const common = useCommonText();
  const user = useUser();
  const { id } = procedure;
  const draft = useDraft(id);
  const { apiBase } = useAgency();
  // Someone who came by a shared link has yet to choose between an account and going as a guest.
  const start = () =>
    user || visitTo(apiBase).asGuest ? openWizard(id) : goToSignIn(wizardPath(id));
  if (!user && !guestMayFile(procedure)) {
    return (
      <Button
        icon="lock"
        label={common('signInRequired')}
        onPress={() => goToSignIn(procedurePath(id))}
      />
    );
  }
  return <Button label={t(draft ? 'continueDraft' : 'start')} onPress={start} />;
}

function SaveButton({ bookmark }: { bookmark: Bookmark }) {
  const t = useDetailText();
  const { isSaved, toggleSaved } = useSaved();
  const saved = isSaved(bookmark.id);
  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-border'}
      label={t(saved ? 'unsave' : 'save')}
      onPress={() => {
        feelSelection();
        toggleSaved(bookmark);
      }}
    />
  );
}

export function ProcedureDetail({ id }: { id: string }) {
  const t = useDetailText();
  const common = useCommonText();
  const loading = useProcedure(id);
  const { data: procedure, catalog } = loading;
  const saved = useSaved().saved.find((bookmark) => bookmark.id === id);
  const viewed = useRecent().recent.find((bookmark) => bookmark.id === id);
  const share = useMutation({
    mutationFn: (shared: Procedure) => shareText(sharedLink(shared)),
    onSettled: (): void => void setTimeout(share.reset, NOTICE_MS),
  });

  const actions = procedure ? (
    <>
      <SaveButton bookmark={procedure} />
      <IconButton icon="share" label={common('share')} onPress={() => share.mutate(procedure)} />
    </>
  ) : (
    saved && <SaveButton bookmark={saved} />
  );
  const footer = procedure && (
    <>
      {share.data === 'copied' && <Notice tone="success" text={t('linkCopied')} />}
      <ErrorNotice error={share.error} />
      <StartButton procedure={procedure} />
    </>
  );

  return (
    <Screen
      query={loading}
      title={procedure ? undefined : ((saved ?? viewed)?.name ?? t('procedure'))}
      offlineText={useOfflineText(catalog)}
      actions={actions}
      footer={footer}
    >
      {procedure && catalog ? <Sections procedure={procedure} catalog={catalog} /> : <Withdrawn />}
    </Screen>
  );
}
