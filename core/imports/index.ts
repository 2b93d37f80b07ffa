export * from './import';
export * from './plan';
export * from './repeats';
