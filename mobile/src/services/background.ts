import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'catch-up';
/** The least that Android allows. Both systems may wait much longer. */
const MINUTES = 15;

/** Call it as the code loads: Android may start the app for the task alone, with no screen. */
export function defineBackgroundCheck(check: () => Promise<unknown>): void {
  defineTask(TASK, () =>
    check().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export function setBackgroundCheck(wanted: boolean): void {
  const change = wanted
    ? registerTaskAsync(TASK, { minimumInterval: MINUTES })
    : unregisterTaskAsync(TASK);
  // Where the system refuses, the app still catches up whenever it is opened.
  change.catch(() => {});
}
