import { requireNativeModule } from 'expo';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { BackgroundScheduler } from '@/runtime/Services';
import { createSerialQueue } from '@/scheduling/serialQueue';

import type { BackgroundSyncModule } from '../../modules/companion-bridge/BackgroundSyncModule';

const TASK_NAME = 'vitalume-sync';

/** The shortest interval that both platforms accept. Their defaults are 12 and 24 hours. */
const INTERVAL_MINUTES = 15;

export function createBackgroundScheduler(): BackgroundScheduler {
  // Both library calls first read the registration, so overlapping calls could apply out of order.
  const enqueueTask = createSerialQueue();
  const nativeModule = requireNativeModule<BackgroundSyncModule>('BackgroundSync');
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
    async runProtected(task) {
      if (Platform.OS !== 'ios') return task();
      const taskId = nativeModule.beginTask();
      try {
        return await task();
      } finally {
        nativeModule.endTask(taskId);
      }
    },
  };
}
