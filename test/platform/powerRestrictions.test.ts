import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import {
  createAndroidPowerRestrictions,
  createIosPowerRestrictions,
} from '@/platform/powerRestrictions';

jest.mock('expo-battery', () => ({ isBatteryOptimizationEnabledAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { IGNORE_BATTERY_OPTIMIZATION_SETTINGS: 'batteryList' },
  startActivityAsync: jest.fn(),
}));
jest.mock('react-native', () => ({
  Linking: { openSettings: jest.fn() },
  Platform: { Version: 0 },
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  [true, ['backgroundRefresh']],
  [false, []],
])('reads a denied app refresh of %s on iOS as %j', async (isDenied, expected) => {
  const restrictions = createIosPowerRestrictions({ isAppRefreshDenied: async () => isDenied });

  expect(await restrictions.getActiveRestrictions()).toEqual(expected);
});

describe('Android', () => {
  it.each([
    [true, true, ['batteryOptimization', 'unusedApp']],
    [false, true, ['unusedApp']],
    [false, false, []],
  ])(
    'reads optimization %s and hibernation %s as %j',
    async (isOptimized, canHibernate, expected) => {
      jest.mocked(isBatteryOptimizationEnabledAsync).mockResolvedValue(isOptimized);
      const restrictions = createAndroidPowerRestrictions({
        hasUnusedAppRestrictions: async () => canHibernate,
      });

      expect(await restrictions.getActiveRestrictions()).toEqual(expected);
    },
  );

  it('opens the list of optimized apps before Android 12', async () => {
    jest.replaceProperty(Platform, 'Version', 30);

    await createAndroidPowerRestrictions({}).openSettings('batteryOptimization');

    expect(startActivityAsync).toHaveBeenCalledWith('batteryList');
  });

  it("opens the app's settings from Android 12", async () => {
    jest.replaceProperty(Platform, 'Version', 31);

    await createAndroidPowerRestrictions({}).openSettings('batteryOptimization');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
