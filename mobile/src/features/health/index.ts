import { CompareScreen as Compare } from './compare/CompareScreen';
import { DashboardScreen as Dashboard } from './dashboard/DashboardScreen';
import { SeriesScreen as Series } from './series/SeriesScreen';
import { StudyScreen as Study } from './study/StudyScreen';
import { TogetherScreen as Together } from './together/TogetherScreen';
import { healthScreen } from './health-screen';

export { healthScreen };
export { Sparkline } from './chart/Sparkline';
export { healthKey, healthRecord, refreshHealth } from './copies';
export { PersonChoice } from './people/PersonChoice';
export {
  choosePerson,
  usePatientId,
  usePeople,
  usePersonName,
  useVisitQuestions,
} from './people/queries';
export { type Period, PeriodChoice, startOf } from './periods';
export {
  everySeries,
  useCorrectStudy,
  useCreateStudy,
  useFindDuplicates,
  useOverview,
  useStudy,
  useTrends,
} from './queries';
export { SeriesChecklist } from './SeriesChecklist';
export { useChartsPdf } from './share';
export { useWording, withUnit } from './wording';
export { PrintedResult } from './study/PrintedResult';
export { StudyValues } from './study/StudyValues';

export const CompareScreen = healthScreen(Compare);
export const DashboardScreen = healthScreen(Dashboard);
export const SeriesScreen = healthScreen(Series);
export const StudyScreen = healthScreen(Study);
export const TogetherScreen = healthScreen(Together);
