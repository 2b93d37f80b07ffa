import { scrubJob } from './db/scrub';
import type { Domain } from './domain';
import { forgetOldCounts } from './rate-limits';
import { migrations } from './tables';
import { MINUTE } from './time';

/** The platform's own tables and jobs. */
export const platform: Domain = {
  name: 'platform',
  migrations,
  jobs: [scrubJob, { name: 'rate-limits', everyMs: 10 * MINUTE, run: forgetOldCounts }],
};
