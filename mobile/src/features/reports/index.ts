import { healthScreen } from '@/features/health';
import { ReadingScreen as Reading } from './ReadingScreen';
import { ReportScreen as Report } from './ReportScreen';

export const ReadingScreen = healthScreen(Reading);
export const ReportScreen = healthScreen(Report);
