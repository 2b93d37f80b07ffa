export { DashboardScreen as default } from '@/features/health';
