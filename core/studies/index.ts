export * from './flag';
export * from './study';
