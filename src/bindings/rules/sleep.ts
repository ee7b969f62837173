import { getCachedDayStart, getTimeAtHour, getTrailingDays } from '@/time/days';
import { HOUR_MS } from '@/time/durations';

import { findSkipReason } from '../conversion';
import type { AcceptedReading } from '../pulledReadings';
import {
  type ConvertedReading,
  createAcceptedReading,
  createSkippedReading,
  type RuleContext,
  type RuleResult,
  type RuleState,
} from './rule';

/** A mat that counts up during the night pauses for at most this long. */
const MAX_RISE_GAP_MS = 2 * HOUR_MS;
/** A value that differs from a sleep's length by more than this fraction is another sleep. */
const MAX_REVISION_FRACTION = 0.5;
/** A sleep can be revised until this hour of the date after its end. */
const REVISION_DEADLINE_HOUR = 3;

/** Each value is the length of a new sleep, or extends or revises the previous one. */
export function applySleepRule(
  state: RuleState,
  reading: ConvertedReading,
  { settings, timeZone }: RuleContext,
): RuleResult {
  if (reading.value === 0) return { state, updates: [] };
  const skipReason = findSkipReason(settings, reading);
  if (skipReason) return { state, updates: [createSkippedReading(reading, skipReason)] };

  const sample = createAcceptedReading(
    settings.metricKey,
    reading,
    identifySleep(state, reading, timeZone),
  );
  const isUnchanged = sample.id === state.lastSample?.id && sample.value === state.lastSample.value;
  return {
    state: { lastSample: sample, sleepChangedAt: reading.measuredAt },
    updates: isUnchanged ? [] : [sample],
  };
}

/** Returns the ID and the end of the sleep whose length `reading` reports. */
function identifySleep(
  { lastSample, sleepChangedAt }: RuleState,
  { value, measuredAt }: ConvertedReading,
  timeZone: string,
): Pick<AcceptedReading, 'id' | 'endTime'> {
  const newSleep = { id: measuredAt, endTime: measuredAt };
  if (!lastSample) return newSleep;

  const gapMs = measuredAt - (sleepChangedAt ?? lastSample.endTime);
  if (value > lastSample.value && Math.abs(gapMs) <= MAX_RISE_GAP_MS) {
    return { id: lastSample.id, endTime: measuredAt };
  }
  const isRevision =
    measuredAt >= lastSample.startTime &&
    measuredAt < getRevisionDeadline(lastSample.endTime, timeZone) &&
    Math.abs(value - lastSample.value) <= lastSample.value * MAX_REVISION_FRACTION;
  return isRevision ? lastSample : newSleep;
}

function getRevisionDeadline(endTime: number, timeZone: string): number {
  const nextDay = getTrailingDays(getCachedDayStart(endTime, timeZone, 1), 1, timeZone);
  return getTimeAtHour(nextDay, REVISION_DEADLINE_HOUR, timeZone);
}
