export { InvitationScreen as default } from '@/features/signing';
