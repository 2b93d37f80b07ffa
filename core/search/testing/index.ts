export { ENGLISH } from './english';
export type { JudgedCatalog } from './fixture';
export { SPANISH } from './spanish';
