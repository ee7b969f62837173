import { keepPreviousData, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';

import { queryPlausibleReading, queryReading } from '@/health/readings';
import { queryDailyValues, querySeries } from '@/health/series';
import { queryWorkouts } from '@/health/workouts';
import { getMetric, type MetricDef } from '@/metrics/catalog';
import type { Reading } from '@/metrics/Reading';
import type { Series, SeriesRange } from '@/metrics/Series';
import type { Workout } from '@/metrics/workouts';
import { getHealthQueryKey } from '@/sync/queryKeys';
import { getCachedDayStart, getHourStart } from '@/time/days';
import { HOUR_MS } from '@/time/durations';

import { useMetricSetting } from './metrics';
import { useContextQuery, useSyncContext } from './runtime';

/** Returns the start of the current local hour, and renders again when the next one starts. */
function useHourStart(): number {
  const { clock } = useSyncContext();
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  const hourStart = getHourStart(clock.getTime(), clock.getTimeZone());
  useEffect(
    () => clock.startTimer(countTick, hourStart + HOUR_MS - clock.getTime()),
    [clock, hourStart, tickCount],
  );
  return hourStart;
}

/**
 * Queries the health store, again at midnight and whenever the metric's samples change. The sync
 * triggers observe only pushed metrics, so the hook observes any other metric itself.
 */
function useHealthQuery<Data>(
  metric: MetricDef,
  keyParts: string[],
  options: Omit<UseQueryOptions<Data>, 'queryKey'>,
): UseQueryResult<Data> {
  const { healthStore, clock, isAllowed, invalidateQueries } = useSyncContext();
  const isPushed = useMetricSetting(metric.key).pushEnabled && isAllowed(metric.key);
  const needsSubscription = !isPushed && options.enabled !== false;
  useEffect(() => {
    if (!needsSubscription) return undefined;
    return healthStore.subscribeToChanges(metric, () =>
      invalidateQueries(getHealthQueryKey(metric.key)),
    );
  }, [healthStore, invalidateQueries, metric, needsSubscription]);

  const dayStart = getCachedDayStart(useHourStart(), clock.getTimeZone(), 0);
  return useContextQuery({
    ...options,
    queryKey: getHealthQueryKey(metric.key, ...keyParts, String(dayStart)),
    // Nothing observed the metric while no screen showed it.
    refetchOnMount: isPushed || 'always',
  });
}

/**
 * Queries the metric's current reading, pulled samples included. It is implausible only while the
 * push is on, where the sync status marks it as skipped.
 */
export function useReading(metric: MetricDef, isEnabled = true): UseQueryResult<Reading | null> {
  const { healthStore, clock } = useSyncContext();
  const { pushEnabled } = useMetricSetting(metric.key);
  const runQuery = pushEnabled ? queryReading : queryPlausibleReading;
  return useHealthQuery(metric, [pushEnabled ? 'reading' : 'plausibleReading'], {
    queryFn: () => runQuery(healthStore, metric, clock),
    enabled: isEnabled,
  });
}

/** Queries a chart's data. The previous range's data stays until the new range has loaded. */
export function useSeries(metric: MetricDef, range: SeriesRange): UseQueryResult<Series> {
  const { healthStore, clock } = useSyncContext();
  return useHealthQuery<Series>(metric, ['series', range, String(useHourStart())], {
    queryFn: () => querySeries(healthStore, metric, range, clock),
    placeholderData: keepPreviousData,
  });
}

/** Queries the values of the last seven days, today's last, with null for a day without data. */
export function useDailyValues(
  metric: MetricDef,
  isEnabled = true,
): UseQueryResult<(number | null)[]> {
  const { healthStore, clock } = useSyncContext();
  return useHealthQuery(metric, ['dailyValues'], {
    queryFn: () => queryDailyValues(healthStore, metric, clock),
    enabled: isEnabled,
  });
}

/** Queries the workouts of the last 30 days, newest first. */
export function useWorkouts(): UseQueryResult<Workout[]> {
  const { healthStore, clock } = useSyncContext();
  return useHealthQuery(getMetric('exercise_time'), ['workouts'], {
    queryFn: () => queryWorkouts(healthStore, clock),
  });
}
