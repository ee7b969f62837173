import { queryLastWorkout, queryWorkouts } from '@/health/workouts';
import type { Workout } from '@/metrics/workouts';
import { DAY_MS } from '@/time/durations';
import { getUnionMinutes } from '@/time/intervals';

import { createHealthFixture, type HealthFixture } from '../support/createHealthFixture';
import { parseInterval } from '../support/januaryTimes';

let fixture: HealthFixture;

beforeEach(() => {
  fixture = createHealthFixture();
});

function addWorkout(start: string, end: string, overrides?: Partial<Workout>) {
  const interval = parseInterval(start, end);
  fixture.healthStore.addWorkout({
    ...interval,
    type: 'running',
    durationMinutes: getUnionMinutes([interval]),
    distanceKm: null,
    energyKcal: null,
    sourceName: 'Watch',
    ...overrides,
  });
}

function getWorkouts() {
  return queryWorkouts(fixture.healthStore, fixture.clock);
}

describe('queryWorkouts', () => {
  it('lists the newest workout first', async () => {
    addWorkout('6 18:00', '6 18:30', { type: 'yoga' });
    addWorkout('8 07:00', '8 07:30', { type: 'cycling' });

    expect(await getWorkouts()).toMatchObject([{ type: 'cycling' }, { type: 'yoga' }]);
  });

  it('keeps the more detailed record of a workout that two sources recorded', async () => {
    addWorkout('8 07:00', '8 07:30', { sourceName: 'Watch', distanceKm: 5.2 });
    addWorkout('8 06:58', '8 07:34', { sourceName: 'Ring' });

    expect(await getWorkouts()).toMatchObject([{ sourceName: 'Watch', distanceKm: 5.2 }]);
  });

  it('keeps two consecutive workouts that overlap by a minute', async () => {
    addWorkout('8 07:00', '8 07:31', { type: 'cycling' });
    addWorkout('8 07:30', '8 08:00');

    expect(await getWorkouts()).toHaveLength(2);
  });

  it.each([
    ['8 12:05', 1],
    ['8 12:06', 0],
  ])('at 12:00 counts a workout that ends at %s as %d', async (end, expectedCount) => {
    addWorkout('8 11:30', end);

    expect(await getWorkouts()).toHaveLength(expectedCount);
  });
});

describe('queryLastWorkout', () => {
  it.each([
    [0, 'running'],
    [29, 'running'],
    [30, undefined],
  ])('after %d days without a workout returns the type %s', async (dayCount, expectedType) => {
    addWorkout('8 07:00', '8 07:30');
    fixture.clock.advanceTime(dayCount * DAY_MS);

    const workout = await queryLastWorkout(fixture.healthStore, fixture.clock);

    expect(workout?.type).toBe(expectedType);
  });
});
