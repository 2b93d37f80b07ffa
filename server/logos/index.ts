import type { Domain } from '../platform';
import { routes } from './routes';

export { saveLogo } from './logos';

export const logos: Domain = { name: 'logos', routes };
