import { ConfirmSheet } from '@/components/ui';
import { useText } from './text';

interface Props {
  open: boolean;
  title: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardSheet(props: Props) {
  const t = useText();
  return (
    <ConfirmSheet
      icon="delete"
      tone="danger"
      message={t('discardHint')}
      confirmLabel={t('discard')}
      {...props}
    />
  );
}
