import { DAY_MS } from '@/time/durations';

import { app, hub } from '../../support/testAppFixture';
import { changeScale, getWrittenValues, setUpPullTests } from './pullFixture';

setUpPullTests();

beforeEach(() => changeScale('71.4', '07:00'));

it('writes no duplicate when a binding is deleted and added again', async () => {
  await app.saveBinding();
  changeScale('71.6', '07:00:05');
  await app.runSync();

  await app.context.bindings.deleteBinding('scale');
  await app.saveBinding({ id: 'added-again' });

  expect(getWrittenValues()).toEqual([71.6]);
});

it("writes no duplicate for a binding added again while the phone's clock is behind", async () => {
  await app.saveBinding();
  hub.restart(app.clock.getTime() + DAY_MS);

  await app.context.bindings.deleteBinding('scale');
  await app.saveBinding({ id: 'added-again' });

  expect(getWrittenValues()).toEqual([71.4]);
});

it('writes no duplicate for a binding added again on a locked phone', async () => {
  await app.saveBinding();
  await app.context.bindings.deleteBinding('scale');
  app.healthStore.setDeviceLocked(true);
  await app.saveBinding({ id: 'added-again' });
  changeScale('unavailable', '07:00:30');
  changeScale('71.4', '07:05');
  changeScale('70.2', '07:30');
  app.healthStore.setDeviceLocked(false);

  await app.runSync();

  expect(getWrittenValues()).toEqual([71.4, 70.2]);
});

it('writes no duplicate when the process ends just after a write', async () => {
  const writeSamples = app.healthStore.writeSamples.bind(app.healthStore);
  jest.spyOn(app.healthStore, 'writeSamples').mockImplementationOnce(async (...parameters) => {
    await writeSamples(...parameters);
    app.keyValueStorage.canWrite = false;
  });
  await app.saveBinding();

  changeScale('unavailable', '08:00');
  changeScale('71.4', '09:00');
  await app.relaunchApp();

  expect(getWrittenValues()).toEqual([71.4]);
});

it('corrects the sample when the factor is edited', async () => {
  await app.saveBinding({ factor: 2 });

  await app.saveBinding({ factor: 1 });

  expect(getWrittenValues()).toEqual([71.4]);
});

it('writes nothing when only the name is edited', async () => {
  await app.saveBinding();

  await app.saveBinding({ name: 'Upstairs scale' });

  expect(app.getLogEntries()).toHaveLength(1);
});

it('keeps the cursor when a deletion is undone', async () => {
  await app.saveBinding();
  const deletion = await app.context.bindings.deleteBinding('scale');
  changeScale('71.9', '12:00');
  changeScale('72.3', '19:00');

  await app.context.bindings.restoreBinding(deletion!);
  await app.runSync();

  expect(getWrittenValues()).toEqual([71.4, 71.9, 72.3]);
});

it.each(['accessDenied', 'deferred', 'unknown'] as const)(
  'writes the value later after a write fails with %s',
  async (errorCode) => {
    app.healthStore.setWriteError(errorCode);
    await app.saveBinding();

    app.healthStore.setWriteError(null);
    await app.runSync();

    expect(getWrittenValues()).toEqual([71.4]);
  },
);

it('does not retry a sample that the platform finds invalid', async () => {
  app.healthStore.setWriteError('invalidSample');
  await app.saveBinding();

  app.healthStore.setWriteError(null);
  await app.runSync();

  expect(app.getLogEntries()).toMatchObject([{ result: 'skipped', code: 'invalidSample' }]);
});

it('pulls while the phone is locked', async () => {
  await app.saveBinding();
  app.healthStore.setDeviceLocked(true);
  changeScale('71.9', '19:00');

  await app.runSync();

  expect(getWrittenValues()).toEqual([71.4, 71.9]);
});

it('writes no duplicate when the hub restarts between Disconnect and a new binding', async () => {
  await app.saveBinding();
  await app.runtime.disconnectHub();
  changeScale('unavailable', '08:00');
  changeScale('71.4', '08:05');

  await app.connectHub();
  await app.saveBinding();

  expect(getWrittenValues()).toEqual([71.4]);
});

it('writes only new readings after a binding is added again while access is denied', async () => {
  await app.saveBinding();
  await app.context.bindings.deleteBinding('scale');
  changeScale('unavailable', '08:00');
  changeScale('71.4', '08:05');
  app.healthStore.setAccessDenied('weight', true);
  await app.saveBinding();
  changeScale('71.9', '12:00');
  changeScale('72.3', '19:00');

  app.healthStore.setAccessDenied('weight', false);
  await app.runSync();

  expect(getWrittenValues()).toEqual([71.4, 71.9, 72.3]);
});

it('writes a first sample without read access', async () => {
  app.healthStore.setReadError('weight', 'accessDenied');

  await app.saveBinding();

  expect(getWrittenValues()).toEqual([71.4]);
});

it('does not pull a disabled binding', async () => {
  await app.saveBinding({ enabled: false });

  await app.runSync();

  expect(getWrittenValues()).toEqual([]);
});
