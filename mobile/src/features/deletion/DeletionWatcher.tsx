import { useEffect } from 'react';
import { useOnline } from '@/services/network';
import { pushChannel } from '@/services/push';
import { absentAccounts, dropCopies } from '@/state/local-data';
import { refresh } from '@/state/refresh';
import { useSession } from '@/state/session';
import { deletionKey, useDeletions } from './queries';
import { checkIfDeleted } from './receipts';

/** Follows requests made on any phone. A deletion ends the session, and would pass for its expiry. */
export function DeletionWatcher() {
  const visits = useSession((session) => session.visits);
  const online = useOnline();
  useDeletions();
  useEffect(() => pushChannel.onReceive((account) => refresh(deletionKey(account))), []);
  useEffect(() => {
    for (const server of Object.keys(visits)) {
      for (const userId of absentAccounts(server)) {
        // What fails is tried again at the next start or connection.
        void Promise.allSettled([
          dropCopies(server, userId),
          online && checkIfDeleted(server, userId),
        ]);
      }
    }
  }, [visits, online]);
  return null;
}
