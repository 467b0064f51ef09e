import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from '../background-task';

const TASK_NAME = 'poll-events';
// The shortest interval that Android allows. iOS chooses its own, which is often much longer.
const MINIMUM_INTERVAL_MINUTES = 15;

export const nativeBackgroundTask: BackgroundTask = {
  defineHandler(handler) {
    defineTask(TASK_NAME, () =>
      handler().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },

  setEnabled(isEnabled) {
    return isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME);
  },
};
