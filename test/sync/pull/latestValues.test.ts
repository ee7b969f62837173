import { HOUR_MS } from '@/time/durations';

import { app, hub } from '../../support/testAppFixture';
import { changeScale, getBinding, getWrittenValues, parseTime } from './pullFixture';

beforeEach(async () => {
  changeScale('71.4', '07:00');
  await app.saveBinding();
});

it('writes the current state of a new binding, dated by last_changed and tagged with its source', () => {
  expect(app.healthStore.getWrittenSamples()).toMatchObject([
    {
      metricKey: 'weight',
      value: 71.4,
      endTime: parseTime('07:00'),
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
    { value: 71.9, endTime: parseTime('12:00') },
    { value: 72.3, endTime: parseTime('19:00') },
  ]);
});

it('writes the current state when the hub has no history', async () => {
  hub.setRecorderEnabled(false);
  changeScale('71.9', '12:00');
  changeScale('72.3', '19:00');

  await app.runSync();

  expect(getWrittenValues()).toEqual([71.4, 72.3]);
});

it('writes at most the newest 500 history rows', async () => {
  for (let index = 1; index <= 600; index += 1) {
    hub.setEntity(
      'sensor.scale_weight',
      String(80 + (index % 2)),
      undefined,
      parseTime('07:00') + index * HOUR_MS,
    );
  }
  await app.advanceTime(601 * HOUR_MS);

  await app.runSync();

  expect(getWrittenValues()).toHaveLength(1 + 500 + 1);
});

it('requests no history while the state is unchanged', async () => {
  hub.clearRequests();

  await app.runSync();

  expect(hub.requests).toMatchObject([{ path: '/api/states/sensor.scale_weight' }]);
});

it('writes nothing when the sensor shows the same value in another unit', async () => {
  changeScale('72.5', '08:00');
  changeScale('159.84', '09:00', 'lb');

  await app.runSync();

  expect(getWrittenValues()).toEqual([71.4, 72.5]);
});

it('converts a new value by its own unit', async () => {
  changeScale('160', '09:00', 'lb');

  await app.runSync();

  expect(getWrittenValues()).toEqual([71.4, 72.574779]);
});

it('skips a value whose unit cannot be converted', async () => {
  changeScale('512', '09:00', 'ohm');

  await app.runSync();

  expect(app.getLogEntries()[0]).toMatchObject({
    result: 'skipped',
    code: 'unconvertibleUnit',
    unit: 'ohm',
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
  hub.setEntity('sensor.scale_weight', '72', undefined, parseTime('07:30'));

  await app.runSync();

  expect(app.healthStore.getWrittenSamples().at(-1)).toMatchObject({
    value: 72,
    endTime: parseTime('07:00'),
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
