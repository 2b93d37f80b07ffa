export * from './access-table';
export * from './actors';
export * from './cli';
export * from './client';
export * from './test-server';
export * from './tools';
