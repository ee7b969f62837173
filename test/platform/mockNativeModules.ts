// Mocks the native modules that jest-expo lacks. The libraries' JavaScript stays real.
import { NativeModules } from 'react-native';

import { FakeHealthConnect } from '../support/FakeHealthConnect';

const keychain = new Map<string, string>();

/** Returns a module whose other functions are mocks that resolve with `undefined`. */
function createModule(members: Record<string, unknown> = {}) {
  return new Proxy(members, {
    get: (_target, name: string) => (members[name] ??= jest.fn(async () => {})),
  });
}

export const mockExpoModules = {
  BackgroundSync: createModule(),
  CompanionBridge: createModule({ getWatchStatus: async () => 'notPaired' }),
  StoreBilling: createModule(),
  HealthConnectSupport: { hasFeature: () => true, isProcessInForeground: () => false },
  ExpoBackgroundTask: createModule(),
  ExpoTaskManager: createModule(),
  ExpoNotificationChannelManager: createModule(),
  ExpoNotificationChannelGroupManager: createModule(),
  ExpoTopicSubscriptionModule: createModule(),
  ExpoIntentLauncher: createModule(),
  ExpoPushTokenManager: createModule(),
  NotificationsServerRegistrationModule: createModule(),
  ExpoCrypto: {
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (array) => crypto.getRandomValues(array),
  },
  ExpoNetwork: createModule({
    getNetworkStateAsync: async () => ({ type: 'WIFI' }),
    getIpAddressAsync: async () => '192.168.1.23',
  }),
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => keychain.delete(key),
  },
  ExponentConstants: { manifest: { android: { package: 'app.vitalume' } } },
  ExpoGo: null,
};

const weighedAt = new Date(Date.now() - 60_000);
const weightSample = {
  quantity: 71.4,
  startDate: weighedAt,
  endDate: weighedAt,
  metadata: {},
  sourceRevision: { source: { name: 'Scale', bundleIdentifier: 'com.example.scale' } },
};

/** Holds one weight of 71.4 kg. */
const mockHealthKit = createModule({
  isHealthDataAvailable: () => true,
  isObjectTypeAvailable: () => true,
  currentAppSource: () => ({ bundleIdentifier: 'app.vitalume' }),
  queryCategorySamples: async () => [],
  queryStatisticsCollectionForQuantity: async () => [],
  queryQuantitySamples: async (identifier: string) =>
    identifier === 'HKQuantityTypeIdentifierBodyMass' ? [weightSample] : [],
});

const healthConnect = new FakeHealthConnect();
healthConnect.addSample('weight', 71.4, {
  startTime: weighedAt.getTime(),
  endTime: weighedAt.getTime(),
});
healthConnect.grantedPermissions = ['Weight', 'BackgroundAccessPermission'].map((recordType) => ({
  accessType: 'read',
  recordType,
}));
NativeModules.HealthConnect = healthConnect;

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockHealthKit },
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const expoModulesCore = jest.requireMock('expo-modules-core');
for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requirePresetModule = expoModulesCore[functionName];
  expoModulesCore[functionName] = (moduleName: string) =>
    moduleName in mockExpoModules ? mockExpoModules[moduleName] : requirePresetModule(moduleName);
}
