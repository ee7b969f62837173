import type { QueryClient } from '@tanstack/query-core';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { ActiveContext } from '@/runtime/contextManager';
import type { Clock } from '@/time/clock';
import { getTrailingDays } from '@/time/days';
import { SECOND_MS } from '@/time/durations';

import { useNow, useReportError, useRuntime } from './runtime';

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

/** Returns the start of the local day, and renders again at midnight. */
export function useDayStart(): number {
  const clock = useClock();
  const { startTime, endTime } = getTrailingDays(clock.getTime(), 1, clock.getTimeZone());
  // Timers pause while the phone sleeps, so one timer until midnight could be hours late.
  useNow(Math.min(endTime - clock.getTime(), 30 * SECOND_MS));
  return startTime;
}

export function useSetDemoMode(): (demoMode: boolean) => Promise<void> {
  return useRuntime().setDemoMode;
}

interface Launch {
  /** Null until the stores have loaded. */
  context: ActiveContext | null;
  hasLoadFailed: boolean;
  retryLoad: () => void;
  queryClient: QueryClient;
}

export function useLaunch(): Launch {
  const { contextStore, waitForContext, queryClient } = useRuntime();
  const reportError = useReportError();

  return {
    ...useStore(contextStore),
    retryLoad: () =>
      void waitForContext().catch((error: unknown) => reportError(error, 'retryLoad')),
    queryClient,
  };
}
