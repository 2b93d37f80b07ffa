import { CompareScreen as Compare } from './compare/CompareScreen';
import { DashboardScreen as Dashboard } from './dashboard/DashboardScreen';
import { SeriesScreen as Series } from './series/SeriesScreen';
import { StudyScreen as Study } from './study/StudyScreen';
import { healthScreen } from './health-screen';

export { healthScreen };
export { useCorrectStudy, useCreateStudy, useFindDuplicates, useStudy } from './queries';
export { PrintedResult } from './study/PrintedResult';
export { StudyValues } from './study/StudyValues';

export const CompareScreen = healthScreen(Compare);
export const DashboardScreen = healthScreen(Dashboard);
export const SeriesScreen = healthScreen(Series);
export const StudyScreen = healthScreen(Study);
