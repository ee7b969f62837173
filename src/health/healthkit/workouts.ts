import { queryWorkoutSamples, WorkoutActivityType } from '@kingstinct/react-native-healthkit';
import { sort } from 'd3-array';
import { secondsInMinute } from 'date-fns/constants';

import type { Workout, WorkoutType } from '@/metrics/workouts';

import { NO_LIMIT } from './samples';

const METERS_PER_KILOMETER = 1000;

const ACTIVITY_NAMES: [WorkoutType, (keyof typeof WorkoutActivityType)[]][] = [
  ['walking', ['walking']],
  ['running', ['running']],
  ['hiking', ['hiking']],
  ['cycling', ['cycling', 'handCycling']],
  ['swimming', ['swimming']],
  ['rowing', ['rowing']],
  ['elliptical', ['elliptical']],
  ['stair_climbing', ['stairClimbing', 'stairs']],
  [
    'strength_training',
    ['coreTraining', 'functionalStrengthTraining', 'traditionalStrengthTraining'],
  ],
  ['interval_training', ['highIntensityIntervalTraining']],
  ['yoga', ['yoga']],
  ['pilates', ['pilates']],
  ['stretching', ['cooldown', 'flexibility', 'preparationAndRecovery']],
  ['dancing', ['barre', 'cardioDance', 'dance', 'danceInspiredTraining', 'socialDance']],
  ['martial_arts', ['boxing', 'fencing', 'kickboxing', 'martialArts', 'taiChi', 'wrestling']],
  ['climbing', ['climbing']],
  ['racket_sports', ['badminton', 'pickleball', 'racquetball', 'squash', 'tableTennis', 'tennis']],
  [
    'team_sports',
    [
      'americanFootball',
      'australianFootball',
      'baseball',
      'basketball',
      'cricket',
      'handball',
      'hockey',
      'lacrosse',
      'rugby',
      'soccer',
      'softball',
      'volleyball',
    ],
  ],
  ['snow_sports', ['crossCountrySkiing', 'downhillSkiing', 'snowboarding', 'snowSports']],
  [
    'water_sports',
    [
      'paddleSports',
      'sailing',
      'surfingSports',
      'underwaterDiving',
      'waterFitness',
      'waterPolo',
      'waterSports',
    ],
  ],
  ['golf', ['golf']],
  ['wheelchair', ['wheelchairRunPace', 'wheelchairWalkPace']],
];

function getWorkoutType(activityType: WorkoutActivityType): WorkoutType {
  const row = ACTIVITY_NAMES.find(([, names]) =>
    names.some((name) => WorkoutActivityType[name] === activityType),
  );
  return row?.[0] ?? 'other';
}

export async function queryWorkouts(since: number): Promise<Workout[]> {
  const samples = await queryWorkoutSamples({
    limit: NO_LIMIT,
    filter: { date: { startDate: new Date(since) } },
  });
  // The library always returns seconds, meters and kilocalories.
  const workouts = samples.map((sample) => ({
    startTime: sample.startDate.getTime(),
    endTime: sample.endDate.getTime(),
    type: getWorkoutType(sample.workoutActivityType),
    durationMinutes: sample.duration.quantity / secondsInMinute,
    distanceKm: (sample.totalDistance?.quantity ?? 0) / METERS_PER_KILOMETER || null,
    energyKcal: sample.totalEnergyBurned?.quantity || null,
    sourceName: sample.sourceRevision.source.name,
  }));
  return sort(workouts, ({ endTime }) => endTime).filter(({ endTime }) => endTime > since);
}
