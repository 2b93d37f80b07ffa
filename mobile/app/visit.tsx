export { VisitScreen as default } from '@/features/reports';
