// What the command line needs of this domain. Unlike index.ts, it loads none of the server.
export * from './files';
export { planImport, withdrawsMost, type ImportPlan } from './plan-import';
export type { CatalogStatus, Publication } from './publication';
export { slug } from './cells/slug';
