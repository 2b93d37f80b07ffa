export { ResultScreen as default } from '@/features/filing';
