import { getMetric } from '@/metrics/catalog';
import { MINUTE_MS } from '@/time/durations';

import { FakeHealthConnect } from '../../support/FakeHealthConnect';
import { NOON, TODAY } from '../sampleFixtures';
import {
  createNativeError,
  healthConnect,
  mockRecordPages,
  OWN_PACKAGE,
  setUpHealthConnect,
} from './setUpHealthConnect';

const weight = getMetric('weight');

const HEART_RATE_SERIES = {
  samples: [
    { time: '2027-01-08T12:00:00Z', beatsPerMinute: 60 },
    { time: '2027-01-08T12:02:00Z', beatsPerMinute: 62 },
    { time: '2027-01-08T12:01:00Z', beatsPerMinute: 61 },
  ],
};

function createWeightRecord(inKilograms: number, dataOrigin = 'com.example.scale') {
  const metadata = { dataOrigin, device: { model: 'Bathroom scale' } };
  return { time: '2027-01-08T07:00:00Z', weight: { inKilograms }, metadata };
}

function createStage(stage: number, start: string, end: string) {
  return { stage, startTime: `2027-01-08T${start}:00Z`, endTime: `2027-01-08T${end}:00Z` };
}

/** Returns the stage and minutes of each sample of a session from 00:00 to 08:00. */
async function querySleepSession(stages: object[]) {
  const { store } = setUpHealthConnect();
  mockRecordPages([{ startTime: '2027-01-08T00:00:00Z', endTime: '2027-01-08T08:00:00Z', stages }]);
  const samples = await store.querySamples(getMetric('sleep_rem'), TODAY.startTime);
  return samples.map(({ sleepStage, value }) => `${sleepStage} ${value}`);
}

describe('querySamples', () => {
  it('reads pages until the page token is an empty string', async () => {
    const { store } = setUpHealthConnect();
    mockRecordPages([createWeightRecord(71)], [createWeightRecord(72)]);

    expect(await store.querySamples(weight, 0)).toMatchObject([{ value: 71 }, { value: 72 }]);
    expect(healthConnect.readRecords.mock.calls.map(([, options]) => options.pageToken)).toEqual([
      undefined,
      'page-1',
    ]);
  });

  it('returns the sorted samples after since from a series that starts before it', async () => {
    const { store } = setUpHealthConnect();
    mockRecordPages([HEART_RATE_SERIES]);

    const samples = await store.querySamples(getMetric('heart_rate'), NOON);

    expect(samples).toMatchObject([{ value: 61 }, { value: 62 }]);
    expect(healthConnect.readRecords.mock.lastCall?.[1].timeRangeFilter).toEqual({
      operator: 'after',
      startTime: '2027-01-06T12:00:00.000Z',
    });
  });

  it('names an own sample after its binding', async () => {
    const { store } = setUpHealthConnect();
    mockRecordPages([createWeightRecord(71, OWN_PACKAGE)]);

    expect(await store.querySamples(weight, 0)).toMatchObject([
      { isOwn: true, sourceName: 'Bathroom scale' },
    ]);
  });

  it.each([
    ['com.sec.android.app.shealth', 'Samsung Health'],
    ['com.example.unknown', null],
  ])('names the source %s %p when the record has no device', async (dataOrigin, sourceName) => {
    const { store } = setUpHealthConnect();
    mockRecordPages([{ ...createWeightRecord(71), metadata: { dataOrigin } }]);

    expect(await store.querySamples(weight, 0)).toMatchObject([
      { sourceName, sourceId: dataOrigin },
    ]);
  });

  it('shares one request between concurrent queries of two sleep metrics', async () => {
    const { store } = setUpHealthConnect();

    await Promise.all([
      store.querySamples(getMetric('sleep_deep'), TODAY.startTime, { maxStartTime: NOON }),
      store.querySamples(getMetric('sleep_rem'), TODAY.startTime, { maxStartTime: NOON + 3 }),
    ]);

    expect(healthConnect.readRecords).toHaveBeenCalledTimes(1);
  });

  it('omits a meal whose nutrient the library reports as 0', async () => {
    const { store } = setUpHealthConnect();
    mockRecordPages([
      {
        startTime: '2027-01-08T07:00:00Z',
        endTime: '2027-01-08T07:10:00Z',
        protein: { inGrams: 0 },
      },
    ]);

    expect(await store.querySamples(getMetric('protein'), 0)).toEqual([]);
  });
});

describe('sleep sessions', () => {
  it.each([
    [0, 'asleep'],
    [1, 'awake'],
    [2, 'asleep'],
    [3, 'awake'],
    [4, 'light'],
    [5, 'deep'],
    [6, 'rem'],
    [7, 'awake'],
  ])('reads stage %d as %s', async (stage, expected) => {
    const samples = await querySleepSession([createStage(stage, '00:00', '08:00')]);

    expect(samples).toEqual(['inBed 480', `${expected} 480`]);
  });

  it('counts a session without stages as asleep', async () => {
    expect(await querySleepSession([])).toEqual(['inBed 480', 'asleep 480']);
  });

  it('counts the rest of a session as asleep when it marks only time awake', async () => {
    const samples = await querySleepSession([createStage(1, '03:00', '03:35')]);

    expect(samples).toEqual(['asleep 180', 'awake 35', 'inBed 480', 'asleep 265']);
  });

  it('adds no sleep to a session that has a stage of sleep', async () => {
    const samples = await querySleepSession([createStage(5, '01:00', '02:00')]);

    expect(samples).toEqual(['deep 60', 'inBed 480']);
  });
});

describe('queryLatestSample', () => {
  it('returns null when there is no record', async () => {
    const { store } = setUpHealthConnect();

    expect(await store.queryLatestSample(weight)).toBeNull();
  });

  it('returns the newest sample of a series from one page in descending order', async () => {
    const { store } = setUpHealthConnect();
    mockRecordPages([HEART_RATE_SERIES], []);

    expect(await store.queryLatestSample(getMetric('heart_rate'))).toMatchObject({ value: 62 });
    expect(healthConnect.readRecords.mock.calls).toMatchObject([
      ['HeartRate', { ascendingOrder: false }],
    ]);
  });

  it('excludes the samples of a series that start after maxStartTime', async () => {
    const { store } = setUpHealthConnect();
    mockRecordPages([HEART_RATE_SERIES]);

    const sample = await store.queryLatestSample(getMetric('heart_rate'), {
      maxStartTime: Date.parse('2027-01-08T12:01Z'),
    });

    expect(sample).toMatchObject({ value: 61 });
  });

  it('returns null when a zero-length step record makes the page unreadable', async () => {
    const { store } = setUpHealthConnect();
    healthConnect.readRecords.mockRejectedValue(
      createNativeError('ARGUMENT_VALIDATION_ERROR', 'startTime must be before endTime.'),
    );

    expect(await store.queryLatestSample(getMetric('steps'))).toBeNull();
  });
});

describe('the latest sample of another app, behind 5,000 own records', () => {
  const query = { excludesOwnSamples: true };

  async function setUpRecords() {
    const fixture = setUpHealthConnect();
    const fake = new FakeHealthConnect();
    healthConnect.readRecords.mockImplementation((...parameters) =>
      fake.readRecords(...parameters),
    );
    healthConnect.getChanges.mockImplementation((request) => fake.getChanges(request));

    function addWeight(inKilograms: number, time: number, dataOrigin?: string) {
      const record = createWeightRecord(inKilograms, dataOrigin);
      fake.records.push({ ...record, recordType: 'Weight', time: new Date(time).toISOString() });
    }

    addWeight(71, NOON - 6000 * MINUTE_MS);
    for (let index = 1; index <= 5000; index += 1) {
      addWeight(72, NOON - index * MINUTE_MS, OWN_PACKAGE);
    }
    await fixture.store.getRevisions([weight]);
    return { ...fixture, addWeight };
  }

  it('is found', async () => {
    const { store } = await setUpRecords();

    expect(await store.queryLatestSample(weight, query)).toMatchObject({ value: 71 });
  });

  it('takes two reads in the next process', async () => {
    const { store, createHealthStore, addWeight } = await setUpRecords();
    await store.queryLatestSample(weight, query);
    addWeight(72, NOON, OWN_PACKAGE);
    healthConnect.readRecords.mockClear();

    expect(await createHealthStore().queryLatestSample(weight, query)).toMatchObject({ value: 71 });
    expect(healthConnect.readRecords).toHaveBeenCalledTimes(2);
  });

  it('is a backdated record that arrives after the search', async () => {
    const { store, addWeight } = await setUpRecords();
    await store.queryLatestSample(weight, query);

    addWeight(70, NOON - 3000.5 * MINUTE_MS);

    expect(await store.queryLatestSample(weight, query)).toMatchObject({ value: 70 });
  });
});
