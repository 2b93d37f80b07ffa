export * from './answers';
export * from './doubts';
export * from './extraction';
export * from './report';
export { isSameResult, testKeyOf } from './same-result';
export { isSamePerson } from './same-person';
