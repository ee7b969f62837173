import { z } from 'zod';

import { getMetric, type MetricKey, metricKeySchema } from '@/metrics/catalog';

export const MAX_BINDING_NAME_LENGTH = 60;

/** Control characters, line separators, and the marks that override the direction of text. */
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/gu;

export const valueRangeSchema = z.object({ min: z.number(), max: z.number() });

const timeSourceSchema = z.union([
  z.object({ entityId: z.string() }),
  z.object({ attributeName: z.string() }),
]);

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
  acceptedRange: valueRangeSchema.nullable(),
  /** A timestamp sensor, or an attribute of `entityId`, that holds the measurement time. */
  timeSource: timeSourceSchema.optional(),
  /** For a total: each state is one amount, such as a sip, and not a running sum. */
  reportsAmounts: z.boolean().optional(),
  enabled: z.boolean(),
});

/** The fields of a binding that the user edits. */
export type BindingSettings = z.infer<typeof bindingSettingsSchema>;
export type TimeSource = z.infer<typeof timeSourceSchema>;

/** Selects the rule that turns a binding's readings into samples. */
export type BindingKind = 'weighIn' | 'measurement' | 'total' | 'amount' | 'sleep';

export function getBindingKind({
  metricKey,
  reportsAmounts,
}: Pick<BindingSettings, 'metricKey' | 'reportsAmounts'>): BindingKind {
  const { aggregation, category } = getMetric(metricKey);
  if (aggregation === 'sleep_session') return 'sleep';
  if (aggregation === 'daily_sum') return reportsAmounts ? 'amount' : 'total';
  return category === 'body' ? 'weighIn' : 'measurement';
}

export function getSourceKey({ entityId, metricKey }: BindingSettings): string {
  return `${entityId}:${metricKey}`;
}

/** Returns the entities whose values the binding writes. */
export function getBoundEntityIds({ entityId, diastolicEntityId }: BindingSettings): string[] {
  return diastolicEntityId === null ? [entityId] : [entityId, diastolicEntityId];
}

export function getBoundMetricKeys({ metricKey, diastolicEntityId }: BindingSettings): MetricKey[] {
  return diastolicEntityId === null ? [metricKey] : [metricKey, 'blood_pressure_diastolic'];
}

/** Returns `name` as one line of at most `MAX_BINDING_NAME_LENGTH` code points. */
export function sanitizeBindingName(name: string): string {
  const line = name.replace(CONTROL_CHARACTER_PATTERN, ' ').replace(/\s+/g, ' ').trim();
  return [...line].slice(0, MAX_BINDING_NAME_LENGTH).join('').trimEnd();
}
