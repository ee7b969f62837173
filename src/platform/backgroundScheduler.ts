import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, AppState } from 'react-native';

import type { BackgroundScheduler } from '@/runtime/Services';
import { createSerialQueue } from '@/scheduling/serialQueue';

import type { BackgroundSyncModule } from '../../modules/companion-bridge/BackgroundSyncModule';

const PROCESSING_TASK_NAME = 'vitalume-sync';

/** expo-background-task's minimum. Its default is 12 hours. */
const PROCESSING_INTERVAL_MINUTES = 15;

/** SyncWorker.kt starts the task with this key. */
const PERIODIC_TASK_KEY = 'PeriodicSync';

/** BackgroundSyncModule.kt starts and ends the task with this key. */
const TIMER_TASK_KEY = 'KeepTimersRunning';

async function runProtected<Result>(
  nativeModule: BackgroundSyncModule,
  task: () => Promise<Result>,
): Promise<Result> {
  const taskId = nativeModule.beginTask();
  try {
    return await task();
  } finally {
    await nativeModule.endTask(await taskId);
  }
}

/** Returns whether `task` succeeded. It reports its own errors; the OS needs only the result. */
async function runPeriodicTask(task: () => Promise<void>): Promise<boolean> {
  try {
    await task();
    return true;
  } catch {
    return false;
  }
}

/**
 * iOS runs a processing task while the phone is idle, which is enough to pull and to retry, and an
 * app refresh task while it is in use, when HealthKit is readable.
 */
export function createIosScheduler(nativeModule: BackgroundSyncModule): BackgroundScheduler {
  // Both library calls first read the registration, so overlapping calls could apply out of order.
  const enqueueTask = createSerialQueue();
  return {
    defineTask(task) {
      defineTask(PROCESSING_TASK_NAME, async () =>
        (await runPeriodicTask(task)) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
      );
      nativeModule.addListener('onAppRefresh', () => {
        void runPeriodicTask(task).then((isSuccessful) =>
          nativeModule.finishAppRefresh(isSuccessful),
        );
      });
    },
    setEnabled: (isEnabled) =>
      enqueueTask(async () => {
        if (isEnabled) {
          await registerTaskAsync(PROCESSING_TASK_NAME, {
            minimumInterval: PROCESSING_INTERVAL_MINUTES,
          });
        } else {
          await unregisterTaskAsync(PROCESSING_TASK_NAME);
        }
        await nativeModule.setPeriodicSync(isEnabled);
      }),
    runProtected: (task) => runProtected(nativeModule, task),
  };
}

/** expo-background-task's worker needs internet access, and a cold start can cancel it. */
export function createAndroidScheduler(nativeModule: BackgroundSyncModule): BackgroundScheduler {
  // Without a resumed Activity, JavaScript timers run only during a headless task.
  AppRegistry.registerHeadlessTask(TIMER_TASK_KEY, () => () => new Promise(() => {}));
  return {
    defineTask(task) {
      AppRegistry.registerHeadlessTask(PERIODIC_TASK_KEY, () => async () => {
        // WorkManager also starts the worker while the app is open and syncs by itself.
        if (AppState.currentState !== 'active') await runPeriodicTask(task);
      });
    },
    setEnabled: (isEnabled) => nativeModule.setPeriodicSync(isEnabled),
    runProtected: (task) => runProtected(nativeModule, task),
  };
}
