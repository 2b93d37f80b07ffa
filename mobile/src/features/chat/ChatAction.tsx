import type { CaseDetail } from '@govproc/core/cases';
import { router } from 'expo-router';
import { Button, Notice } from '@/components/ui';
import { useUnreadAt } from '@/features/notifications';
import { useApi } from '@/state/api';
import { useText } from './text';

function OpenChat({ caseId }: { caseId: string }) {
  const t = useText();
  const path = `/case/${caseId}/chat` as const;
  const count = useUnreadAt(useApi(), path).length;
  return (
    <>
      {count > 0 && <Notice icon="mark-chat-unread" text={t('unread', { count })} />}
      <Button variant="outlined" icon="chat" label={t('open')} onPress={() => router.push(path)} />
    </>
  );
}

/** A guest's case has no chat. */
export function ChatAction({ detail }: { detail: CaseDetail }) {
  return detail.userId ? <OpenChat caseId={detail.id} /> : null;
}
