export { CasesScreen as default } from '@/features/cases';
