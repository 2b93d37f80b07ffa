import { useState } from 'react';
import { Linking } from 'react-native';
import { Button, Notice, type IconName } from '@/components/ui';
import { useDetailText } from './text';

/** Opens addresses in another app. `notice` tells of one that failed, as a call does on a tablet. */
export function useOutside() {
  const t = useDetailText();
  const [failed, setFailed] = useState<string>();
  return {
    open: (address: string) => void Linking.openURL(address).catch(() => setFailed(address)),
    notice: !!failed && <Notice tone="warning" text={t('linkFailed', { address: failed })} />,
  };
}

export function OutsideLink({
  address,
  ...button
}: {
  address: string;
  icon: IconName;
  label: string;
}) {
  const { open, notice } = useOutside();
  return (
    <>
      <Button small role="link" variant="soft" onPress={() => open(address)} {...button} />
      {notice}
    </>
  );
}
