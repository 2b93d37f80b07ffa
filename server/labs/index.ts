import { type Domain, HOUR } from '../platform';
import { eraseExtractionsOf, sweepExtractions } from './erase-extractions';
import { routes } from './routes';
import { migrations } from './tables';
import { readingJobs } from './work-queue';
import { stopWorkers } from './workers';

export const labs: Domain = {
  name: 'labs',
  migrations,
  routes,
  jobs: [...readingJobs, { name: 'extraction-sweep', everyMs: HOUR, run: sweepExtractions }],
  stop: stopWorkers,
  erasePerson: eraseExtractionsOf,
};
