import * as library from '@kingstinct/react-native-healthkit';
import * as expoLinking from 'expo-linking';

import { createHealthKitStore } from '@/health/healthkit/healthKitStore';

import { FakeClock } from '../../support/FakeClock';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('@kingstinct/react-native-healthkit');

type QuantitySample = library.QuantitySampleTyped<library.QuantityTypeIdentifierWriteable>;
type CategorySample = library.CategorySampleTyped<library.CategoryTypeIdentifierWriteable>;

export const healthKit = jest.mocked(library);
export const linking = jest.mocked(expoLinking);

export const OWN_SOURCE = { name: 'Vitalume', bundleIdentifier: 'app.vitalume' } as ReturnType<
  typeof library.currentAppSource
>;

/** Returns the fields that the store reads from a sample of any kind. */
export function createNativeSample({
  start = '2027-01-08T11:00Z',
  end = '2027-01-08T12:00Z',
  source = { name: 'Apple Watch', bundleIdentifier: 'com.apple.health' },
  metadata = {},
  value = 0,
}) {
  return {
    startDate: new Date(start),
    endDate: new Date(end),
    sourceRevision: { source },
    metadata,
    quantity: value,
    value,
  } as QuantitySample & CategorySample & library.CorrelationSampleTyped;
}

export function createNativeError(code: number) {
  return new Error(`Error Domain=com.apple.healthkit Code=${code} "Lokalisierter Text"`);
}

/** Resets the mocked library to an empty, available HealthKit and returns a store over it. */
export function setUpHealthKit() {
  jest.resetAllMocks();
  healthKit.isObjectTypeAvailable.mockReturnValue(true);
  healthKit.currentAppSource.mockReturnValue(OWN_SOURCE);
  healthKit.queryQuantitySamples.mockResolvedValue([]);
  healthKit.queryCategorySamples.mockResolvedValue([]);
  healthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
  healthKit.saveQuantitySample.mockResolvedValue(createNativeSample({}));
  healthKit.saveCategorySample.mockResolvedValue(createNativeSample({}));
  healthKit.saveCorrelationSample.mockResolvedValue(createNativeSample({}));
  healthKit.enableBackgroundDelivery.mockResolvedValue(true);
  return createHealthKitStore({ clock: new FakeClock() });
}
