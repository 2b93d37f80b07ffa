export { RespondScreen as default } from '@/features/cases';
