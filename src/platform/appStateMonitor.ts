import { AppState } from 'react-native';

import type { AppStateMonitor } from '@/scheduling/AppStateMonitor';
import { createSerialQueue } from '@/scheduling/serialQueue';

const enqueuePrompt = createSerialQueue();
let isPromptOpen = false;

/** iOS reports `inactive` while a system prompt covers the app, which is still the foreground. */
function isInForeground(): boolean {
  return isPromptOpen || AppState.currentState === 'active' || AppState.currentState === 'inactive';
}

export const appStateMonitor: AppStateMonitor = {
  isInForeground,
  subscribeToChanges(callback) {
    let wasInForeground = isInForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isInForeground() === wasInForeground) return;
      wasInForeground = isInForeground();
      callback();
    });
    return () => subscription.remove();
  },
};

async function waitUntilActive(): Promise<void> {
  if (AppState.currentState === 'active') return;
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/**
 * Opens a permission prompt, which needs an active app. On Android the prompt is an Activity that
 * pauses the app; `appStateMonitor` reports no change for it, so no sync run ends or starts.
 */
export function showSystemPrompt<Result>(openPrompt: () => Promise<Result>): Promise<Result> {
  return enqueuePrompt(async () => {
    await waitUntilActive();
    isPromptOpen = true;
    try {
      return await openPrompt();
    } finally {
      // An Activity's result arrives before the app resumes.
      await waitUntilActive();
      isPromptOpen = false;
    }
  });
}
