import { z } from 'zod';

import { DEFERRAL_CODES } from '@/health/HealthStoreError';
import { METRIC_KEYS, type MetricKey, metricKeySchema } from '@/metrics/catalog';
import { sensorKeySchema, unitSchema } from '@/metrics/sensors';

import { createPersistedStore, type PersistedStore } from './persistedStore';
import type { KeyValueStorage } from './storage';
import { version1MetricsSchema, type Version1Reading, type Version1Setting } from './version1';

const sensorStateSchema = z.object({
  /** A number in `unit`, or an ISO 8601 time. Null is the hub's `unknown`. */
  value: z.union([z.number(), z.string()]).nullable(),
  unit: unitSchema.nullable(),
  attributes: z.record(z.string(), z.union([z.number(), z.string()])),
  /** A numeric `value` in its metric's catalog unit. */
  catalogValue: z.number().optional(),
  /** The local day of a total. `date` is "yyyy-MM-dd". */
  day: z.object({ date: z.string(), startTime: z.number() }).optional(),
  /** Set when a command sent the state while its metric's push was off. */
  isOneOff: z.literal(true).optional(),
});

const pendingPushSchema = z.object({
  id: z.string(),
  state: sensorStateSchema,
  attemptCount: z.number(),
  nextAttemptAt: z.number(),
  /** Whether the hub may lack the sensor, or hold it with another unit. */
  requiresRegistration: z.boolean(),
  /** Why the push is no longer attempted. */
  failure: z.enum(['attemptsExhausted', 'rejected', 'entityConflict', 'entityDisabled']).nullable(),
});

const deliverySchema = z.object({
  /** The `id` of the delivered push. */
  pushId: z.string(),
  state: sensorStateSchema,
  deliveredAt: z.number(),
});

const readOutcomeSchema = z.enum([
  'read',
  'noData',
  'accessDenied',
  'readFailed',
  ...DEFERRAL_CODES,
  /** The reading is outside its metric's plausible range. */
  'outOfRange',
  /** The reading is a total of a date before the one that was last queued. */
  'earlierDate',
  /** A binding reads the metric's entity. */
  'entityBound',
]);

const readRecordSchema = z.object({
  outcome: readOutcomeSchema,
  /** While this stays equal, another read would give the same result. */
  fingerprint: z.string().optional(),
});

const queueSchema = z.object({
  /** Prefixes `push_id` on the hub, which shows which installation pushed a state. */
  installationId: z.string().nullable().catch(null),
  pushes: z.partialRecord(sensorKeySchema, pendingPushSchema).catch({}),
  /** Stored with the queue, so that no metric counts as read while its reading is in neither store. */
  reads: z.partialRecord(metricKeySchema, readRecordSchema).catch({}),
});

const deliveriesSchema = z.object({
  deliveries: z.partialRecord(sensorKeySchema, deliverySchema).catch({}),
});

export type SensorState = z.infer<typeof sensorStateSchema>;
export type PendingPush = z.infer<typeof pendingPushSchema>;
export type Delivery = z.infer<typeof deliverySchema>;
/** The result of reading one metric for a push. */
export type ReadOutcome = z.infer<typeof readOutcomeSchema>;
export type ReadRecord = z.infer<typeof readRecordSchema>;
export type QueueState = z.infer<typeof queueSchema>;
export type DeliveryState = z.infer<typeof deliveriesSchema>;

export interface PushStores {
  queueStore: PersistedStore<QueueState>;
  /** Separate from the queue, which is much smaller and is written twice as often. */
  deliveryStore: PersistedStore<DeliveryState>;
}

function convertVersion1Reading(
  { state, unit, value, sampleEnd, period, date }: Version1Reading,
  metricKey: MetricKey,
  { pushEnabled }: Version1Setting,
): SensorState {
  const attributes: SensorState['attributes'] = { sample_end: new Date(sampleEnd).toISOString() };
  if (period && metricKey === 'sleep_duration') {
    attributes.sleep_start = new Date(period.startTime).toISOString();
    attributes.sleep_end = new Date(period.endTime).toISOString();
  }
  return {
    value: Number(state),
    unit,
    attributes,
    catalogValue: value,
    day: period && date ? { date, startTime: period.startTime } : undefined,
    isOneOff: pushEnabled ? undefined : true,
  };
}

function migrateVersion1Queue(state: unknown): QueueState {
  const { settings } = version1MetricsSchema.parse(state);
  const pushes: QueueState['pushes'] = {};
  for (const key of METRIC_KEYS) {
    const { pendingPush, lastFailure } = settings[key];
    const reading = (pendingPush ?? lastFailure)?.reading;
    if (!reading) continue;
    pushes[key] = {
      id: pendingPush?.id ?? key,
      state: convertVersion1Reading(reading, key, settings[key]),
      attemptCount: pendingPush?.attemptCount ?? 0,
      nextAttemptAt: pendingPush?.nextAttemptAt ?? 0,
      requiresRegistration: true,
      // The entity of a held push is not owned, so the next attempt finds the conflict again.
      failure: lastFailure && lastFailure.reason !== 'foreignEntity' ? lastFailure.reason : null,
    };
  }
  return { installationId: null, pushes, reads: {} };
}

function migrateVersion1Deliveries(state: unknown): DeliveryState {
  const { settings } = version1MetricsSchema.parse(state);
  const deliveries: DeliveryState['deliveries'] = {};
  for (const key of METRIC_KEYS) {
    const { lastDelivery } = settings[key];
    if (!lastDelivery) continue;
    deliveries[key] = {
      // The hub's state has no push ID, so reconciliation sends the reading again.
      pushId: key,
      state: convertVersion1Reading(lastDelivery.reading, key, settings[key]),
      deliveredAt: lastDelivery.deliveredAt,
    };
  }
  return { deliveries };
}

export function createPushStores(storage: KeyValueStorage): PushStores {
  return {
    queueStore: createPersistedStore({
      storage,
      key: 'vitalume.pushQueue',
      schema: queueSchema,
      migrations: [migrateVersion1Queue],
    }),
    deliveryStore: createPersistedStore({
      storage,
      key: 'vitalume.deliveries',
      schema: deliveriesSchema,
      migrations: [migrateVersion1Deliveries],
    }),
  };
}
