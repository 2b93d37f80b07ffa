import type { Domain } from '../platform';
import { eraseExtractionsOf } from './erase-extractions';
import { routes } from './routes';
import { migrations } from './tables';
import { readingJobs } from './work-queue';
import { stopWorkers } from './workers';

export const labs: Domain = {
  name: 'labs',
  migrations,
  routes,
  jobs: readingJobs,
  stop: stopWorkers,
  hooks: { erasePrivateData: eraseExtractionsOf },
};
