export * from './import';
export * from './news';
export * from './overlaps';
export * from './plan';
