export * from './case';
export * from './corrections';
export * from './documents';
export * from './expected-on';
export * from './request';
export * from './status';
export * from './tracking-code';
