import { affectsSample, type Binding } from '@/bindings/binding';
import type { Cursor } from '@/bindings/cursor';
import {
  type AcceptedReading,
  mergeUpdates,
  type ReadingUpdate,
  type SkippedReading,
} from '@/bindings/pulledReadings';
import type { HealthStore, SampleWrite } from '@/health/HealthStore';
import {
  getHealthStoreErrorCode,
  type HealthStoreError,
  isDeferralCode,
} from '@/health/HealthStoreError';
import { getMetric } from '@/metrics/catalog';
import { SECOND_MS } from '@/time/durations';

import type { SyncDependencies } from '../dependencies';

/** Health Connect limits the size of one insert, and charges its quota for each call. */
const MAX_BATCH_SIZE = 500;

interface StartedBinding extends Binding {
  cursor: Cursor;
}

interface WriteContext {
  healthStore: HealthStore;
  binding: StartedBinding;
  syncVersion: number;
  now: number;
}

export type WriteFailure = 'accessDenied' | 'deferred' | 'writeFailed';

export function classifyWriteError({ code }: HealthStoreError): WriteFailure {
  if (isDeferralCode(code)) return 'deferred';
  return code === 'accessDenied' ? 'accessDenied' : 'writeFailed';
}

/**
 * Writes, replaces and deletes the samples of `updates`. Returns `updates`, with each reading that
 * the platform refuses as skipped. Repeating a call that failed creates no duplicate.
 */
export async function writeUpdates(
  {
    healthStore,
    bindingStore,
    clock,
  }: Pick<SyncDependencies, 'healthStore' | 'bindingStore' | 'clock'>,
  binding: StartedBinding,
  updates: ReadingUpdate[],
): Promise<ReadingUpdate[]> {
  if (updates.length === 0) return [];
  const now = clock.getTime();
  // Derived from the time, so that it also exceeds the versions of an earlier installation.
  const syncVersion = Math.max(
    Math.floor(now / SECOND_MS),
    bindingStore.getState().syncVersion + 1,
  );
  await bindingStore.commitChange(() => ({ syncVersion }));

  const context = { healthStore, binding, syncVersion, now };
  const readings = updates.filter((update) => update.status === 'accepted');
  const refusedReadings: SkippedReading[] = [];
  for (let index = 0; index < readings.length; index += MAX_BATCH_SIZE) {
    refusedReadings.push(
      ...(await writeBatch(context, readings.slice(index, index + MAX_BATCH_SIZE))),
    );
  }
  await deleteObsoleteSamples(context, updates);
  return mergeUpdates([...updates, ...refusedReadings]);
}

/** Returns the readings that the platform refuses. */
async function writeBatch(
  context: WriteContext,
  readings: AcceptedReading[],
): Promise<SkippedReading[]> {
  try {
    const writes = readings.map((reading) => createSampleWrite(context, reading));
    await context.healthStore.writeSamples(getMetric(context.binding.metricKey), writes);
    return [];
  } catch (error) {
    if (getHealthStoreErrorCode(error) !== 'invalidSample') throw error;
  }
  if (readings.length === 1) {
    return readings.map((reading) => ({
      ...reading,
      status: 'skipped',
      skipReason: { code: 'invalidSample' },
    }));
  }
  // One invalid sample fails its whole batch, so the batch is bisected.
  const middleIndex = Math.floor(readings.length / 2);
  return [
    ...(await writeBatch(context, readings.slice(0, middleIndex))),
    ...(await writeBatch(context, readings.slice(middleIndex))),
  ];
}

async function deleteObsoleteSamples(
  context: WriteContext,
  updates: ReadingUpdate[],
): Promise<void> {
  const { healthStore, binding } = context;
  const syncIdentifiers = updates
    .filter((update) => update.status !== 'accepted' && affectsSample(binding, update))
    .map((update) => getSyncIdentifier(context, update));
  if (syncIdentifiers.length > 0) {
    await healthStore.deleteSamples(getMetric(binding.metricKey), syncIdentifiers);
  }
}

function getSyncIdentifier({ binding }: WriteContext, { id }: ReadingUpdate): string {
  return `${binding.cursor.identifierPrefix}:${id}`;
}

function createSampleWrite(context: WriteContext, reading: AcceptedReading): SampleWrite {
  const { binding, syncVersion, now } = context;
  const { value, diastolicValue, startTime, endTime } = reading;
  // The hub's clock can be ahead of the phone's, and a sample is never dated in the future.
  const leadMs = Math.max(endTime - now, 0);
  return {
    measurement: {
      value,
      diastolicValue,
      startTime: startTime - leadMs,
      endTime: endTime - leadMs,
    },
    metadata: {
      sourceEntity: binding.entityId,
      sourceName: binding.name,
      syncIdentifier: getSyncIdentifier(context, reading),
      syncVersion,
    },
  };
}
