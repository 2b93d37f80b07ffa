import { router, type Href } from 'expo-router';
import { activateAgency } from '@/features/agencies';
import { AppError } from '@/services/errors';
import type { Destination } from '@/services/push';
import { useSession } from '@/state/session';

/** Opens a screen under the agency that it belongs to. */
export async function openDestination({ path, agencyId }: Destination): Promise<void> {
  const switching = useSession.getState().agency?.id !== agencyId;
  if (!(await activateAgency(agencyId))) throw new AppError('not_found');
  // Going back must not lead to the other agency's cases.
  if (switching && router.canDismiss()) router.dismissAll();
  router.navigate(path as Href);
}
