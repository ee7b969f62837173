import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundScheduler } from '@/runtime/Services';
import { createSerialQueue } from '@/scheduling/serialQueue';

const TASK_NAME = 'vitalume-sync';

/** The shortest interval that both platforms accept. Their defaults are 12 and 24 hours. */
const INTERVAL_MINUTES = 15;

export function createBackgroundScheduler(): BackgroundScheduler {
  // Both library calls first read the registration, so overlapping calls could apply out of order.
  const enqueueTask = createSerialQueue();
  return {
    defineTask(task) {
      defineTask(TASK_NAME, () =>
        task().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      );
    },
    setEnabled: (isEnabled) =>
      enqueueTask(() =>
        isEnabled
          ? registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
          : unregisterTaskAsync(TASK_NAME),
      ),
  };
}
