export * from './rules';
export * from './series';
export * from './study';
