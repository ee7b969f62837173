import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import type { PowerRestriction, PowerRestrictions } from '@/runtime/Services';

import type { BackgroundSyncModule } from '../../modules/companion-bridge/BackgroundSyncModule';

const ANDROID_12_API_LEVEL = 31;

export function createIosPowerRestrictions(nativeModule: BackgroundSyncModule): PowerRestrictions {
  return {
    getActiveRestrictions: async () =>
      (await nativeModule.isAppRefreshDenied()) ? ['backgroundRefresh'] : [],
    openSettings: () => Linking.openSettings(),
  };
}

/** Google Play restricts the permission for the one-tap battery dialog, so settings are opened. */
export function createAndroidPowerRestrictions(
  nativeModule: BackgroundSyncModule,
): PowerRestrictions {
  return {
    async getActiveRestrictions() {
      const restrictions: PowerRestriction[] = [];
      if (await isBatteryOptimizationEnabledAsync()) restrictions.push('batteryOptimization');
      if (await nativeModule.hasUnusedAppRestrictions()) restrictions.push('unusedApp');
      return restrictions;
    },
    async openSettings(restriction) {
      // From Android 12, the app's own settings page has both switches.
      if (
        restriction === 'batteryOptimization' &&
        Number(Platform.Version) < ANDROID_12_API_LEVEL
      ) {
        await startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
      } else {
        await Linking.openSettings();
      }
    },
  };
}
