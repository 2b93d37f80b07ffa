import { useQuery } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { pushChannel } from '@/services/push';
import { readStored, store, useStored } from '@/services/storage';
import { queryClient } from '@/state/queries';

/** What this phone shows. */
interface PushSettings {
  updates: boolean;
  reminders: boolean;
  /** Android reports a permission that was never asked for as denied, so the app remembers. */
  asked: boolean;
}

const KEY = ['push-settings'];
const PERMISSION = ['push-permission'];
const DEFAULTS: PushSettings = { updates: true, reminders: true, asked: false };

export const pushSettings = () => readStored<PushSettings>(KEY) ?? DEFAULTS;
export const usePushSettings = () => useStored<PushSettings>(KEY) ?? DEFAULTS;
export const changePushSettings = (change: Partial<PushSettings>) =>
  void store(KEY, { ...pushSettings(), ...change });

/** Read again whenever the app comes to the front, as it does after a visit to Settings. */
export const usePermission = () =>
  useQuery({ queryKey: PERMISSION, queryFn: pushChannel.permission, networkMode: 'always' }).data;

export async function askPermission(): Promise<void> {
  changePushSettings({ asked: true });
  queryClient.setQueryData(PERMISSION, await pushChannel.askPermission());
}

export const isInFront = () => AppState.currentState !== 'background';

let asking: Promise<void> | undefined;

/** Asks the first time that there is something to tell, which is when the question makes sense. */
export async function askPermissionOnce(): Promise<void> {
  if (!pushSettings().asked && isInFront()) asking = askPermission().catch(() => {});
  await asking;
}
