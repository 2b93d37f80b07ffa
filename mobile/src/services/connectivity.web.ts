import { onlineManager } from '@tanstack/react-query';

export function watchConnectivity(): void {
  // react-query follows the browser's events while it has a subscriber, and assumes that it starts online.
  onlineManager.subscribe(() => {});
  onlineManager.setOnline(navigator.onLine);
  // The worker keeps the app's own files, so that it opens offline as an installed app does.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => {});
}
