export * from './documents';
export * from './records';
export * from './rules';
export * from './signers';
export * from './verification';
