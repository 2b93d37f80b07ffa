export * from './applies';
export * from './procedure';
export * from './rule-words';
export * from './rules';
export * from './template';
export * from './translate';
