import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createHealthConnectStore } from '@/health/health-connect/createHealthConnectStore';
import { createHealthKitStore } from '@/health/healthkit/createHealthKitStore';
import type { HealthStore } from '@/health/HealthStore';
import type { Services } from '@/runtime/Services';
import { systemClock } from '@/time/clock';

import { appStateMonitor } from './appStateMonitor';
import { createBackgroundScheduler } from './createBackgroundScheduler';
import { createCompanionBridge } from './createCompanionBridge';
import { getSystemLocales } from './getSystemLocales';
import { createInAppBilling } from './inAppBilling';
import { keychainStorage } from './keychainStorage';
import { networkMonitor } from './networkMonitor';

function createHealthStore(): HealthStore {
  if (Platform.OS === 'ios') return createHealthKitStore({ clock: systemClock });

  const packageName = Constants.expoConfig?.android?.package;
  if (!packageName) throw new Error('expoConfig.android.package is undefined');
  return createHealthConnectStore({ clock: systemClock, appState: appStateMonitor, packageName });
}

export function createNativeServices(): Services {
  return {
    healthStore: createHealthStore(),
    billing: createInAppBilling(),
    secureStorage: keychainStorage,
    keyValueStorage: AsyncStorage,
    networkMonitor,
    appState: appStateMonitor,
    backgroundScheduler: createBackgroundScheduler(),
    companionBridge: createCompanionBridge(),
    clock: systemClock,
    getLocales: getSystemLocales,
    createUuid: randomUUID,
  };
}
