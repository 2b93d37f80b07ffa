export { backUp } from './back-up';
export type { Manifest, Progress } from './layout';
export { restore } from './restore';
