export * from './check-answers';
export * from './field';
export * from './pages';
export * from './problems';
export * from './typed-date';
export * from './typed-number';
