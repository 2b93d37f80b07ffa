export * from './calendar';
export * from './rules';
export * from './slot';
