import { requireNativeModule } from 'expo';
import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking } from 'react-native';

import type { PowerRestriction, PowerRestrictions } from '@/runtime/Services';

import type { BackgroundSyncModule } from '../../modules/companion-bridge/BackgroundSyncModule';

export const iosPowerRestrictions: PowerRestrictions = {
  getActiveRestrictions: async () => [],
  openSettings: () => Linking.openSettings(),
};

export function createAndroidPowerRestrictions(packageName: string): PowerRestrictions {
  const nativeModule = requireNativeModule<BackgroundSyncModule>('BackgroundSync');
  return {
    async getActiveRestrictions() {
      const restrictions: PowerRestriction[] = [];
      if (await isBatteryOptimizationEnabledAsync()) restrictions.push('batteryOptimization');
      if (await nativeModule.hasUnusedAppRestrictions()) restrictions.push('unusedApp');
      return restrictions;
    },
    async openSettings() {
      await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
        data: `package:${packageName}`,
      });
    },
  };
}
