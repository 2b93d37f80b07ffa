export * from './applies';
export * from './procedure';
export * from './rules';
export * from './template';
export * from './translate';
