import { lazyPart } from '@/components/layout';
import { healthScreen } from './health-screen';

export { healthScreen };
export { useCorrectStudy, useCreateStudy, useFindDuplicates, useStudy } from './queries';

export const DashboardScreen = healthScreen(
  async () => (await import('./dashboard/DashboardScreen')).DashboardScreen,
);
export const SeriesScreen = healthScreen(
  async () => (await import('./series/SeriesScreen')).SeriesScreen,
);
export const StudyScreen = healthScreen(
  async () => (await import('./study/StudyScreen')).StudyScreen,
);
export const CompareScreen = healthScreen(
  async () => (await import('./compare/CompareScreen')).CompareScreen,
);
export const PrintedResult = lazyPart(
  async () => (await import('./study/PrintedResult')).PrintedResult,
);
export const StudyValues = lazyPart(async () => (await import('./study/StudyValues')).StudyValues);
