import { MINUTE } from '../platform';
import { createWorkerPool } from '../platform/workers';
import type { Steps } from './steps';
import type tasks from './steps.worker';

const file = new URL('./steps.worker', import.meta.url);
const oneProcess = (timeLimitMs: number) =>
  createWorkerPool<typeof tasks>({ file, timeLimitMs, size: 1, runtime: 'process' });

// OCR has a process to itself, so that a text PDF does not wait behind someone's photos.
const quick = oneProcess(MINUTE);
const ocr = oneProcess(5 * MINUTE);

export const stepsInWorkers: Steps = {
  readText: (input) => quick.run('readText', input),
  countPages: (input) => quick.run('countPages', input),
  hasArtwork: (input) => quick.run('hasArtwork', input),
  recognise: (input) => ocr.run('recognise', input),
  readLayout: (input) => quick.run('readLayout', input),
  drawStrips: (input) => quick.run('drawStrips', input),
};

export async function stopWorkers(): Promise<void> {
  await Promise.all([quick.stop(), ocr.stop()]);
}
