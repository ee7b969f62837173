import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues, randomUUID } from 'expo-crypto';

import type { SystemLocale } from '@/i18n/languages';
import type { MeasurementSystem } from '@/metrics/units';
import { appStateMonitor } from '@/platform/appStateMonitor';
import { getSystemLocales } from '@/platform/systemLocales';
import type { Services } from '@/runtime/Services';
import { createEntitlementStore } from '@/stores/entitlementStore';
import { systemClock } from '@/time/clock';

import { FakeBackgroundScheduler } from './fakes/FakeBackgroundScheduler';
import { FakeBilling } from './fakes/FakeBilling';
import { FakeCompanionBridge } from './fakes/FakeCompanionBridge';
import { FAKE_DEVICE_INFO } from './fakes/fakeDeviceInfo';
import { fakeKeychain } from './fakes/fakeKeychain';
import { FakeNetworkMonitor } from './fakes/FakeNetworkMonitor';
import { FakeNotifier } from './fakes/FakeNotifier';
import { FakePowerRestrictions } from './fakes/FakePowerRestrictions';
import { PersistentHealthStore } from './fakes/PersistentHealthStore';

export interface DevServices extends Services {
  healthStore: PersistentHealthStore;
  billing: FakeBilling;
  networkMonitor: FakeNetworkMonitor;
  backgroundScheduler: FakeBackgroundScheduler;
  powerRestrictions: FakePowerRestrictions;
  notifier: FakeNotifier;
  companionBridge: FakeCompanionBridge;
}

const MEASUREMENT_SYSTEMS_BY_REGION: Record<string, MeasurementSystem> = { US: 'us', GB: 'uk' };

/** A browser reports no measurement system. A phone's default follows its region. */
function getLocales(): SystemLocale[] {
  return getSystemLocales().map((locale) => ({
    ...locale,
    measurementSystem:
      locale.measurementSystem ??
      MEASUREMENT_SYSTEMS_BY_REGION[locale.regionCode ?? ''] ??
      'metric',
  }));
}

/** The fake store account starts with the saved entitlement, so a purchase survives a reload. */
async function createBilling(): Promise<FakeBilling> {
  const entitlementStore = createEntitlementStore(AsyncStorage);
  await entitlementStore.loadState();
  const billing = new FakeBilling();
  if (entitlementStore.getState().pro) billing.ownership = 'owned';
  return billing;
}

export async function createDevServices(): Promise<DevServices> {
  const healthStore = new PersistentHealthStore(systemClock);
  await healthStore.loadSamples();
  return {
    healthStore,
    billing: await createBilling(),
    secureStorage: fakeKeychain,
    keyValueStorage: AsyncStorage,
    networkMonitor: new FakeNetworkMonitor(),
    appState: appStateMonitor,
    backgroundScheduler: new FakeBackgroundScheduler(),
    powerRestrictions: new FakePowerRestrictions(),
    notifier: new FakeNotifier(systemClock),
    companionBridge: new FakeCompanionBridge(systemClock),
    deviceInfo: FAKE_DEVICE_INFO,
    clock: systemClock,
    getLocales,
    createUuid: randomUUID,
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  };
}
