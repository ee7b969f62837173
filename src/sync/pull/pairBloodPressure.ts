import { sort } from 'd3-array';

import type { NumericState, PullCandidate } from '@/stores/bindingStore';
import { SECOND_MS } from '@/time/durations';

/** A cuff's integration updates its two entities one after the other, within this time. */
const PAIRING_WINDOW_MS = 5 * SECOND_MS;

/** Returns one candidate per change of either entity, with the other entity's state at that time. */
export function pairBloodPressure(
  systolicStates: NumericState[],
  diastolicStates: NumericState[],
  cursor: PullCandidate | null,
): PullCandidate[] {
  const changeTimes = sort([...systolicStates, ...diastolicStates].map((state) => state.changedAt));
  const readingTimes = changeTimes.filter(
    (time, index) => (changeTimes[index + 1] ?? Infinity) - time > PAIRING_WINDOW_MS,
  );

  return readingTimes.flatMap((time) => {
    const isKnownAtTime = (state: NumericState): boolean => state.changedAt <= time;
    const primary = systolicStates.findLast(isKnownAtTime) ?? cursor?.primary;
    const diastolic = diastolicStates.findLast(isKnownAtTime) ?? cursor?.diastolic;
    return primary && diastolic ? [{ primary, diastolic }] : [];
  });
}
