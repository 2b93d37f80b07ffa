export * from './procedure';
export * from './rules';
