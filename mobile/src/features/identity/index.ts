export { IdentityCard, IdentityNeeded } from './IdentityCard';
export { useIdentity, useIdentityConfirmed, useLacksIdentity } from './queries';
export { SignInResultScreen } from './SignInResultScreen';
