export { DocumentScreen as default } from '@/features/signing';
