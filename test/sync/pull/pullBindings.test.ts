import { range } from 'd3-array';

import { HOUR_MS } from '@/time/durations';

import { parseClockTime } from '../../bindings/bindingFixtures';
import { app, hub } from '../../support/testAppFixture';
import {
  changeScale,
  getBinding,
  getPullLog,
  getWrittenValues,
  setUpPullTests,
} from './pullFixture';

setUpPullTests();

beforeEach(async () => {
  changeScale('71.4', '07:00');
  await app.saveBinding();
});

it('writes the current state of a new binding, dated by last_changed and tagged with its source', () => {
  expect(app.healthStore.getWrittenSamples()).toMatchObject([
    {
      metricKey: 'weight',
      value: 71.4,
      endTime: parseClockTime('07:00'),
      metadata: { source_entity: 'sensor.scale_weight', source_name: 'Bathroom scale' },
    },
  ]);
});

it('requests write access for the bound metric', () => {
  expect(app.healthStore.accessRequests).toMatchObject([{ write: [{ key: 'weight' }] }]);
});

it.each(['unavailable', 'unknown', ''])(
  'writes one sample when "%s" interrupts the same value',
  async (state) => {
    changeScale(state, '08:00');
    await app.runSync();
    changeScale('71.4', '09:00');
    await app.runSync();

    expect(getWrittenValues()).toEqual([71.4]);
  },
);

it('writes the values between two pulls from the history, each at its own time', async () => {
  changeScale('71.9', '12:00');
  changeScale('72.3', '19:00');

  await app.runSync();

  expect(app.healthStore.getWrittenSamples().slice(1)).toMatchObject([
    { value: 71.9, endTime: parseClockTime('12:00') },
    { value: 72.3, endTime: parseClockTime('19:00') },
  ]);
});

it.each([
  [10, range(10).map((index) => `outOfRange ${900 + index}`)],
  [11, ['outOfRange 910 ×11']],
])('logs %d skips of one pull as %j', async (skipCount, expectedRows) => {
  for (const index of range(skipCount)) changeScale(String(900 + index), `${10 + index}:00`);

  await app.runSync();

  expect(getPullLog()).toEqual(['saved 71.4', ...expectedRows]);
});

it('reports an idle scale as saved, with no log row', async () => {
  changeScale('0', '07:05');

  const { pullStatuses } = await app.runSync();

  expect([pullStatuses.weight, ...getPullLog()]).toEqual(['saved', 'saved 71.4']);
});

it('records that the sensor is unavailable', async () => {
  changeScale('unavailable', '08:00');

  await app.runSync();

  expect(getBinding()?.unavailableRoles).toEqual(['primary']);
});

it('compares a weight with a newer one from another source', async () => {
  await app.advanceTime(HOUR_MS);
  app.addSample('weight', 150);
  changeScale('149', '12:00');

  await app.runSync();

  expect(getWrittenValues()).toEqual([71.4, 149]);
});

it.each([
  ['deferred', 'notSynced'],
  ['accessDenied', 'accessDenied'],
  ['unknown', 'failed'],
] as const)('reports a write that fails with %s as %s', async (errorCode, expectedCode) => {
  app.healthStore.setWriteError(errorCode);
  changeScale('71.9', '12:00');

  expect((await app.runSync()).code).toBe(expectedCode);
});

it('does not write to storage while the state is unchanged', async () => {
  await app.advanceTime(HOUR_MS);
  await app.runSync();
  app.keyValueStorage.writtenKeys.length = 0;

  await app.runSync();

  expect(app.keyValueStorage.writtenKeys).not.toContain('vitalume.bindings');
});

it('requests no history while the state is unchanged', async () => {
  await app.advanceTime(HOUR_MS);
  await app.runSync();
  hub.clearRequests();

  await app.context.engine.pullBinding('scale');

  expect(hub.requests).toMatchObject([{ path: '/api/states/sensor.scale_weight' }]);
});

it('skips a value whose unit cannot be converted', async () => {
  changeScale('512', '09:00', 'ohm');

  await app.runSync();

  expect(app.getLogEntries()[0]).toMatchObject({
    result: 'skipped',
    code: 'unconvertibleUnit',
    sourceUnit: 'ohm',
  });
});

it('skips a value outside the plausible range', async () => {
  changeScale('7140', '09:00');

  await app.runSync();

  expect(app.getLogEntries()[0]).toMatchObject({
    result: 'skipped',
    value: 7140,
    code: 'outOfRange',
  });
});

it('never dates a sample in the future', async () => {
  hub.setEntity('sensor.scale_weight', '72', undefined, parseClockTime('07:30'));

  await app.runSync();

  expect(app.healthStore.getWrittenSamples().at(-1)).toMatchObject({
    value: 72,
    endTime: parseClockTime('07:00'),
  });
});

it('replaces a sample with a value that follows it within 60 s', async () => {
  changeScale('70.1', '19:00:00');
  await app.runSync();
  changeScale('71.9', '19:00:05');
  await app.runSync();

  expect(getWrittenValues()).toEqual([71.4, 71.9]);
});

describe('with an accepted range', () => {
  beforeEach(async () => {
    await app.saveBinding({ acceptedRange: { min: 66, max: 78 } });
    changeScale('58.2', '12:00');
  });

  it('writes only the values inside it', async () => {
    changeScale('71.1', '19:00');

    await app.runSync();

    expect(getWrittenValues()).toEqual([71.4, 71.1]);
  });

  it('logs a value outside it as skipped', async () => {
    await app.runSync();

    expect(app.getLogEntries()[0]).toMatchObject({
      result: 'skipped',
      value: 58.2,
      code: 'outsideAcceptedRange',
    });
  });

  it('writes the skipped current value once the range includes it', async () => {
    await app.runSync();

    await app.saveBinding({ acceptedRange: null });

    expect(getWrittenValues()).toEqual([71.4, 58.2]);
  });
});

describe('when the hub lacks the entity', () => {
  beforeEach(async () => {
    hub.deleteEntity('sensor.scale_weight');
    await app.runSync();
    await app.runSync();
  });

  it('logs that once', () => {
    expect(app.getLogEntries().map((entry) => entry.code)).toEqual(['entityMissing', 'saved']);
  });

  it('keeps the binding, with the error', () => {
    expect(getBinding()).toMatchObject({ enabled: true, error: 'entityMissing' });
  });

  it('clears the error when the entity returns', async () => {
    changeScale('71.4', '09:00', 'kg');

    await app.runSync();

    expect(getBinding()?.error).toBeNull();
  });
});
