// One chunk, so that a code can be shown even if the connection drops right after Submit.
export { FilingScreen } from './FilingScreen';
export { ResultScreen } from './ResultScreen';
