export { SeriesScreen as default } from '@/features/health';
