import { z } from 'zod';

import { valueRangeSchema } from './settings';
import { numericStateSchema } from './sourceUnits';

export const hubValueSchema = z.object({
  primaryState: numericStateSchema.nullable(),
  diastolicState: numericStateSchema.nullable(),
});

const skipReasonSchema = z.object({
  code: z.enum([
    'outOfRange',
    'outsideAcceptedRange',
    'weightJump',
    'pressureOrder',
    'incompleteReading',
    'unconvertibleUnit',
    'invalidSample',
  ]),
  /** The violated range, in the catalog unit. */
  range: valueRangeSchema.optional(),
  /** The unit that could not be converted. */
  unit: z.string().optional(),
});

export const acceptedReadingSchema = z.object({
  status: z.literal('accepted'),
  /** The time of the measurement's first value. A later reading with this ID replaces this one. */
  id: z.number(),
  hubValue: hubValueSchema,
  /** In the catalog unit. For a total, the increase. */
  value: z.number(),
  diastolicValue: z.number().optional(),
  startTime: z.number(),
  endTime: z.number(),
  /** Whether the user saved the reading although it was skipped. */
  isOverride: z.boolean().optional(),
});

const skippedReadingSchema = acceptedReadingSchema.extend({
  status: z.literal('skipped'),
  value: z.number().nullable(),
  skipReason: skipReasonSchema,
});

const retractionSchema = z.object({ status: z.literal('retracted'), id: z.number() });

export const pulledReadingSchema = z.union([acceptedReadingSchema, skippedReadingSchema]);
export const readingUpdateSchema = z.union([pulledReadingSchema, retractionSchema]);

/** The numeric states of a binding's entities at one time, in the entities' own units. */
export type HubValue = z.infer<typeof hubValueSchema>;
export type SkipReason = z.infer<typeof skipReasonSchema>;
/** A reading that is one sample in the health store. */
export type AcceptedReading = z.infer<typeof acceptedReadingSchema>;
export type SkippedReading = z.infer<typeof skippedReadingSchema>;
export type PulledReading = AcceptedReading | SkippedReading;
/** Adds, replaces or retracts the reading that has its `id`. */
export type ReadingUpdate = z.infer<typeof readingUpdateSchema>;

/** Keeps the last update of each ID, at the position of the first. */
export function mergeUpdates(updates: ReadingUpdate[]): ReadingUpdate[] {
  return [...new Map(updates.map((update) => [update.id, update])).values()];
}

/** Returns the readings that remain after `updates` are applied in order. */
export function resolveUpdates(updates: ReadingUpdate[]): PulledReading[] {
  return mergeUpdates(updates).filter((update) => update.status !== 'retracted');
}
