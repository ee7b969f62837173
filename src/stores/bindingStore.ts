import { z } from 'zod';

import { type MetricKey, metricKeySchema } from '@/metrics/catalog';

import { createListSchema, createPersistedStore, type PersistedStore } from './persistedStore';
import type { KeyValueStorage } from './storage';

export const bindingSettingsSchema = z.object({
  id: z.string(),
  name: z.string(),
  entityId: z.string(),
  /** Set when `metricKey` is `blood_pressure_systolic`, whose binding writes both values. */
  diastolicEntityId: z.string().nullable(),
  metricKey: metricKeySchema,
  /** The entity's unit when the binding was saved; empty when it had none. */
  sourceUnit: z.string(),
  /** With `offset`, converts from `sourceUnit` to the metric's catalog unit. */
  factor: z.number(),
  offset: z.number(),
  /** In the catalog unit. Values outside it are skipped, as another person's on a shared scale. */
  acceptedRange: z.object({ min: z.number(), max: z.number() }).nullable(),
  enabled: z.boolean(),
});

const numericStateSchema = z.object({ value: z.number(), unit: z.string(), changedAt: z.number() });

const cursorSchema = z.object({
  primary: numericStateSchema,
  diastolic: numericStateSchema.nullable(),
});

const bindingSchema = bindingSettingsSchema.extend({
  /** The last numeric state that was processed. */
  cursor: cursorSchema.nullable().catch(null),
  /** Where history is read from while there is no cursor, as for a scale that was unavailable. */
  historyStartTime: z.number().nullable().catch(null),
  /** What happened to the last new value, and that value's time. */
  lastResult: z
    .object({
      outcome: z.enum([
        'saved',
        'outOfRange',
        'outsideAcceptedRange',
        'unconvertibleUnit',
        'invalidSample',
      ]),
      at: z.number(),
    })
    .nullable()
    .catch(null),
  /** The condition that stopped the most recent pull. */
  error: z.enum(['entityMissing', 'noAccess', 'writeFailed']).nullable().catch(null),
});

const lastSampleSchema = z.object({
  /** The result of `getSourceKey`. */
  sourceKey: z.string(),
  syncIdentifier: z.string(),
  syncVersion: z.number(),
  /** On the hub's clock, which can be ahead of the phone's. */
  endTime: z.number(),
  /** The last accepted value, which is 0 after a total's sensor has reset. */
  value: z.number(),
  diastolicValue: z.number().optional(),
  /** The newest `last_changed` at which the entity still had the sample's value. */
  confirmedAt: z.number(),
  /** False from before the write until it succeeds, and after the binding's cursor is reset. */
  isWritten: z.boolean(),
});

const schema = z.object({
  bindings: createListSchema(bindingSchema),
  /** Kept when a binding is deleted, so that adding it again writes no duplicate. */
  lastSamples: createListSchema(lastSampleSchema),
});

/** The fields of a binding that the user edits. */
export type BindingSettings = z.infer<typeof bindingSettingsSchema>;
export type Binding = z.infer<typeof bindingSchema>;
/** An entity's state as a number, in the entity's own unit. */
export type NumericState = z.infer<typeof numericStateSchema>;
/** The numeric states of a binding's entities at one time. */
export type PullCandidate = z.infer<typeof cursorSchema>;
/** The newest sample written from one entity to one metric. */
export type LastSample = z.infer<typeof lastSampleSchema>;
export type BindingState = z.infer<typeof schema>;
export type BindingStore = PersistedStore<BindingState>;

export function createBindingStore(storage: KeyValueStorage): BindingStore {
  return createPersistedStore({ storage, key: 'vitalume.bindings', schema });
}

/** Returns a state updater that applies `change` to the binding with the ID `bindingId`. */
export function changeBinding(
  bindingId: string,
  change: Partial<Binding>,
): (state: BindingState) => Partial<BindingState> {
  return ({ bindings }) => ({
    bindings: bindings.map((binding) =>
      binding.id === bindingId ? { ...binding, ...change } : binding,
    ),
  });
}

export function getSourceKey({ entityId, metricKey }: BindingSettings): string {
  return `${entityId}:${metricKey}`;
}

export function getBoundEntityIds({ entityId, diastolicEntityId }: BindingSettings): string[] {
  return diastolicEntityId === null ? [entityId] : [entityId, diastolicEntityId];
}

export function getBoundMetricKeys({ metricKey, diastolicEntityId }: BindingSettings): MetricKey[] {
  return diastolicEntityId === null ? [metricKey] : [metricKey, 'blood_pressure_diastolic'];
}
