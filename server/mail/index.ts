import type { Domain } from '../platform';
import { mailJob } from './outbox';

export { allowRequestedMail, dropMail, queueMail } from './outbox';

export const mail: Domain = { name: 'mail', jobs: [mailJob] };
