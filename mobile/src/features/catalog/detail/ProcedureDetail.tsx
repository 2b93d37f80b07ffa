import { Screen } from '@/components/layout';
import { IconButton } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { feelSelection } from '@/services/haptics';
import { useRecent, useSaved, type Bookmark } from '../bookmarks';
import { sharedLink } from '../links';
import { useOfflineText } from '../offline-text';
import { useProcedure } from '../queries';
import { useToday } from '../today';
import { Sections } from './Sections';
import { mayStart, StartButton } from './StartButton';
import { useDetailText } from './text';
import { useShare } from './use-share';
import { Withdrawn } from './Withdrawn';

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
  const today = useToday();
  const { share, notice } = useShare(t('linkCopied'));

  const actions = procedure ? (
    <>
      <SaveButton bookmark={procedure} />
      <IconButton
        icon="share"
        label={common('share')}
        onPress={() => share(sharedLink(procedure))}
      />
    </>
  ) : (
    saved && <SaveButton bookmark={saved} />
  );
  const footer = procedure && (notice || mayStart(procedure, today)) && (
    <>
      {notice}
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
      {procedure && catalog ? <Sections published={procedure} catalog={catalog} /> : <Withdrawn />}
    </Screen>
  );
}
