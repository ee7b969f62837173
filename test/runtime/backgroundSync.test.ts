import { NativeModules } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '@/time/durations';

import { startAndroidProcess } from '../support/androidProcess';
import type { FakeHealthConnect } from '../support/FakeHealthConnect';
import { app, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

jest.mock('expo-linking', () => ({}));
jest.mock('react-native', () => {
  const { FakeHealthConnect } = jest.requireActual('../support/FakeHealthConnect');
  return {
    NativeModules: { HealthConnect: new FakeHealthConnect() },
    Platform: { select: ({ android }) => android },
  };
});

describe('an iPhone whose process stays alive in the background', () => {
  beforeEach(async () => {
    await app.connectHub(['weight', 'steps']);
    app.appState.setForeground(false);
    app.healthStore.setDeviceLocked(true);
    app.addSample('weight', 71.4);
    await app.advanceTime(2 * SECOND_MS);
    app.healthStore.setDeviceLocked(false);
  });

  it('is not told that it was unlocked', async () => {
    await app.advanceTime(2 * SECOND_MS);

    expect(app.getStatus()).toMatchObject({ code: 'deviceLocked', metricKeys: ['weight'] });
  });

  it('sends a weight that was unreadable while locked at the next notification of any metric', async () => {
    app.addSample('steps', 500);
    await app.advanceTime(2 * SECOND_MS);

    expect(app.getHubState('weight')).toBe('71.4');
  });
});

describe('an Android phone whose process stays alive in the background', () => {
  const healthConnect: FakeHealthConnect = NativeModules.HealthConnect;

  /** Revokes one permission, adds a weight, and runs the periodic task. */
  async function syncWeightWithout(revokedType: string) {
    healthConnect.grantedPermissions = healthConnect.grantedPermissions.filter(
      ({ recordType }) => recordType !== revokedType,
    );
    app.appState.setForeground(false);
    const now = app.clock.getTime();
    healthConnect.addSample('weight', 71.4, { startTime: now, endTime: now });
    app.clock.advanceTime(15 * MINUTE_MS);
    await app.backgroundScheduler.runTask();
  }

  beforeEach(async () => {
    healthConnect.records = [];
    healthConnect.grantedPermissions = ['Weight', 'HeartRate', 'BackgroundAccessPermission'].map(
      (recordType) => ({ accessType: 'read', recordType }),
    );
    await startAndroidProcess(app);
    await app.connectHub(['weight', 'heart_rate']);
  });

  it('sends the other metrics when one is denied', async () => {
    await syncWeightWithout('HeartRate');

    expect(app.getHubState('weight')).toBe('71.4');
  });

  it('completes the run when one metric is denied, and names only that metric', async () => {
    await syncWeightWithout('HeartRate');

    expect(app.getStatus()).toMatchObject({
      code: 'accessDenied',
      metricKeys: ['heart_rate'],
      readDeferral: null,
      failedCount: 0,
      lastSyncAt: app.clock.getTime(),
    });
  });

  it('defers every read without background access', async () => {
    await syncWeightWithout('BackgroundAccessPermission');

    expect(app.getStatus()).toMatchObject({
      code: 'deferred',
      metricKeys: ['heart_rate', 'weight'],
    });
  });
});
