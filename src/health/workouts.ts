import { deduplicateWorkouts, type Workout } from '@/metrics/workouts';
import type { Clock } from '@/time/clock';
import { getTrailingDays } from '@/time/days';

import type { HealthStore } from './HealthStore';
import { MAX_CLOCK_SKEW_MS } from './MetricQuery';

const WORKOUT_DAY_COUNT = 30;
const RECENT_DAY_COUNT = 2;

/** Returns the finished workouts of the last days, newest first. Rejects with `HealthStoreError`. */
export async function queryWorkouts(
  healthStore: HealthStore,
  clock: Clock,
  dayCount = WORKOUT_DAY_COUNT,
): Promise<Workout[]> {
  const now = clock.getTime();
  const { startTime } = getTrailingDays(now, dayCount, clock.getTimeZone());
  const workouts = await healthStore.queryWorkouts(startTime);
  return deduplicateWorkouts(workouts.filter(({ endTime }) => endTime <= now + MAX_CLOCK_SKEW_MS));
}

/**
 * Searches the recent days first, because each workout costs two calls of Health Connect's quota.
 */
export async function queryLastWorkout(
  healthStore: HealthStore,
  clock: Clock,
): Promise<Workout | null> {
  const [recentWorkout] = await queryWorkouts(healthStore, clock, RECENT_DAY_COUNT);
  if (recentWorkout) return recentWorkout;
  const [olderWorkout] = await queryWorkouts(healthStore, clock);
  return olderWorkout ?? null;
}
