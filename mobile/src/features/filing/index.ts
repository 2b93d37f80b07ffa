export { useReceipt } from './receipt';
export { FilingScreen } from './FilingScreen';
export { ResultScreen } from './ResultScreen';
