import { useState, type ReactNode } from 'react';
import { Button, ErrorNotice, Notice } from '@/components/ui';
import type { Api } from '@/services/api';
import { useRequestCode } from '../queries';
import { useText } from './text';

interface Props {
  api: Api;
  /** As it stands in the form. */
  email: string | undefined;
  /** The server has refused it as another account's. */
  taken: boolean;
  /** An address whose code the person already has. */
  proving?: string;
  /** The field for the code. */
  children: ReactNode;
}

/** Lets someone prove an address that another person typed by mistake. */
export function ClaimAddress({ api, email = '', taken, proving, children }: Props) {
  const t = useText();
  const request = useRequestCode(api);
  const [sentTo, setSentTo] = useState(proving);
  const sent = sentTo === email;
  if (!sent && !taken) return null;
  return (
    <>
      <Notice text={sent ? t('claimSent', { email }) : t('claimHint')}>
        <Button
          small
          variant="outlined"
          label={t(sent ? 'sendAgain' : 'claim')}
          busy={request.isPending}
          onPress={() => request.mutate(email, { onSuccess: () => setSentTo(email) })}
        />
      </Notice>
      <ErrorNotice error={request.error} />
      {sent && children}
    </>
  );
}
