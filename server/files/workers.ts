import { MINUTE } from '../platform';
import { createWorkerPool } from '../platform/workers';
import type tasks from './files.worker';

export const workers = createWorkerPool<typeof tasks>({
  file: new URL('./files.worker', import.meta.url),
  timeLimitMs: MINUTE,
  // A HEIC photo is decoded whole.
  memoryMB: 2048,
});
