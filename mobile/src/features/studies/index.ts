import { healthScreen } from '@/features/health';

export const AddStudyScreen = healthScreen(async () => (await import('./screens')).AddStudyScreen);
export const CorrectStudyScreen = healthScreen(
  async () => (await import('./screens')).CorrectStudyScreen,
);
