export * from './layout';
export * from './notes';
export * from './shapes';
export * from './thin';
export * from './time-scale';
export * from './touch-zones';
