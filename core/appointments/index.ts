export * from './rules';
export * from './slot';
