import { useState } from 'react';
import { Linking } from 'react-native';
import { defineText } from '@/i18n';
import { Notice } from './Notice';

const [useText] = defineText(
  'outside',
  { failed: 'Nothing on this phone can open {{address}}' },
  { failed: 'Nada en este teléfono puede abrir {{address}}' },
);

/** Opens addresses in another app. `notice` tells of one that failed, as a call does on a tablet. */
export function useOutside() {
  const t = useText();
  const [failed, setFailed] = useState<string>();
  return {
    open: (address: string) => void Linking.openURL(address).catch(() => setFailed(address)),
    notice: !!failed && <Notice tone="warning" text={t('failed', { address: failed })} />,
  };
}
