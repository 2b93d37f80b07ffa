import { MINUTE } from '../platform';
import { createWorkerPool } from '../platform/workers';
import type { Steps } from './steps';
import type tasks from './steps.worker';

const file = new URL('./steps.worker', import.meta.url);

// OCR has workers of its own, so that a text PDF does not wait behind photos.
const quick = createWorkerPool<typeof tasks>({ file, timeLimitMs: MINUTE, size: 3 });
const ocr = createWorkerPool<typeof tasks>({
  file,
  timeLimitMs: 5 * MINUTE,
  memoryMB: 3072,
  size: 2,
});

export const stepsInWorkers: Steps = {
  readText: (input) => quick.run('readText', input),
  countPages: (input) => quick.run('countPages', input),
  hasArtwork: (input) => quick.run('hasArtwork', input),
  recognise: (input) => ocr.run('recognise', input),
  readLayout: (input) => quick.run('readLayout', input),
  readHistory: (input) => quick.run('readHistory', input),
  drawStrips: (input) => quick.run('drawStrips', input),
};

export function stopWorkers(): void {
  quick.stop();
  ocr.stop();
}
