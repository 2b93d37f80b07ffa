import { healthScreen } from '@/features/health';

export const ReadingScreen = healthScreen(async () => (await import('./screens')).ReadingScreen);
export const ReportScreen = healthScreen(async () => (await import('./screens')).ReportScreen);
