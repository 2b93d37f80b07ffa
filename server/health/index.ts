import type { Domain } from '../platform';
import { seedStudies } from './demo/seed-studies';
import { eraseHealthData } from './erase-studies';
import { routes } from './routes';
import { migrations } from './tables';

export { allSeries, ownStudy } from './find-studies';
export { lockProfile } from './profile';

export const health: Domain = {
  name: 'health',
  migrations,
  routes,
  hooks: {
    seedDemo: seedStudies,
    erasePrivateData: eraseHealthData,
  },
};
