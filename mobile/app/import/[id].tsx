export { ImportScreen as default } from '@/features/studies';
