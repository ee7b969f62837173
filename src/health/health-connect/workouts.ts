import { sort, sum } from 'd3-array';
import {
  ExerciseSegmentType,
  ExerciseType,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

import type { Workout, WorkoutType } from '@/metrics/workouts';
import { MINUTE_MS } from '@/time/durations';

import { parseRecordInterval, parseSource } from './parseRecords';
import { aggregateRecord, createTimeRangeFilter, readOverlappingRecords } from './requests';

type Session = RecordResult<'ExerciseSession'>;

/** A session holds no totals. Its app writes them as records of these types. */
export const WORKOUT_DETAIL_TYPES = ['Distance', 'ActiveCaloriesBurned'] as const;

const EXERCISE_NAMES: [WorkoutType, (keyof typeof ExerciseType)[]][] = [
  ['walking', ['WALKING']],
  ['running', ['RUNNING', 'RUNNING_TREADMILL']],
  ['hiking', ['HIKING']],
  ['cycling', ['BIKING', 'BIKING_STATIONARY']],
  ['swimming', ['SWIMMING_OPEN_WATER', 'SWIMMING_POOL']],
  ['rowing', ['ROWING', 'ROWING_MACHINE']],
  ['elliptical', ['ELLIPTICAL']],
  ['stair_climbing', ['STAIR_CLIMBING', 'STAIR_CLIMBING_MACHINE']],
  ['strength_training', ['CALISTHENICS', 'STRENGTH_TRAINING', 'WEIGHTLIFTING']],
  ['interval_training', ['BOOT_CAMP', 'HIGH_INTENSITY_INTERVAL_TRAINING']],
  ['yoga', ['YOGA']],
  ['pilates', ['PILATES']],
  ['stretching', ['STRETCHING']],
  ['dancing', ['DANCING']],
  ['martial_arts', ['BOXING', 'FENCING', 'MARTIAL_ARTS']],
  ['climbing', ['ROCK_CLIMBING']],
  ['racket_sports', ['BADMINTON', 'RACQUETBALL', 'SQUASH', 'TABLE_TENNIS', 'TENNIS']],
  [
    'team_sports',
    [
      'BASEBALL',
      'BASKETBALL',
      'CRICKET',
      'FOOTBALL_AMERICAN',
      'FOOTBALL_AUSTRALIAN',
      'HANDBALL',
      'ICE_HOCKEY',
      'ROLLER_HOCKEY',
      'RUGBY',
      'SOCCER',
      'SOFTBALL',
      'VOLLEYBALL',
    ],
  ],
  ['snow_sports', ['SKIING', 'SNOWBOARDING', 'SNOWSHOEING']],
  ['water_sports', ['PADDLING', 'SAILING', 'SCUBA_DIVING', 'SURFING', 'WATER_POLO']],
  ['golf', ['GOLF']],
  ['wheelchair', ['WHEELCHAIR']],
];

function getWorkoutType({ exerciseType }: Session): WorkoutType {
  const row = EXERCISE_NAMES.find(([, names]) =>
    names.some((name) => ExerciseType[name] === exerciseType),
  );
  return row?.[0] ?? 'other';
}

function getDurationMinutes(record: { startTime: string; endTime: string }): number {
  const { startTime, endTime } = parseRecordInterval(record);
  return (endTime - startTime) / MINUTE_MS;
}

async function readWorkout(session: Session, readableTypes: RecordType[]): Promise<Workout> {
  const interval = parseRecordInterval(session);
  const { sourceId = '', sourceName } = parseSource(session);
  const pauses =
    session.segments?.filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE) ?? [];
  const workout: Workout = {
    ...interval,
    type: getWorkoutType(session),
    durationMinutes: getDurationMinutes(session) - sum(pauses, getDurationMinutes),
    distanceKm: null,
    energyKcal: null,
    sourceName,
  };

  // The library reports a missing aggregate as 0.
  const request = {
    timeRangeFilter: createTimeRangeFilter(interval),
    dataOriginFilter: [sourceId],
  };
  if (readableTypes.includes('Distance')) {
    const aggregate = await aggregateRecord({ ...request, recordType: 'Distance' });
    workout.distanceKm = aggregate.DISTANCE.inKilometers || null;
  }
  if (readableTypes.includes('ActiveCaloriesBurned')) {
    const aggregate = await aggregateRecord({ ...request, recordType: 'ActiveCaloriesBurned' });
    workout.energyKcal = aggregate.ACTIVE_CALORIES_TOTAL.inKilocalories || null;
  }
  return workout;
}

export async function queryWorkouts(
  since: number,
  readableTypes: RecordType[],
): Promise<Workout[]> {
  const sessions = await readOverlappingRecords('ExerciseSession', { startTime: since });
  const workouts: Workout[] = [];
  for (const session of sessions) {
    if (Date.parse(session.endTime) > since) {
      workouts.push(await readWorkout(session, readableTypes));
    }
  }
  return sort(workouts, ({ endTime }) => endTime);
}
