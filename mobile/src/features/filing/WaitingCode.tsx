import { router } from 'expo-router';
import { Button, Notice } from '@/components/ui';
import { useReceipt } from '@/state/receipts';
import { useText } from './text';

/** The way back to a code whose screen was left by a gesture, a link or the browser's Back. */
export function WaitingCode() {
  const t = useText();
  const receipt = useReceipt();
  if (!receipt || receipt.userId) return null;
  return (
    <Notice tone="warning" icon="vpn-key" text={t('codeWaits', { name: receipt.procedureName })}>
      <Button
        small
        variant="outlined"
        label={t('showCode')}
        onPress={() => router.push('/filed')}
      />
    </Notice>
  );
}
