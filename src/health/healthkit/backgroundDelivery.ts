import {
  clearBackgroundTypes,
  configureBackgroundTypes,
  disableAllBackgroundDelivery,
  disableBackgroundDelivery,
  enableBackgroundDelivery,
  type SampleTypeIdentifier,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit';
import { difference } from 'd3-array';

import { getHealthStoreErrorCode } from '@/health/HealthStoreError';

import { throwStoreError } from './errors';
import { MAPPING_TABLE, WORKOUT_IDENTIFIER } from './mappingTable';

const ALL_IDENTIFIERS: SampleTypeIdentifier[] = [
  ...Object.values(MAPPING_TABLE).map((mapping) => mapping.identifier),
  WORKOUT_IDENTIFIER,
];

/**
 * Stores the types that native code observes from the start of every launch, and restarts their
 * observers. The library drops the callbacks of the types that it observed before.
 */
export async function storeBackgroundTypes(identifiers: SampleTypeIdentifier[]): Promise<void> {
  if (identifiers.length === 0) await clearBackgroundTypes();
  else await configureBackgroundTypes(identifiers, UpdateFrequency.immediate);
}

async function enableDelivery(identifier: SampleTypeIdentifier): Promise<void> {
  try {
    await enableBackgroundDelivery(identifier, UpdateFrequency.immediate).catch(throwStoreError);
  } catch (error) {
    // The types are stored again after each authorization, which enables this one.
    if (getHealthStoreErrorCode(error) !== 'accessDenied') throw error;
  }
}

/**
 * Enables delivery for exactly `identifiers`. Storing the types is not enough: it never disables
 * one, and it reports success when enabling fails.
 */
export async function updateDelivery(identifiers: SampleTypeIdentifier[]): Promise<void> {
  if (identifiers.length === 0) {
    await disableAllBackgroundDelivery();
    return;
  }
  // An earlier launch may have enabled any type. Those that were never authorized can reject.
  const otherIdentifiers = [...difference(ALL_IDENTIFIERS, identifiers)];
  await Promise.allSettled(otherIdentifiers.map((type) => disableBackgroundDelivery(type)));
  await Promise.all(identifiers.map(enableDelivery));
}
