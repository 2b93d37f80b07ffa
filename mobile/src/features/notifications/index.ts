export { catchUp, forgetNotifications, noticeId } from './announce';
export { NotificationBell } from './NotificationBell';
export { NotificationListener } from './NotificationListener';
export { NotificationSettings } from './NotificationSettings';
export { askPermissionOnce, pushSettings, usePermission, usePushSettings } from './preferences';
export { useUnreadAt } from './queries';
export { NotificationsScreen } from './NotificationsScreen';
