import type { Domain } from '../platform';
import { seedStudies } from './demo/seed-studies';
import { eraseHealthData } from './erase-studies';
import { noteRoutes, patientRoutes } from './routes/people';
import { seriesRoutes } from './routes/series';
import { studyRoutes } from './routes/studies';
import { migrations } from './tables';

export { createStudies, type NewStudy } from './create-study';
export { deleteStudies } from './erase-studies';
export { findSeries, seriesUpTo } from './find-series';
export { ownStudy, studiesOnDays } from './find-studies';
export { notesOf } from './notes';
export { describePerson } from './patients';
export { lockProfile, type Person, personOf } from './profile';

export const health: Domain = {
  name: 'health',
  migrations,
  routes(api, ctx) {
    for (const add of [studyRoutes, seriesRoutes, patientRoutes, noteRoutes]) add(api, ctx);
  },
  hooks: {
    seedDemo: seedStudies,
    erasePrivateData: eraseHealthData,
  },
};
