import { lazyScreen } from '@/components/layout';

export { useAccountFields } from './fields';

const screens = () => import('./screens');

export const ProfileScreen = lazyScreen(async () => (await screens()).ProfileScreen);
export const RegisterScreen = lazyScreen(async () => (await screens()).RegisterScreen);
export const ResetPasswordScreen = lazyScreen(async () => (await screens()).ResetPasswordScreen);
export const SignInScreen = lazyScreen(async () => (await screens()).SignInScreen);
