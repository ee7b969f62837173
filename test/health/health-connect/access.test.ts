import { getMetric } from '@/metrics/catalog';
import { MINUTE_MS } from '@/time/durations';

import {
  createNativeError,
  grantReadAccess,
  healthConnect,
  linking,
  setUpHealthConnect,
} from './setUpHealthConnect';

const steps = getMetric('steps');

function getRequestedTypes() {
  return healthConnect.requestPermission.mock.lastCall?.[0].map(({ recordType }) => recordType);
}

describe('availability', () => {
  it.each([
    [1, 'missing'],
    [2, 'outdated'],
    [3, 'available'],
  ])('maps SDK status %d to %s', async (status, expected) => {
    const { store } = setUpHealthConnect();
    healthConnect.getSdkStatus.mockResolvedValue(status);

    expect(await store.getAvailability()).toBe(expected);
  });

  it('opens the Health Connect settings when it is available', async () => {
    const { store } = setUpHealthConnect();
    healthConnect.getSdkStatus.mockResolvedValue(3);

    await store.openSettings();

    expect(healthConnect.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the Play Store when Health Connect is outdated', async () => {
    const { store } = setUpHealthConnect();
    healthConnect.getSdkStatus.mockResolvedValue(2);

    await store.openSettings();

    expect(linking.openURL).toHaveBeenCalledWith(
      'market://details?id=com.google.android.apps.healthdata',
    );
  });
});

describe('getAccessStatus', () => {
  it('distinguishes read access from write access with one request', async () => {
    const { store } = setUpHealthConnect();
    grantReadAccess('Steps');

    expect(await store.getAccessStatus(steps, 'read')).toBe('granted');
    expect(await store.getAccessStatus(steps, 'write')).toBe('notRequested');
    expect(healthConnect.getGrantedPermissions).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['granted', ['Steps']],
    ['denied', []],
  ] as const)('returns %s after a prompt that grants %j', async (expected, recordTypes) => {
    const { store } = setUpHealthConnect();
    grantReadAccess();
    await store.getAccessStatus(steps, 'read');
    grantReadAccess(...recordTypes);

    await store.requestAccess({ read: [steps] });

    expect(await store.getAccessStatus(steps, 'read')).toBe(expected);
  });

  it('detects access that was granted outside the app', async () => {
    const { store, appState } = setUpHealthConnect();
    appState.setInForeground(false);
    grantReadAccess();
    await store.getAccessStatus(steps, 'read');
    grantReadAccess('Steps');

    appState.setInForeground(true);

    expect(await store.getAccessStatus(steps, 'read')).toBe('granted');
  });

  it('does not cache a quota error', async () => {
    const { store } = setUpHealthConnect();
    healthConnect.getGrantedPermissions.mockRejectedValueOnce(
      createNativeError('UNDERLYING_ERROR', 'API call quota exceeded'),
    );

    await expect(store.getAccessStatus(steps, 'read')).rejects.toMatchObject({ code: 'deferred' });

    expect(await store.getAccessStatus(steps, 'read')).toBe('granted');
  });

  it('detects access that was granted while the process stayed in the background', async () => {
    const { store, appState, clock } = setUpHealthConnect();
    appState.setInForeground(false);
    grantReadAccess();
    await store.getAccessStatus(steps, 'read');
    grantReadAccess('Steps');

    clock.advanceTime(15 * MINUTE_MS);

    expect(await store.getAccessStatus(steps, 'read')).toBe('granted');
  });
});

describe('hasBackgroundAccess', () => {
  it.each([
    [true, 'BackgroundAccessPermission'],
    [false, 'Steps'],
  ] as const)('returns %s when only %s is granted', async (expected, recordType) => {
    const { store } = setUpHealthConnect();
    healthConnect.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType }]);

    expect(await store.hasBackgroundAccess()).toBe(expected);
  });
});

describe('requestAccess', () => {
  it('requests each supported permission once', async () => {
    const { store } = setUpHealthConnect();

    await store.requestAccess({
      read: [getMetric('sleep_deep'), getMetric('sleep_rem'), getMetric('stand_time')],
      write: [getMetric('weight'), getMetric('exercise_time')],
      includesBackground: true,
      includesHistory: true,
    });

    expect(healthConnect.requestPermission).toHaveBeenCalledWith([
      { accessType: 'read', recordType: 'SleepSession' },
      { accessType: 'write', recordType: 'Weight' },
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
  });

  it('opens no prompt when no metric is supported', async () => {
    const { store } = setUpHealthConnect();

    await store.requestAccess({ read: [getMetric('stand_time')] });

    expect(healthConnect.requestPermission).not.toHaveBeenCalled();
  });

  it('opens no prompt when everything is granted', async () => {
    const { store } = setUpHealthConnect();

    await store.requestAccess({ read: [steps] });

    expect(healthConnect.requestPermission).not.toHaveBeenCalled();
  });

  it.each([
    ['steps', ['Steps']],
    ['height', ['Height', 'ReadHealthDataHistory']],
    ['exercise_time', ['ExerciseSession', 'Distance', 'ActiveCaloriesBurned']],
  ] as const)('requests for %s the read permissions %j', async (metricKey, expectedTypes) => {
    const { store } = setUpHealthConnect();
    grantReadAccess();

    await store.requestAccess({ read: [getMetric(metricKey)] });

    expect(getRequestedTypes()).toEqual(expectedTypes);
  });
});

describe('a Health Connect without its optional features', () => {
  function setUpWithoutFeatures() {
    const { store, supportModule } = setUpHealthConnect();
    supportModule.hasFeature.mockReturnValue(false);
    grantReadAccess();
    return store;
  }

  it('does not support mindful minutes', () => {
    expect(setUpWithoutFeatures().supportsMetric(getMetric('mindful_minutes'), 'read')).toBe(false);
  });

  it('does not support background access', () => {
    expect(setUpWithoutFeatures().supportsBackgroundAccess()).toBe(false);
  });

  it('is not asked for their permissions', async () => {
    await setUpWithoutFeatures().requestAccess({
      read: [getMetric('weight'), getMetric('mindful_minutes')],
      includesBackground: true,
      includesHistory: true,
    });

    expect(getRequestedTypes()).toEqual(['Weight']);
  });
});
