export { StudyScreen as default } from '@/features/health';
