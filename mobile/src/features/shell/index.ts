export { AppRoot } from './AppRoot';
export { NotFoundScreen } from './NotFoundScreen';
export { TabsLayout } from './TabsLayout';
export { Start } from './Start';
export { CrashScreen } from './CrashScreen';
