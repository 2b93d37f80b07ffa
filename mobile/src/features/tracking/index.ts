import { lazyScreen } from '@/components/layout';

export const TrackScreen = lazyScreen(async () => (await import('./TrackScreen')).TrackScreen);
