export { SignInResultScreen as default } from '@/features/identity';
