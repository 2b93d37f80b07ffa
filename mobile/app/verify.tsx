export { VerifyScreen as default } from '@/features/signing';
