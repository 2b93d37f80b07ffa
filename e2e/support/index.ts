export * from './check-screen';
export * from './fixtures';
export * from './phone';
