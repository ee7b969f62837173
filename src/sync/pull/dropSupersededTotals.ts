import { groups } from 'd3-array';

import type { BindingSettings, PullCandidate } from '@/stores/bindingStore';
import { getLocalDate } from '@/time/days';

import { convertCandidate } from './convertCandidate';

/**
 * Each value of a total replaces that day's sample, so the values before the last writable one are
 * not worth a write. A day's first value stays, because it shows that the sensor has reset.
 */
export function dropSupersededTotals(
  binding: BindingSettings,
  candidates: PullCandidate[],
  timeZone: string,
): PullCandidate[] {
  const days = groups(candidates, ({ primary }) => getLocalDate(primary.changedAt, timeZone));
  return days.flatMap(([, dayCandidates]) => {
    const lastWritableIndex = dayCandidates.findLastIndex((candidate) => {
      const converted = convertCandidate(binding, candidate);
      return converted.skipReason === null && converted.value > 0;
    });
    return dayCandidates.filter((_, index) => index === 0 || index >= lastWritableIndex);
  });
}
