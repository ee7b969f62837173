import { AppState } from 'react-native';

import type { AppStateMonitor } from '@/scheduling/AppStateMonitor';

/** iOS reports `inactive` while a system prompt covers the app, which is still the foreground. */
function isInForeground(): boolean {
  return AppState.currentState === 'active' || AppState.currentState === 'inactive';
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
