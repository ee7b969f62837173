import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use, useEffect, useReducer } from 'react';
import { useStore } from 'zustand';

import type { Localizer } from '@/i18n/localizer';
import type { ActiveContext, AppMode } from '@/runtime/contextManager';
import type { Runtime } from '@/runtime/runtime';
import type { ReportError } from '@/stores/diagnostics';
import { SECOND_MS } from '@/time/durations';

export const RuntimeReactContext = createContext<Runtime | null>(null);
export const SyncReactContext = createContext<ActiveContext | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeReactContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeReactContext');
  return runtime;
}

export function useSyncContext(): ActiveContext {
  const context = use(SyncReactContext);
  if (!context) throw new Error('useSyncContext was called outside SyncReactContext');
  return context;
}

export function useLocalizer(): Localizer {
  return useStore(useRuntime().localizerStore);
}

/** `useQuery` with its key scoped to the active sync context, so demo and real data never mix. */
export function useContextQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  const { contextId } = useSyncContext();
  return useQuery({ ...options, queryKey: [contextId, ...options.queryKey] });
}

/** Returns the current time, and renders again every `intervalMs` to keep relative times current. */
export function useNow(intervalMs = 30 * SECOND_MS): number {
  const { clock } = useRuntime().services;
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => clock.startTimer(countTick, intervalMs), [clock, intervalMs, tickCount]);
  return clock.getTime();
}

export function useAppMode(): AppMode {
  return useSyncContext().mode;
}

export function useTimeZone(): string {
  return useRuntime().services.clock.getTimeZone();
}

export function useReportError(): ReportError {
  return useRuntime().diagnostics.reportError;
}
