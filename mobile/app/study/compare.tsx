export { CompareScreen as default } from '@/features/health';
