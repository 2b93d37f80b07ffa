import { focusManager, useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '@/services/network';
import { pushChannel } from '@/services/push';
import { useAccountApis } from '@/state/accounts';
import { profileQuery } from '@/state/profile';
import { refresh } from '@/state/refresh';
import { finishSignOuts } from '@/state/sign-outs';

/** Keeps this phone's accounts in step with their servers, and delivers sign-outs made offline. */
export function AccountKeeper() {
  const online = useOnline();
  useQueries({ queries: useAccountApis().map(profileQuery) });
  useEffect(() => pushChannel.onReceive((account) => refresh(profileQuery(account).queryKey)), []);
  useEffect(() => {
    if (!online) return;
    void finishSignOuts();
    return focusManager.subscribe((focused) => focused && finishSignOuts());
  }, [online]);
  return null;
}
