import { z } from 'zod';

import { getDefaultEntityId } from '@/hub/entityId';
import { createMetricRecord, type MetricKey } from '@/metrics/catalog';

import { createListSchema, createPersistedStore, type PersistedStore } from './persistedStore';
import type { KeyValueStorage } from './storage';

const hubReadingSchema = z.object({
  /** In the metric's catalog unit. */
  value: z.number(),
  /** The entity's state: the value in `unit`, as a plain decimal. */
  state: z.string(),
  unit: z.string(),
  sampleEnd: z.number(),
  /** The local day of a total, or the sleep period. */
  period: z.object({ startTime: z.number(), endTime: z.number() }).nullable(),
  /** The local date of a total, as "yyyy-MM-dd". */
  date: z.string().nullable(),
});

const pendingPushSchema = z.object({
  id: z.string(),
  reading: hubReadingSchema,
  attemptCount: z.number(),
  nextAttemptAt: z.number(),
});

const settingSchema = z.object({
  pushEnabled: z.boolean(),
  entityId: z.string(),
  pendingPush: pendingPushSchema.nullable().catch(null),
  lastDelivery: z
    .object({ reading: hubReadingSchema, deliveredAt: z.number() })
    .nullable()
    .catch(null),
  /** The push that left the queue undelivered, until another is queued. */
  lastFailure: z
    .object({
      reading: hubReadingSchema,
      reason: z.enum(['attemptsExhausted', 'rejected', 'foreignEntity']),
    })
    .nullable()
    .catch(null),
  /** True from a delivery until a hub restart is detected. */
  isOnHub: z.boolean().catch(false),
  /** While true, a push is sent only if the hub has no entity with this ID. */
  needsEntityCheck: z.boolean().catch(false),
});

/** A reading in the form that the hub receives. */
export type HubReading = z.infer<typeof hubReadingSchema>;
export type PendingPush = z.infer<typeof pendingPushSchema>;
export type MetricSetting = z.infer<typeof settingSchema>;

export const EMPTY_PUSH_STATE = {
  pendingPush: null,
  lastDelivery: null,
  lastFailure: null,
  isOnHub: false,
  needsEntityCheck: false,
} satisfies Partial<MetricSetting>;

function createDefaultSetting(key: MetricKey): MetricSetting {
  return { pushEnabled: false, entityId: getDefaultEntityId(key, null), ...EMPTY_PUSH_STATE };
}

const schema = z.object({
  /** Distinguishes this user's entities from those of others in the household. */
  personName: z.string().nullable().catch(null),
  settings: z
    .object(createMetricRecord((key) => settingSchema.catch(createDefaultSetting(key))))
    .catch(createMetricRecord(createDefaultSetting)),
  /** Every entity to which this installation has delivered a state. */
  pushedEntityIds: createListSchema(z.string()),
});

export type MetricState = z.infer<typeof schema>;
export type MetricStore = PersistedStore<MetricState>;

/** Holds the settings and the push queue together, so that one write records a delivery. */
export function createMetricStore(storage: KeyValueStorage): MetricStore {
  return createPersistedStore({ storage, key: 'vitalume.metrics', schema });
}

/** Returns a state updater that applies `change` to the setting of the metric `key`. */
export function changeSetting(
  key: MetricKey,
  change: Partial<MetricSetting>,
): (state: MetricState) => Partial<MetricState> {
  return ({ settings }) => ({ settings: { ...settings, [key]: { ...settings[key], ...change } } });
}

type PushStatus = 'never' | 'ok' | 'failed' | 'pending';

export function getPushStatus(setting: MetricSetting): PushStatus {
  if (setting.pendingPush) return 'pending';
  if (setting.lastFailure) return 'failed';
  return setting.lastDelivery ? 'ok' : 'never';
}
