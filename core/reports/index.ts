export * from './visit';
export * from './writings';
