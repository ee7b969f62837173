import { z } from 'zod';

import { metricKeySchema } from '@/metrics/catalog';
import { METRIC_CATEGORIES } from '@/metrics/MetricProperties';

// Swift and Kotlin decode these schemas; a test compares their fields. Times are epoch
// milliseconds, and all text is translated.

/** A number and its unit. "7 h 24 min" has two parts; "8,432" has one with an empty unit. */
export const valuePartSchema = z.object({ number: z.string(), unit: z.string() });

export const watchRowSchema = z.object({
  metricKey: metricKeySchema,
  /** Selects the row's color and icon. */
  category: z.enum(METRIC_CATEGORIES),
  title: z.string(),
  /** Empty when there is no reading. */
  valueParts: z.array(valuePartSchema),
  /** Shown when `valueParts` is empty: "No data yet", "No access". */
  placeholder: z.string().nullable(),
  /** The watch formats the reading's age from it, so the age stays current between snapshots. */
  sampleEnd: z.number().nullable(),
});

export const watchLabelsSchema = z.object({
  /** Precedes the time of `lastPushAt`. */
  lastPush: z.string(),
  neverPushed: z.string(),
  syncNow: z.string(),
  syncing: z.string(),
  phoneUnreachable: z.string(),
  demoData: z.string(),
});

export const watchSnapshotSchema = z.object({
  version: z.literal(1),
  generatedAt: z.number(),
  /** The BCP 47 tag with which the watch formats times. */
  languageTag: z.string(),
  isDemo: z.boolean(),
  lastPushAt: z.number().nullable(),
  /** A condition that needs the user: not connected, token rejected, phone locked, no metrics. */
  notice: z.string().nullable(),
  rows: z.array(watchRowSchema).max(3),
  labels: watchLabelsSchema,
});

export type WatchRow = z.infer<typeof watchRowSchema>;
export type WatchSnapshot = z.infer<typeof watchSnapshotSchema>;
