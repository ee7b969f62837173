import { z } from 'zod';

import { getMetric, type MetricKey } from '@/metrics/catalog';
import { MINUTE_MS } from '@/time/durations';

import type { CatalogValue } from '../conversion';
import {
  type AcceptedReading,
  acceptedReadingSchema,
  type ReadingUpdate,
  type SkippedReading,
  type SkipReason,
} from '../pulledReadings';
import type { SensorReading } from '../sensorReadings';
import type { BindingSettings } from '../settings';

const weighInSchema = z.object({
  id: z.number(),
  lastValueTime: z.number(),
  highestValue: z.number(),
});

const counterSchema = z.object({
  value: z.number(),
  changedAt: z.number(),
  /** The highest value since the last reset. Only what exceeds it is an increase. */
  highestValue: z.number(),
});

export const ruleStateSchema = z.object({
  /** The newest sample that a later value can still replace. */
  lastSample: acceptedReadingSchema.optional(),
  /** When a sleep sensor last reported the length of `lastSample`. */
  sleepChangedAt: z.number().optional(),
  acceptedWeighIn: weighInSchema.optional(),
  skippedWeighIn: weighInSchema.optional(),
  /** The user's weight before `acceptedWeighIn`. */
  referenceWeight: z.object({ value: z.number(), endTime: z.number() }).optional(),
  /** The last accepted state of a total's sensor. */
  counter: counterSchema.optional(),
  /** A total's previous value, when it was skipped as an implausible increase. */
  outlierValue: z.number().optional(),
  /** A reset of the counter that the return of its previous value would undo. */
  lastReset: z
    .object({
      resetAt: z.number(),
      previousCounter: counterSchema,
      samples: z.array(acceptedReadingSchema),
    })
    .optional(),
});

/** What a rule needs to continue with the next reading. Each rule uses only its own fields. */
export type RuleState = z.infer<typeof ruleStateSchema>;
/** Consecutive values of a scale that are one measurement. */
export type WeighIn = z.infer<typeof weighInSchema>;
export type Counter = z.infer<typeof counterSchema>;

export interface ConvertedReading extends SensorReading, CatalogValue {
  /** Whether the hub restored this value when it started. Only a total's rule receives those. */
  isRestored: boolean;
}

export interface RuleContext {
  settings: BindingSettings;
  /** The hub's time zone, in which its sensors start a new date. */
  timeZone: string;
}

export interface RuleResult {
  state: RuleState;
  updates: ReadingUpdate[];
}

/**
 * Turns one reading into samples. The result depends on the arguments alone, so the samples are the
 * same however a sensor's history is divided among pulls.
 */
export type Rule = (
  state: RuleState,
  reading: ConvertedReading,
  context: RuleContext,
) => RuleResult;

/** Returns the samples that the rule can still replace or retract. */
export function listOpenSamples({ lastSample, lastReset }: RuleState): AcceptedReading[] {
  return lastSample ? [lastSample] : (lastReset?.samples ?? []);
}

/** Returns the sample of `reading` at `endTime`. A session, such as sleep, lasts its value. */
export function createAcceptedReading(
  metricKey: MetricKey,
  { hubValue, value, diastolicValue }: Pick<AcceptedReading, 'hubValue' | keyof CatalogValue>,
  { id, endTime }: Pick<AcceptedReading, 'id' | 'endTime'>,
): AcceptedReading {
  const durationMs = getMetric(metricKey).kind === 'category' ? Math.round(value * MINUTE_MS) : 0;
  const startTime = endTime - durationMs;
  return { status: 'accepted', id, hubValue, value, diastolicValue, startTime, endTime };
}

export function createSkippedReading(
  reading: SensorReading & Pick<SkippedReading, keyof CatalogValue>,
  skipReason: SkipReason,
): SkippedReading {
  const { changedAt: id, measuredAt: endTime, hubValue, value, diastolicValue } = reading;
  return {
    status: 'skipped',
    id,
    hubValue,
    value,
    diastolicValue,
    startTime: endTime,
    endTime,
    skipReason,
  };
}
