export { DocumentsScreen as default } from '@/features/signing';
