import { SECOND_MS } from '@/time/durations';

import { findSkipReason } from '../conversion';
import {
  type ConvertedReading,
  createAcceptedReading,
  createSkippedReading,
  type RuleContext,
  type RuleResult,
  type RuleState,
} from './rule';

/** Keeps a sensor that changes every second from filling the health store. */
const MIN_SAMPLE_GAP_MS = 30 * SECOND_MS;

/** Each value is a sample. One within `MIN_SAMPLE_GAP_MS` of a sample replaces its value. */
export function applyMeasurementRule(
  state: RuleState,
  reading: ConvertedReading,
  { settings }: RuleContext,
): RuleResult {
  const skipReason = findSkipReason(settings, reading);
  if (skipReason) return { state, updates: [createSkippedReading(reading, skipReason)] };

  const { measuredAt } = reading;
  const previousSample = state.lastSample;
  const isRateLimited =
    previousSample && Math.abs(measuredAt - previousSample.endTime) < MIN_SAMPLE_GAP_MS;
  const lastSample = createAcceptedReading(
    settings.metricKey,
    reading,
    isRateLimited ? previousSample : { id: measuredAt, endTime: measuredAt },
  );
  return { state: { lastSample }, updates: [lastSample] };
}
