export * from './exports';
export * from './flag';
export * from './panels';
export * from './rounding';
export * from './summary';
