import { healthScreen } from '@/features/health';
import { ReadingScreen as Reading } from './ReadingScreen';
import { ReportScreen as Report } from './ReportScreen';
import { VisitScreen as Visit } from './visit/VisitScreen';

export const ReadingScreen = healthScreen(Reading);
export const ReportScreen = healthScreen(Report);
export const VisitScreen = healthScreen(Visit);
