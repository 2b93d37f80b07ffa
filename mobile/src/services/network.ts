import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

/** The apiBase of the server that lists the agencies and holds health data. */
export const DIRECTORY =
  Platform.OS === 'web' && !__DEV__
    ? `${location.origin}/api`
    : (process.env.EXPO_PUBLIC_API_BASE_URL ?? 'http://127.0.0.1:8080/api').replace(/\/+$/, '');

export const isOnline = () => onlineManager.isOnline();

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}

/** Personal data travels only over TLS, or within the device. Development builds are exempt. */
export function isSafeAddress(url: string): boolean {
  return __DEV__ || /^https:\/\/|^http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?\//i.test(url);
}
