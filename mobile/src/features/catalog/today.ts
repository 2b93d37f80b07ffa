import { dayIn } from '@govproc/core/forms';
import { useSession } from '@/state/session';

/** The date at the active agency, which its opening dates and rules go by. */
export const useToday = () => useSession(({ agency }) => dayIn(agency?.timeZone ?? 'UTC'));
