import { z } from 'zod';

import { cursorSchema } from './cursor';
import {
  type PulledReading,
  pulledReadingSchema,
  type ReadingUpdate,
  resolveUpdates,
} from './pulledReadings';
import { type BindingSettings, bindingSettingsSchema } from './settings';
import { sourceRoleSchema } from './sourceChanges';

export const MAX_RECENT_READING_COUNT = 30;
/** More readings of one status than this share one log row. */
const MAX_LISTED_READING_COUNT = 10;

/** A number of readings, with the newest `MAX_LISTED_READING_COUNT` of them in ascending order. */
const readingCountSchema = z.object({ count: z.number(), readings: z.array(pulledReadingSchema) });
const readingSummarySchema = z.object({
  accepted: readingCountSchema,
  skipped: readingCountSchema,
});

export const bindingSchema = bindingSettingsSchema.extend({
  /** Null until the first pull. */
  cursor: cursorSchema.nullable(),
  /** The time from which the first pull reads history. Null to start with the current state. */
  historyStartTime: z.number().nullable(),
  disabledAt: z.number().nullable(),
  /** Newest first. An accepted reading is listed only after its sample was written. */
  recentReadings: z.array(pulledReadingSchema),
  /** Stored with the cursor and logged when the pull ends, so that process death loses no row. */
  unloggedReadings: readingSummarySchema,
  /** The sources that the hub lacked at the last pull. */
  missingRoles: z.array(sourceRoleSchema),
  unavailableRoles: z.array(sourceRoleSchema),
  /** Whether the last pull left history unread, or a change that waits to be paired. */
  hasUnreadChanges: z.boolean(),
  /** The condition that stopped the last pull. */
  error: z
    .enum([
      'entityMissing',
      'hubFailed',
      'historyFailed',
      'accessDenied',
      'deferred',
      'writeFailed',
    ])
    .nullable(),
});

export type Binding = z.infer<typeof bindingSchema>;
export type BindingError = NonNullable<Binding['error']>;
export type ReadingSummary = z.infer<typeof readingSummarySchema>;

export const EMPTY_SUMMARY: ReadingSummary = {
  accepted: { count: 0, readings: [] },
  skipped: { count: 0, readings: [] },
};

export function createBinding(settings: BindingSettings, historyStartTime: number | null): Binding {
  return {
    ...settings,
    cursor: null,
    historyStartTime,
    disabledAt: null,
    recentReadings: [],
    unloggedReadings: EMPTY_SUMMARY,
    missingRoles: [],
    unavailableRoles: [],
    hasUnreadChanges: true,
    error: null,
  };
}

function addToSummary(summary: ReadingSummary, updates: ReadingUpdate[]): ReadingSummary {
  function addReadings(status: PulledReading['status']): ReadingSummary['accepted'] {
    const readings = resolveUpdates(updates).filter((reading) => reading.status === status);
    return {
      count: summary[status].count + readings.length,
      readings: [...summary[status].readings, ...readings].slice(-MAX_LISTED_READING_COUNT),
    };
  }
  return { accepted: addReadings('accepted'), skipped: addReadings('skipped') };
}

/** Records `updates` after they were applied to the health store. */
export function recordUpdates(binding: Binding, updates: ReadingUpdate[]): Binding {
  if (updates.length === 0) return binding;
  return {
    ...binding,
    recentReadings: resolveUpdates([...binding.recentReadings, ...updates])
      .sort((first, second) => second.endTime - first.endTime)
      .slice(0, MAX_RECENT_READING_COUNT),
    unloggedReadings: addToSummary(binding.unloggedReadings, updates),
  };
}

/** Returns whether `update` repeats a recent reading, or would undo one that the user has saved. */
export function isRecorded({ recentReadings, cursor }: Binding, update: ReadingUpdate): boolean {
  const reading = recentReadings.find(({ id }) => id === update.id);
  if (!reading) return false;
  if (reading.isOverride && update.status !== 'accepted') return true;
  return (
    !cursor?.unconfirmedIds.includes(update.id) &&
    update.status === reading.status &&
    update.value === reading.value &&
    update.diastolicValue === reading.diastolicValue &&
    update.startTime === reading.startTime &&
    update.endTime === reading.endTime
  );
}

/** Returns whether applying `update` writes a sample, or deletes one that can exist. */
export function affectsSample({ recentReadings, cursor }: Binding, update: ReadingUpdate): boolean {
  if (update.status !== 'skipped' || cursor?.unconfirmedIds.includes(update.id)) return true;
  return recentReadings.some(({ id, status }) => id === update.id && status === 'accepted');
}
