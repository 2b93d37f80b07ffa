export * from './case';
export * from './expected-on';
export * from './rules';
