export { Start as default } from '@/features/shell';
