// What the command line needs of this domain. Unlike index.ts, it loads none of the server.
export { readReport } from './read-report';
export { steps } from './steps';
export { failureOf } from './unreadable';
