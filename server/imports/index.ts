import type { Domain } from '../platform';
import { routes } from './routes';
import { migrations } from './tables';

export const imports: Domain = { name: 'imports', migrations, routes };
