import {
  currentAppSource,
  type DateFilter,
  type FilterForSamples,
} from '@kingstinct/react-native-healthkit';

import type { SampleFilter } from '@/health/HealthStore';

/** Returns a filter for the samples that overlap `date`, bounds included. */
export function createQueryFilter(filter: SampleFilter, date?: DateFilter): FilterForSamples {
  // The library silently ignores a source that is not its own native object.
  return filter.excludesOwnSamples ? { date, NOT: [{ sources: [currentAppSource()] }] } : { date };
}
