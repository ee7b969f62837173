import { useCallback, useSyncExternalStore } from 'react';

import type { Clock } from '@/time/clock';

import { useRuntime } from './runtime';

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
