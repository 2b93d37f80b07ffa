import { useMutation } from '@tanstack/react-query';
import { ErrorNotice, Notice } from '@/components/ui';
import { shareText } from '@/services/sharing';

const NOTICE_MS = 5000;

/** Shares a text. Where the clipboard stands in for a share sheet, `notice` says `copied`. */
export function useShare(copied: string) {
  const sharing = useMutation({
    mutationFn: shareText,
    onSettled: (): void => void setTimeout(sharing.reset, NOTICE_MS),
  });
  const notice = sharing.error ? (
    <ErrorNotice error={sharing.error} />
  ) : (
    sharing.data === 'copied' && <Notice tone="success" text={copied} />
  );
  return { share: (text: string) => sharing.mutate(text), notice };
}
