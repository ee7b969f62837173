import { classifyReadError, type ReadFailure } from '@/health/HealthStoreError';
import { queryReading } from '@/health/queryReading';
import type { MetricDef } from '@/metrics/catalog';
import type { Reading } from '@/metrics/Reading';

import type { CommandContext } from './CommandContext';

export type ReadErrorCode = 'noData' | ReadFailure;

type ReadingResult =
  { reading: Reading; errorCode: null } | { reading: null; errorCode: ReadErrorCode };

/** Returns the reading that the dashboard shows, or the reason why there is none. */
export async function queryReadingResult(
  { healthStore, clock }: CommandContext,
  metric: MetricDef,
): Promise<ReadingResult> {
  try {
    const reading = await queryReading(healthStore, metric, clock);
    return reading ? { reading, errorCode: null } : { reading, errorCode: 'noData' };
  } catch (error) {
    return { reading: null, errorCode: classifyReadError(error) };
  }
}
