import { app } from '../../support/testAppFixture';
import { changeState, getWrittenValues, parseTime } from './pullFixture';

const CUFF_BINDING = {
  entityId: 'sensor.cuff_systolic',
  diastolicEntityId: 'sensor.cuff_diastolic',
  metricKey: 'blood_pressure_systolic',
  sourceUnit: 'mmHg',
} as const;
const WATER_BINDING = { entityId: 'sensor.bottle', metricKey: 'water', sourceUnit: 'mL' } as const;
const SLEEP_BINDING = {
  entityId: 'sensor.mat',
  metricKey: 'sleep_duration',
  sourceUnit: 'h',
  factor: 60,
} as const;

describe('blood pressure', () => {
  beforeEach(async () => {
    changeState('sensor.cuff_systolic', '120', parseTime('07:00'));
    changeState('sensor.cuff_diastolic', '80', parseTime('07:00'));
    await app.saveBinding(CUFF_BINDING);
  });

  it("pairs a change of one entity with the other's value", async () => {
    changeState('sensor.cuff_diastolic', '76', parseTime('19:00'));

    await app.runSync();

    expect(getWrittenValues()).toEqual([120, 120, 80, 76]);
  });

  it('writes a pair that differs only in its diastolic value after Disconnect', async () => {
    await app.runtime.disconnectHub();
    changeState('sensor.cuff_diastolic', '76', parseTime('19:00'));

    await app.connectHub();
    await app.saveBinding(CUFF_BINDING);

    expect(getWrittenValues()).toEqual([120, 120, 80, 76]);
  });

  it('writes once when the two entities change one after the other', async () => {
    const writeSample = jest.spyOn(app.healthStore, 'writeSample');
    changeState('sensor.cuff_systolic', '130', parseTime('19:00:00'));
    changeState('sensor.cuff_diastolic', '85', parseTime('19:00:01'));

    await app.runSync();

    expect(writeSample.mock.calls.map(([, measurement]) => measurement)).toMatchObject([
      { value: 130, diastolicValue: 85 },
    ]);
  });

  it('corrects a pair that a sync run read between the two changes', async () => {
    changeState('sensor.cuff_systolic', '130', parseTime('19:00:00'));
    await app.runSync();
    changeState('sensor.cuff_diastolic', '85', parseTime('19:00:01'));
    await app.runSync();

    expect(getWrittenValues()).toEqual([120, 130, 80, 85]);
  });
});

describe('a total', () => {
  beforeEach(async () => {
    changeState('sensor.bottle', '500', parseTime('10:00'), 'mL');
    await app.saveBinding(WATER_BINDING);
  });

  it("replaces the day's sample as it grows", async () => {
    changeState('sensor.bottle', '750', parseTime('15:00'));

    await app.runSync();

    expect(app.healthStore.getWrittenSamples()).toMatchObject([
      { value: 750, startTime: parseTime('00:00'), endTime: parseTime('15:00') },
    ]);
  });

  it("uses the phone's time zone when the hub's is unsupported", async () => {
    jest
      .spyOn(app.context.hub.client, 'getConfig')
      .mockResolvedValue({ locationName: 'Home', timeZone: 'Europe/Unlisted' });
    changeState('sensor.bottle', '750', parseTime('15:00'));

    await app.runSync();

    expect(getWrittenValues()).toEqual([750]);
  });

  it('writes nothing for zero', async () => {
    changeState('sensor.bottle', '0', parseTime('00:00', 10));

    await app.runSync();

    expect(getWrittenValues()).toEqual([500]);
  });

  it("writes a new day's sample that equals the previous day's", async () => {
    changeState('sensor.bottle', '0', parseTime('00:00', 10));
    changeState('sensor.bottle', '500', parseTime('09:00', 10));

    await app.runSync();

    expect(getWrittenValues()).toEqual([500, 500]);
  });

  it("starts a day at midnight in the hub's time zone", async () => {
    app.clock.setTimeZone('America/New_York');
    changeState('sensor.bottle', '250', parseTime('00:30', 10));

    await app.runSync();

    expect(getWrittenValues()).toEqual([500, 250]);
  });

  it('does not write the values that a later one of the same day replaces', async () => {
    for (const hour of [11, 12, 13, 14]) {
      changeState('sensor.bottle', `${hour}00`, parseTime(`${hour}:00`));
    }

    await app.runSync();

    expect(app.getLogEntries().map((entry) => entry.value)).toEqual([1400, 1100, 500]);
  });
});

describe('sleep', () => {
  beforeEach(async () => {
    changeState('sensor.mat', '6', parseTime('05:00'), 'h');
    await app.saveBinding(SLEEP_BINDING);
  });

  it('writes an interval that ends at last_changed', () => {
    expect(app.healthStore.getWrittenSamples()).toMatchObject([
      { startTime: parseTime('23:00', 8), endTime: parseTime('05:00') },
    ]);
  });

  it('replaces the previous interval when they overlap', async () => {
    changeState('sensor.mat', '7.5', parseTime('07:00'));

    await app.runSync();

    expect(getWrittenValues()).toEqual([450]);
  });

  it('keeps the previous interval when they do not overlap', async () => {
    changeState('sensor.mat', '1', parseTime('15:00'));

    await app.runSync();

    expect(getWrittenValues()).toEqual([360, 60]);
  });
});

it.each([
  {
    binding: { entityId: 'sensor.scale_weight', metricKey: 'weight', sourceUnit: 'kg' },
    state: '71.4',
  },
  { binding: WATER_BINDING, state: '500' },
  { binding: SLEEP_BINDING, state: '7' },
] as const)('never pushes a pulled $binding.metricKey sample back', async ({ binding, state }) => {
  await app.context.metrics.enablePushes([binding.metricKey]);
  changeState(binding.entityId, state, parseTime('07:00'), binding.sourceUnit);
  await app.saveBinding(binding);

  await app.runSync();

  expect(getWrittenValues()).toHaveLength(1);
  expect(app.getPushRequests()).toEqual([]);
});
