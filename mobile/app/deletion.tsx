export { DeletionScreen as default } from '@/features/deletion';
