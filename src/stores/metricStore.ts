import { z } from 'zod';

import { getDefaultEntityId } from '@/hub/entityId';
import {
  createMetricRecord,
  METRIC_KEYS,
  type MetricKey,
  metricKeySchema,
} from '@/metrics/catalog';
import { createSensorRecord, type SensorDef } from '@/metrics/sensors';
import type { Clock } from '@/time/clock';

import { createPersistedStore, type PersistedStore } from './persistedStore';
import type { KeyValueStorage } from './storage';
import { version1MetricsSchema } from './version1';

const ownershipSchema = z.enum([
  /** The entity was absent when this installation first used it, or holds a state from here. */
  'owned',
  /** The user has allowed overwriting the entity. A delivery makes it `owned`. */
  'claimed',
  /** The entity held a state from elsewhere. Only the user's answer changes this. */
  'foreign',
]);

function createEntityIdSchema({ key }: SensorDef): z.ZodType<string> {
  return z.string().catch(getDefaultEntityId(key, null));
}

const entityIdsSchema = z.object(createSensorRecord(createEntityIdSchema));

const schema = z.object({
  /** Distinguishes this user's entities from those of others in the household. */
  personName: z.string().nullable().catch(null),
  /** When each metric whose push is on was enabled. */
  enabledTimes: z.partialRecord(metricKeySchema, z.number()).catch({}),
  entityIds: entityIdsSchema.catch(entityIdsSchema.parse({})),
  /** Keyed by entity ID. An entity without an entry is looked up on the hub before a push. */
  entityOwnership: z.record(z.string(), ownershipSchema).catch({}),
});

export type EntityOwnership = z.infer<typeof ownershipSchema>;
export type MetricState = z.infer<typeof schema>;
export type MetricStore = PersistedStore<MetricState>;

function migrateVersion1(state: unknown, now: number): MetricState {
  const { personName, settings, pushedEntityIds } = version1MetricsSchema.parse(state);
  const enabledKeys = METRIC_KEYS.filter((key) => settings[key].pushEnabled);
  return {
    personName,
    enabledTimes: Object.fromEntries(enabledKeys.map((key) => [key, now])),
    entityIds: {
      ...createSensorRecord(({ key }) => getDefaultEntityId(key, personName)),
      ...createMetricRecord((key) => settings[key].entityId),
    },
    entityOwnership: Object.fromEntries(pushedEntityIds.map((entityId) => [entityId, 'owned'])),
  };
}

export function createMetricStore(storage: KeyValueStorage, clock: Clock): MetricStore {
  const migrations = [(state: unknown) => migrateVersion1(state, clock.getTime())];
  return createPersistedStore({ storage, key: 'vitalume.metrics', schema, migrations });
}

export function isPushEnabled({ enabledTimes }: MetricState, metricKey: MetricKey): boolean {
  return enabledTimes[metricKey] !== undefined;
}

/** Returns whether this installation may write the entity and its statistic. */
export function canWriteEntity({ entityOwnership }: MetricState, entityId: string): boolean {
  return entityOwnership[entityId] === 'owned' || entityOwnership[entityId] === 'claimed';
}
