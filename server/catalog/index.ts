import type { Domain } from '../platform';
import { routes } from './routes';
import { migrations } from './tables';

export { findProcedure, procedureVersion } from './find-procedure';
export type { TemplateCheck } from './keep-files';
export { publishCatalog } from './publish-catalog';

export const catalog: Domain = { name: 'catalog', migrations, routes };
