import { lazyScreen } from '@/components/layout';

export { useReceipt } from './receipt';
export const FilingScreen = lazyScreen(async () => (await import('./screens')).FilingScreen);
export const ResultScreen = lazyScreen(async () => (await import('./screens')).ResultScreen);
