export { BookScreen as default } from '@/features/appointments';
