import { useCallback, useSyncExternalStore } from 'react';

import type { AppMode } from '@/runtime/contextManager';
import type { Clock } from '@/time/clock';

import { useRuntime, useSyncContext } from './runtime';

export function useAppMode(): AppMode {
  return useSyncContext().mode;
}

export function useClock(): Clock {
  return useRuntime().services.clock;
}

export function useIsInForeground(): boolean {
  const { appState } = useRuntime().services;
  const subscribe = useCallback(
    (callback: () => void) => appState.subscribeToChanges(callback),
    [appState],
  );
  return useSyncExternalStore(subscribe, () => appState.isInForeground());
}
