import { z } from 'zod';

import { metricKeySchema } from '@/metrics/catalog';
import { unitSchema } from '@/metrics/sensors';

import type { KeyValueStorage } from './storage';

/** The stores that have been split since version 1, with the keys that now hold their other parts. */
const SPLIT_KEYS = {
  'vitalume.metrics': ['vitalume.pushQueue', 'vitalume.deliveries'],
  'vitalume.status': ['vitalume.runs'],
};

const readingSchema = z.object({
  value: z.number(),
  state: z.string(),
  unit: unitSchema,
  sampleEnd: z.number(),
  period: z.object({ startTime: z.number(), endTime: z.number() }).nullable(),
  date: z.string().nullable(),
});

const settingSchema = z.object({
  pushEnabled: z.boolean(),
  entityId: z.string(),
  pendingPush: z
    .object({
      id: z.string(),
      reading: readingSchema,
      attemptCount: z.number(),
      nextAttemptAt: z.number(),
    })
    .nullable(),
  lastDelivery: z.object({ reading: readingSchema, deliveredAt: z.number() }).nullable(),
  lastFailure: z
    .object({
      reading: readingSchema,
      reason: z.enum(['attemptsExhausted', 'rejected', 'foreignEntity']),
    })
    .nullable(),
});

/** Version 1 of `vitalume.metrics`, which also held the push queue and the deliveries. */
export const version1MetricsSchema = z.object({
  personName: z.string().nullable(),
  settings: z.record(metricKeySchema, settingSchema),
  pushedEntityIds: z.array(z.string()),
});

export type Version1Reading = z.infer<typeof readingSchema>;
export type Version1Setting = z.infer<typeof settingSchema>;

/**
 * Copies each split store of version 1 to its new keys, whose migrations then take their parts. It
 * runs before the stores load, and can be repeated after an interruption.
 */
export async function copySplitStores(storage: KeyValueStorage): Promise<void> {
  for (const [sourceKey, targetKeys] of Object.entries(SPLIT_KEYS)) {
    const text = await storage.getItem(sourceKey);
    if (!text?.startsWith('{"version":1,')) continue;
    for (const targetKey of targetKeys) await storage.setItem(targetKey, text);
  }
}
