export * from './documents';
export * from './status';
export * from './tracking-code';
