import { getMetric } from '@/metrics/catalog';

import { TODAY } from '../sampleFixtures';
import { createNativeSample, healthKit, setUpHealthKit } from './setUpHealthKit';

const exerciseTime = getMetric('exercise_time');
const EXERCISE_IDENTIFIERS = [
  'HKQuantityTypeIdentifierAppleExerciseTime',
  'HKWorkoutTypeIdentifier',
];

function queryWorkout(fields: object) {
  const store = setUpHealthKit();
  healthKit.queryWorkoutSamples.mockResolvedValue([
    { ...createNativeSample({}), workoutActivityType: 37, duration: { quantity: 3300 }, ...fields },
  ]);
  return store.queryWorkouts(TODAY.startTime);
}

describe('queryWorkouts', () => {
  it('converts seconds to minutes and meters to kilometers', async () => {
    const workouts = await queryWorkout({
      totalDistance: { quantity: 9500 },
      totalEnergyBurned: { quantity: 620 },
    });

    expect(workouts).toEqual([
      {
        type: 'running',
        startTime: Date.parse('2027-01-08T11:00Z'),
        endTime: Date.parse('2027-01-08T12:00Z'),
        durationMinutes: 55,
        distanceKm: 9.5,
        energyKcal: 620,
        sourceName: 'Apple Watch',
      },
    ]);
  });

  it('has no total that is absent or 0', async () => {
    expect(await queryWorkout({ totalDistance: { quantity: 0 } })).toMatchObject([
      { distanceKm: null, energyKcal: null },
    ]);
  });

  it.each([
    [13, 'cycling'],
    [50, 'strength_training'],
    [63, 'interval_training'],
    [79, 'racket_sports'],
    [2, 'other'],
  ])('reads activity type %d as %s', async (workoutActivityType, type) => {
    expect(await queryWorkout({ workoutActivityType })).toMatchObject([{ type }]);
  });
});

describe('exercise time', () => {
  it('requests access to workouts too', async () => {
    await setUpHealthKit().requestAccess({ read: [exerciseTime] });

    expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: EXERCISE_IDENTIFIERS,
      toShare: [],
    });
  });

  it('observes workouts too', () => {
    setUpHealthKit().subscribeToChanges(exerciseTime, () => {});

    expect(healthKit.subscribeToChanges.mock.calls.map(([identifier]) => identifier)).toEqual(
      EXERCISE_IDENTIFIERS,
    );
  });

  it('enables background delivery of workouts too', async () => {
    await setUpHealthKit().setBackgroundDelivery([exerciseTime]);

    expect(healthKit.enableBackgroundDelivery.mock.calls.map(([identifier]) => identifier)).toEqual(
      EXERCISE_IDENTIFIERS,
    );
  });
});
