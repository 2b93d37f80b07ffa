import { useState } from 'react';
import { goToSignIn } from '@/components/navigation';
import { ConfirmSheet, Icon, Text, Touchable } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { useLargeText } from '@/theme';
import { useText } from './text';

interface Props {
  label: string;
  /** What the sheet says. */
  reason: string;
  /** Where signing in returns to. */
  next: string;
}

/** Tells a guest what needs an account, and opens a sheet that says why and offers to sign in. */
export function GuestStrip({ label, reason, next }: Props) {
  const t = useText();
  const common = useCommonText();
  const large = useLargeText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => setOpen(true)}
        className="flex-row items-center gap-2.5 rounded-xl bg-warning-soft px-3 py-2"
      >
        {!large && <Icon name="lock" size={18} color="warning" />}
        <Text variant="small" weight="semibold" tone="warning" className="flex-1">
          {label}
        </Text>
        <Icon name="chevron-right" size={20} color="warning" />
      </Touchable>
      <ConfirmSheet
        open={open}
        onClose={() => setOpen(false)}
        icon="lock-person"
        title={common('signInRequired')}
        message={reason}
        confirmLabel={t('signInAction')}
        dismissLabel={t('keepBrowsing')}
        onConfirm={() => {
          setOpen(false);
          goToSignIn(next);
        }}
      />
    </>
  );
}
