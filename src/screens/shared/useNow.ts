import { useEffect, useReducer } from 'react';

import { SECOND_MS } from '@/time/durations';

import { useRuntime } from './runtimeHooks';

/** Returns the current time, and renders again every `intervalMs` to keep relative times current. */
export function useNow(intervalMs = 30 * SECOND_MS): number {
  const { clock } = useRuntime().services;
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => clock.startTimer(countTick, intervalMs), [clock, intervalMs, tickCount]);
  return clock.getTime();
}
