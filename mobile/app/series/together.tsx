export { TogetherScreen as default } from '@/features/health';
