import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useCommonText } from '@/i18n';
import type { Tone } from '@/theme';
import { Button } from './Button';
import { IconCircle, type IconName } from './Icon';
import { ErrorNotice } from './Notice';
import { SheetPanel } from './SheetPanel';
import { Statement } from './Statement';

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** The quiet link at the bottom; "Close" by default. */
  dismissLabel?: string;
  children?: ReactNode;
}

/** A bottom sheet. It scrolls when it is taller than the screen, and makes room for the keyboard. */
export function Sheet({
  open,
  onClose,
  title,
  message,
  icon,
  tone,
  dismissLabel,
  children,
}: SheetProps) {
  const t = useCommonText();
  if (!open) return null;
  return (
    // The modal keeps focus inside, and closes on Android's Back and on Escape.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <SheetPanel onClose={onClose}>
        <View className="items-center gap-2 pb-2">
          {icon && (
            <View className="mb-1 rounded-full border-2 border-line p-1">
              <IconCircle name={icon} size={64} tone={tone} />
            </View>
          )}
          <Statement title={title} message={message} />
        </View>
        {children}
        <Button variant="quiet" label={dismissLabel ?? t('close')} onPress={onClose} />
      </SheetPanel>
    </Modal>
  );
}

interface ConfirmProps extends SheetProps {
  confirmLabel: string;
  onConfirm: () => void;
  busy?: boolean;
  error?: unknown;
}

/** A question with one action. The tone `danger` is for what cannot be undone. */
export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  busy,
  error,
  children,
  ...sheet
}: ConfirmProps) {
  const t = useCommonText();
  return (
    <Sheet dismissLabel={t('notNow')} {...sheet}>
      {children}
      <ErrorNotice error={error} />
      <Button
        variant={sheet.tone === 'danger' ? 'danger' : 'filled'}
        label={confirmLabel}
        busy={busy}
        onPress={() => onConfirm()}
      />
    </Sheet>
  );
}
