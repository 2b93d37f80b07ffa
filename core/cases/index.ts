export * from './case';
export * from './status';
export * from './tracking-code';
export * from './documents';
