import { ConfirmSheet } from '@/components/ui';
import { useText } from './text';

interface Props {
  count: number;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks once more before values with open doubts are saved. */
export function UncheckedSheet({ count, ...props }: Props) {
  const t = useText();
  return (
    <ConfirmSheet
      open
      icon="rule"
      tone="warning"
      title={t('unchecked', { count })}
      message={t('uncheckedHint')}
      confirmLabel={t('saveAnyway')}
      dismissLabel={t('keepChecking')}
      {...props}
    />
  );
}
