import { MINUTE } from '../platform';
import { createWorkerPool } from '../platform/workers';
import type signingTasks from './signing.worker';
import type verifyingTasks from './verifying.worker';

export const signingWorkers = createWorkerPool<typeof signingTasks>({
  file: new URL('./signing.worker', import.meta.url),
  timeLimitMs: MINUTE,
  // Long enough to stay ready while a citizen reads the document.
  idleMs: 10 * MINUTE,
});

/** Apart, because anyone may send a file to verify, and that must not delay a signature. */
export const verifyingWorkers = createWorkerPool<typeof verifyingTasks>({
  file: new URL('./verifying.worker', import.meta.url),
  timeLimitMs: MINUTE,
});
