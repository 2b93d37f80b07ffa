export { FilingScreen as default } from '@/features/filing';
