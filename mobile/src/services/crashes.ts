import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';

const FRAME = /^\s+at [\w$.<>? ]+ \((address at )?\S+:\d+:\d+\)$/;

/** Only the kind of error and where in the code it arose: a message may quote what someone typed. */
function withoutUserData(error: unknown): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const bare = new Error(/^\w*Error$/.test(name) ? name : 'Error');
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => FRAME.test(line));
  bare.stack = [bare.message, ...frames].join('\n');
  return bare;
}

let record: ((error: Error) => void) | undefined;

/** For a crash that the app caught and recovers from. */
export function reportCrash(error: unknown): void {
  record?.(withoutUserData(error));
}

/** Does nothing unless the operator built the app with their Firebase files. */
export async function watchCrashes(): Promise<void> {
  if (!Constants.expoConfig?.extra?.crashReports) return;
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  record = (error) => recordError(crashlytics, error);
  // Crashlytics has just installed its handler for uncaught errors; ours goes in front of it.
  const reportAndCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => reportAndCrash(withoutUserData(error), fatal));
}

export function startAfresh(): void {
  void reloadAppAsync();
}
