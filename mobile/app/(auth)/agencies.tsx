export { AgencyPickerScreen as default } from '@/features/agencies';
