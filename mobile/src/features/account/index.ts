export { ProfileScreen } from './ProfileScreen';
export { RegisterScreen } from './RegisterScreen';
export { ResetPasswordScreen } from './ResetPasswordScreen';
export { SignInScreen } from './SignInScreen';
export { AccountKeeper } from './AccountKeeper';
