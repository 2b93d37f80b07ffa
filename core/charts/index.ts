export * from './layout';
export * from './thin';
export * from './time-scale';
export * from './touch-zones';
