export { ReadingScreen as default } from '@/features/reports';
