export * from './flag';
export * from './study';
export * from './panels';
