import { sort } from 'd3-array';

import { getOverlapMs, type Interval } from '@/time/intervals';

/**
 * The values of the hub attribute `workout_type`. Automations compare them, so they never change.
 */
export const WORKOUT_TYPES = [
  'walking',
  'running',
  'hiking',
  'cycling',
  'swimming',
  'rowing',
  'elliptical',
  'stair_climbing',
  'strength_training',
  'interval_training',
  'yoga',
  'pilates',
  'stretching',
  'dancing',
  'martial_arts',
  'climbing',
  'racket_sports',
  'team_sports',
  'snow_sports',
  'water_sports',
  'golf',
  'wheelchair',
  'other',
] as const;

export type WorkoutType = (typeof WORKOUT_TYPES)[number];

export interface Workout extends Interval {
  type: WorkoutType;
  /** Excludes pauses, where the platform records them. */
  durationMinutes: number;
  distanceKm: number | null;
  energyKcal: number | null;
  sourceName: string | null;
}

/** Two records are one workout when they share more than this fraction of the shorter one. */
const DUPLICATE_OVERLAP_RATIO = 0.5;

function isDuplicate(first: Workout, second: Workout): boolean {
  const shorterMs = Math.min(first.endTime - first.startTime, second.endTime - second.startTime);
  return getOverlapMs(first, second) > DUPLICATE_OVERLAP_RATIO * shorterMs;
}

function countDetails({ type, distanceKm, energyKcal }: Workout): number {
  return [type !== 'other', distanceKm !== null, energyKcal !== null].filter(Boolean).length;
}

/** Keeps the most detailed, then the longest, record of each workout. Returns the newest first. */
export function deduplicateWorkouts(workouts: readonly Workout[]): Workout[] {
  const rankedWorkouts = sort(
    workouts,
    (workout) => -countDetails(workout),
    (workout) => -workout.durationMinutes,
    (workout) => workout.sourceName,
  );
  const distinctWorkouts: Workout[] = [];
  for (const workout of rankedWorkouts) {
    if (!distinctWorkouts.some((kept) => isDuplicate(kept, workout))) {
      distinctWorkouts.push(workout);
    }
  }
  return sort(distinctWorkouts, (workout) => -workout.endTime);
}
