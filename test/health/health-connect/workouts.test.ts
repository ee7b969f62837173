import { NOON, TODAY } from '../sampleFixtures';
import {
  createAggregate,
  grantReadAccess,
  healthConnect,
  mockRecordPages,
  setUpHealthConnect,
} from './setUpHealthConnect';

const SESSION = {
  exerciseType: 56,
  startTime: '2027-01-08T07:00:00Z',
  endTime: '2027-01-08T07:40:00Z',
  metadata: { dataOrigin: 'com.strava' },
};

/** Reads one session with access to nothing but sessions. */
async function querySession(fields: object, since = TODAY.startTime) {
  const { store } = setUpHealthConnect();
  grantReadAccess('ExerciseSession');
  mockRecordPages([{ ...SESSION, ...fields }]);
  return store.queryWorkouts(since);
}

async function queryWithTotals(inKilometers: number, inKilocalories: number) {
  const { store } = setUpHealthConnect();
  mockRecordPages([SESSION]);
  healthConnect.aggregateRecord.mockResolvedValue(
    createAggregate({ DISTANCE: { inKilometers }, ACTIVE_CALORIES_TOTAL: { inKilocalories } }),
  );
  return store.queryWorkouts(TODAY.startTime);
}

describe('queryWorkouts', () => {
  it('returns a session with its distance and energy', async () => {
    expect(await queryWithTotals(6.2, 410)).toEqual([
      {
        type: 'running',
        startTime: Date.parse('2027-01-08T07:00Z'),
        endTime: Date.parse('2027-01-08T07:40Z'),
        durationMinutes: 40,
        distanceKm: 6.2,
        energyKcal: 410,
        sourceName: 'Strava',
      },
    ]);
  });

  it("totals only the records of the session's app and interval", async () => {
    await queryWithTotals(6.2, 410);

    expect(healthConnect.aggregateRecord).toHaveBeenCalledWith({
      recordType: 'Distance',
      dataOriginFilter: ['com.strava'],
      timeRangeFilter: {
        operator: 'between',
        startTime: '2027-01-08T07:00:00.000Z',
        endTime: '2027-01-08T07:40:00.000Z',
      },
    });
  });

  it('has no totals when the library reports 0', async () => {
    expect(await queryWithTotals(0, 0)).toMatchObject([{ distanceKm: null, energyKcal: null }]);
  });

  it('has no totals without access to their record types', async () => {
    expect(await querySession({})).toMatchObject([{ distanceKm: null, energyKcal: null }]);
  });

  it('subtracts pauses from the duration', async () => {
    const pause = {
      segmentType: 39,
      startTime: '2027-01-08T07:10:00Z',
      endTime: '2027-01-08T07:15:00Z',
    };

    expect(await querySession({ segments: [pause] })).toMatchObject([{ durationMinutes: 35 }]);
  });

  it.each([
    [9, 'cycling'],
    [70, 'strength_training'],
    [74, 'swimming'],
    [76, 'racket_sports'],
    [0, 'other'],
    [999, 'other'],
  ])('reads exercise type %d as %s', async (exerciseType, type) => {
    expect(await querySession({ exerciseType })).toMatchObject([{ type }]);
  });

  it('excludes a session that ends before since', async () => {
    expect(await querySession({}, NOON)).toEqual([]);
  });
});
