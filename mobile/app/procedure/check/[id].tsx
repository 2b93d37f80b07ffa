export { CheckScreen as default } from '@/features/catalog';
