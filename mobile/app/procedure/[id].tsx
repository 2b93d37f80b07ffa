export { ProcedureScreen as default } from '@/features/catalog';
