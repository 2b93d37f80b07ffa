import type { Domain } from '../platform';
import { modelOf } from './model/settings';
import { routes } from './routes';
import { migrations } from './tables';
import { eraseWritings } from './writings';

export const reports: Domain = {
  name: 'reports',
  migrations,
  routes,
  // A mistake in the model's settings stops the start, rather than the first reading.
  start: (ctx) => void modelOf(ctx),
  hooks: { eraseStudy: eraseWritings, studyMoved: eraseWritings },
};
