import { deduplicateWorkouts, type Workout } from '@/metrics/workouts';
import type { Clock } from '@/time/clock';
import { getTrailingDays } from '@/time/days';

import type { HealthStore } from './HealthStore';
import { MAX_CLOCK_SKEW_MS } from './MetricQuery';

const WORKOUT_DAY_COUNT = 30;

/** Returns the finished workouts of the last 30 days, newest first. Rejects with `HealthStoreError`. */
export async function queryWorkouts(healthStore: HealthStore, clock: Clock): Promise<Workout[]> {
  const now = clock.getTime();
  const { startTime } = getTrailingDays(now, WORKOUT_DAY_COUNT, clock.getTimeZone());
  const workouts = await healthStore.queryWorkouts(startTime);
  return deduplicateWorkouts(workouts.filter(({ endTime }) => endTime <= now + MAX_CLOCK_SKEW_MS));
}
