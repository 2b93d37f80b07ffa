import { lazyScreen } from '@/components/layout';

export const BookScreen = lazyScreen(async () => (await import('./BookScreen')).BookScreen);
