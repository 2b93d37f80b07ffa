export { FilingScreen } from './FilingScreen';
export { ResultScreen } from './ResultScreen';
export { WaitingCode } from './WaitingCode';
