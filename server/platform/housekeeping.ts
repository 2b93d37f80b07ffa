import { scrubJob } from './db/scrub';
import type { Domain } from './domain';
import { mailJob } from './mail/outbox';
import { forgetOldCounts } from './rate-limits';
import { migrations } from './tables';
import { MINUTE } from './time';
import { openVault } from './vault';

/** The platform's own tables and jobs. */
export const platform: Domain = {
  name: 'platform',
  migrations,
  jobs: [mailJob, scrubJob, { name: 'rate-limits', everyMs: 10 * MINUTE, run: forgetOldCounts }],
  start: openVault,
  async eraseCase({ db }, caseId) {
    await db.deleteFrom('mail_outbox').where('caseId', '=', caseId).execute();
    await db.deleteFrom('office_events').where('caseId', '=', caseId).execute();
  },
  async erasePerson({ db }, personId) {
    await db.deleteFrom('mail_outbox').where('personId', '=', personId).execute();
  },
};
