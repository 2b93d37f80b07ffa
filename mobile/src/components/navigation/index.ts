export { HeaderActions } from './Header';
export { Logo } from './Logo';
export { goBack, goToSignIn, useHere, useLeaveEntry, useParams } from './routing';
export { TabBar, type Tab } from './TabBar';
export { Welcome } from './Welcome';
