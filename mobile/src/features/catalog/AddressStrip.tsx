import { router } from 'expo-router';
import { Button, Notice } from '@/components/ui';
import { defineText } from '@/i18n';
import { useStored } from '@/services/storage';
import { useApi } from '@/state/api';
import { newAddressKey } from '@/state/profile';
import { useUser } from '@/state/session';

const [useText] = defineText(
  'address-strip',
  {
    unconfirmed: 'Your account is ready. Check that {{email}} is right, and confirm it.',
    lost: 'Your account needs another email.',
    open: 'Do it in Profile',
  },
  {
    unconfirmed: 'Su cuenta está lista. Revise que {{email}} sea correcto y confírmelo.',
    lost: 'Su cuenta necesita otro correo.',
    open: 'Hacerlo en Perfil',
  },
);

/** Points to Profile after sign-up, and for as long as the account has no address of its own. */
export function AddressStrip() {
  const t = useText();
  const user = useUser();
  const isNew = useStored(newAddressKey(useApi()));
  if (!user || user.emailStatus === 'confirmed') return null;
  if (user.emailStatus !== 'lost' && !isNew) return null;
  return (
    <Notice icon="mark-email-unread" text={t(user.emailStatus, { email: user.email })}>
      <Button
        small
        variant="outlined"
        label={t('open')}
        onPress={() => router.navigate('/profile')}
      />
    </Notice>
  );
}
