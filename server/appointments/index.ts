import type { Domain } from '../platform';
import { freeSeatOf, releaseWhenCaseEnds } from './end-booking';
import { routes } from './routes';
import { seedSlots } from './seed-slots';
import { migrations } from './tables';

export { freeSeatOf };

export const appointments: Domain = {
  name: 'appointments',
  migrations,
  routes,
  hooks: {
    seedDemo: seedSlots,
    statusChanged: releaseWhenCaseEnds,
    eraseCase: freeSeatOf,
  },
};
