import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';
import * as Device from 'expo-device';
import { Platform } from 'react-native';

import { createHealthConnectStore } from '@/health/health-connect/healthConnectStore';
import { createHealthKitStore } from '@/health/healthkit/healthKitStore';
import type { DeviceInfo, Services } from '@/runtime/Services';
import { systemClock } from '@/time/clock';

import type { BackgroundSyncModule } from '../../modules/companion-bridge/BackgroundSyncModule';
import type { HealthConnectSupportModule } from '../../modules/health-connect-support/HealthConnectSupportModule';
import { appStateMonitor, showSystemPrompt } from './appStateMonitor';
import { createAndroidScheduler, createIosScheduler } from './backgroundScheduler';
import { createCompanionBridge } from './companionBridge';
import { createInAppBilling } from './inAppBilling';
import { keychainStorage } from './keychainStorage';
import { localNotifier } from './localNotifier';
import { networkMonitor } from './networkMonitor';
import { createAndroidPowerRestrictions, createIosPowerRestrictions } from './powerRestrictions';
import { getSystemLocales } from './systemLocales';

type PlatformServices = Pick<Services, 'healthStore' | 'backgroundScheduler' | 'powerRestrictions'>;

function createIosServices(backgroundModule: BackgroundSyncModule): PlatformServices {
  return {
    healthStore: createHealthKitStore({ clock: systemClock }),
    backgroundScheduler: createIosScheduler(backgroundModule),
    powerRestrictions: createIosPowerRestrictions(backgroundModule),
  };
}

function createAndroidServices(backgroundModule: BackgroundSyncModule): PlatformServices {
  const packageName = Constants.expoConfig?.android?.package;
  if (!packageName) throw new Error('expoConfig.android.package is undefined');
  return {
    healthStore: createHealthConnectStore({
      clock: systemClock,
      appState: appStateMonitor,
      packageName,
      storage: AsyncStorage,
      createUuid: randomUUID,
      supportModule: requireNativeModule<HealthConnectSupportModule>('HealthConnectSupport'),
      showSystemPrompt,
    }),
    backgroundScheduler: createAndroidScheduler(backgroundModule),
    powerRestrictions: createAndroidPowerRestrictions(backgroundModule),
  };
}

function getDeviceInfo(): DeviceInfo {
  return {
    manufacturer: Device.manufacturer ?? 'Unknown',
    model: Device.modelName ?? 'Unknown',
    // Device.osName is a build fingerprint on some Android phones.
    osName: Platform.OS === 'ios' ? 'iOS' : 'Android',
    osVersion: Device.osVersion ?? String(Platform.Version),
    appVersion: Constants.expoConfig?.version ?? 'Unknown',
  };
}

export function createNativeServices(): Services {
  const createPlatformServices = Platform.OS === 'ios' ? createIosServices : createAndroidServices;
  return {
    ...createPlatformServices(requireNativeModule<BackgroundSyncModule>('BackgroundSync')),
    billing: createInAppBilling(),
    secureStorage: keychainStorage,
    keyValueStorage: AsyncStorage,
    networkMonitor,
    appState: appStateMonitor,
    notifier: localNotifier,
    companionBridge: createCompanionBridge(),
    deviceInfo: getDeviceInfo(),
    clock: systemClock,
    getLocales: getSystemLocales,
    createUuid: randomUUID,
    // expo-crypto's getRandomBytes can use Math.random in a debug build.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  };
}
