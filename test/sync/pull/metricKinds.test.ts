import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/time/durations';

import { BOTTLE, CUFF, parseClockTime, PEDOMETER, SLEEP_MAT } from '../../bindings/bindingFixtures';
import { app, hub } from '../../support/testAppFixture';
import {
  changeScale,
  changeState,
  getBinding,
  getWrittenValues,
  setUpPullTests,
} from './pullFixture';

setUpPullTests();

describe('blood pressure', () => {
  beforeEach(async () => {
    changeState('sensor.cuff_systolic', '120', parseClockTime('07:00'));
    changeState('sensor.cuff_diastolic', '80', parseClockTime('07:00'));
    await app.saveBinding(CUFF);
  });

  it('is not up to date while one half waits for the other', async () => {
    changeState('sensor.cuff_diastolic', '76', parseClockTime('19:00'));

    expect((await app.runSync()).code).toBe('notSynced');
  });

  it("pairs a half that stays alone with the other's value, without a further sync", async () => {
    changeState('sensor.cuff_diastolic', '76', parseClockTime('19:00'));
    await app.runSync();

    await app.advanceTime(3 * MINUTE_MS);

    expect(getWrittenValues()).toEqual([120, 120, 80, 76]);
  });

  it('logs both halves', () => {
    expect(app.getLogEntries()).toMatchObject([{ code: 'saved', value: 120, diastolicValue: 80 }]);
  });

  it('records which half is missing', async () => {
    hub.deleteEntity('sensor.cuff_diastolic');

    await app.runSync();

    expect(getBinding()).toMatchObject({ error: 'entityMissing', missingRoles: ['diastolic'] });
  });

  it('writes a pair that differs only in its diastolic value after Disconnect', async () => {
    await app.runtime.disconnectHub();
    changeState('sensor.cuff_diastolic', '76', parseClockTime('19:00'));

    await app.connectHub();
    await app.saveBinding(CUFF);

    expect(getWrittenValues()).toEqual([120, 120, 80, 76]);
  });

  it('writes only the whole pair when a sync run comes between its halves', async () => {
    changeState('sensor.cuff_systolic', '150', parseClockTime('19:00:00'));
    await app.runSync();
    changeState('sensor.cuff_diastolic', '98', parseClockTime('19:01:30'));
    await app.advanceTime(2 * SECOND_MS);

    await app.runSync();

    expect(app.getLogEntries()).toMatchObject([{ value: 150, diastolicValue: 98 }, { value: 120 }]);
  });
});

describe('a new total', () => {
  function changeSteps(state: number, time: string) {
    changeState(PEDOMETER.entityId, String(state), parseClockTime(time), 'steps');
  }

  it("counts from the sensor's value at today's midnight", async () => {
    changeSteps(80_000, '12:00');
    changeSteps(84_000, '21:00');
    changeSteps(90_000, '10 18:00');

    await app.saveBinding(PEDOMETER);

    expect(app.healthStore.getWrittenSamples()).toMatchObject([
      { value: 6000, startTime: parseClockTime('10 00:00'), endTime: parseClockTime('10 18:00') },
    ]);
  });

  it('counts from the first recorded value of a sensor that is newer', async () => {
    changeSteps(84_000, '12:00');
    changeSteps(84_500, '18:00');

    await app.saveBinding(PEDOMETER);

    expect(getWrittenValues()).toEqual([500]);
  });

  it.each([
    ['the hub has no history', () => hub.setRecorderEnabled(false)],
    ['a proxy passes only states', () => hub.setBlockedRouteStatus(403)],
  ])('counts from the current value when %s', async (_, removeHistory) => {
    removeHistory();
    changeSteps(84_000, '12:00');
    await app.saveBinding(PEDOMETER);
    changeSteps(84_500, '18:00');

    await app.context.engine.pullBinding(PEDOMETER.id);

    expect(getWrittenValues()).toEqual([500]);
  });

  it("counts on after it was added while the phone's clock was 20 days ahead", async () => {
    changeSteps(84_000, '12:00');
    app.clock.advanceTime(20 * DAY_MS);
    await app.saveBinding(PEDOMETER);
    changeSteps(84_500, '18:00');

    await app.runSync();

    expect(getWrittenValues()).toEqual([500]);
  });

  it("starts a date at midnight in the hub's time zone", async () => {
    app.clock.setTimeZone('America/New_York');
    changeSteps(7000, '21:00');
    changeSteps(3000, '10 00:30');

    await app.saveBinding(PEDOMETER);

    expect(getWrittenValues()).toEqual([3000]);
  });

  it("uses the phone's time zone when the hub's is unsupported", async () => {
    const { client } = app.context.hub;
    const config = { ...(await client.getConfig()), timeZone: 'Europe/Unlisted' };
    jest.spyOn(client, 'getConfig').mockResolvedValue(config);
    changeSteps(7000, '21:00');
    changeSteps(3000, '10 00:30');

    await app.saveBinding(PEDOMETER);

    expect(getWrittenValues()).toEqual([3000]);
  });
});

describe('a measurement time', () => {
  const formatTimestamp = (time: string) => new Date(parseClockTime(time)).toISOString();

  it('comes from a timestamp sensor', async () => {
    changeState('sensor.wake_up', formatTimestamp('06:30'), parseClockTime('06:35'));
    changeState('sensor.mat', '7', parseClockTime('11:30'), 'h');

    await app.saveBinding({ ...SLEEP_MAT, timeSource: { entityId: 'sensor.wake_up' } });

    expect(app.healthStore.getWrittenSamples()).toMatchObject([
      { startTime: parseClockTime('8 23:30'), endTime: parseClockTime('06:30') },
    ]);
  });

  it('comes from an attribute, also when only that changes', async () => {
    const createAttributes = (time: string) => ({
      unit_of_measurement: 'kg',
      date: formatTimestamp(time),
    });
    changeScale('71.4', '07:00');
    hub.setAttributes('sensor.scale_weight', createAttributes('06:50'), parseClockTime('07:00'));
    await app.saveBinding({ timeSource: { attributeName: 'date' } });
    hub.setAttributes('sensor.scale_weight', createAttributes('07:50'), parseClockTime('08:00'));
    hub.setAttributes('sensor.scale_weight', createAttributes('08:50'), parseClockTime('09:00'));
    await app.advanceTime(3 * HOUR_MS);

    await app.runSync();

    expect(app.healthStore.getWrittenSamples().map(({ endTime }) => endTime)).toEqual(
      ['06:50', '07:50', '08:50'].map(parseClockTime),
    );
  });
});

describe('sleep', () => {
  beforeEach(async () => {
    changeState('sensor.mat', '6', parseClockTime('05:00'), 'h');
    await app.saveBinding(SLEEP_MAT);
  });

  it('writes an interval that ends at last_changed', () => {
    expect(app.healthStore.getWrittenSamples()).toMatchObject([
      { startTime: parseClockTime('8 23:00'), endTime: parseClockTime('05:00') },
    ]);
  });

  it('replaces the sample of a sleep that is extended', async () => {
    changeState('sensor.mat', '7.5', parseClockTime('07:00'));

    await app.runSync();

    expect(getWrittenValues()).toEqual([450]);
  });

  it('adds a sample for a nap', async () => {
    changeState('sensor.mat', '1', parseClockTime('15:00'));

    await app.runSync();

    expect(getWrittenValues()).toEqual([360, 60]);
  });
});

it.each([
  {
    binding: { entityId: 'sensor.scale_weight', metricKey: 'weight', sourceUnit: 'kg' },
    state: '71.4',
  },
  { binding: BOTTLE, state: '500' },
  { binding: SLEEP_MAT, state: '7' },
] as const)('never pushes a pulled $binding.metricKey sample back', async ({ binding, state }) => {
  await app.context.metrics.enablePushes([binding.metricKey]);
  changeState(binding.entityId, '0', parseClockTime('06:00'), binding.sourceUnit);
  changeState(binding.entityId, state, parseClockTime('07:00'), binding.sourceUnit);
  await app.saveBinding(binding);

  await app.runSync();

  expect(getWrittenValues()).toHaveLength(1);
  expect(app.getPushRequests()).toEqual([]);
});

it("counts a total that was bound while the phone's clock was ahead", async () => {
  changeState(BOTTLE.entityId, '500', parseClockTime('07:00'), BOTTLE.sourceUnit);
  await app.advanceTime(20 * DAY_MS);
  await app.saveBinding(BOTTLE);
  hub.setEntity(BOTTLE.entityId, '750', undefined, parseClockTime('08:00'));

  await app.runSync();

  expect(getWrittenValues()).toEqual([250]);
});
