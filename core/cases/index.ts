export * from './case';
export * from './rules';
