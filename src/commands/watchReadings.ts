import { isFeatureAllowed } from '@/billing/features';
import { getMetric, type MetricDef, type MetricKey } from '@/metrics/catalog';
import type { Reading } from '@/metrics/Reading';

import type { CommandContext } from './CommandContext';
import { queryReadingResult, type ReadErrorCode } from './queryReadingResult';

export interface WatchReading {
  metric: MetricDef;
  /** After a temporary error, the reading that the watch showed before. */
  reading: Pick<Reading, 'value' | 'sampleEnd'> | null;
  errorCode: ReadErrorCode | 'proRequired' | null;
}

async function queryWatchReading(
  context: CommandContext,
  metric: MetricDef,
): Promise<WatchReading> {
  if (!isFeatureAllowed(metric.key, context.isPro)) {
    return { metric, reading: null, errorCode: 'proRequired' };
  }

  const { reading, errorCode } = await queryReadingResult(context, metric);
  if (reading || errorCode === 'noData' || errorCode === 'noAccess') {
    return { metric, reading, errorCode };
  }

  const { readings } = context.watchReadingStore.getState();
  const savedReading = readings.find(({ metricKey }) => metricKey === metric.key);
  return { metric, reading: savedReading ?? null, errorCode };
}

export async function queryWatchReadings(
  context: CommandContext,
  metricKeys: MetricKey[],
): Promise<WatchReading[]> {
  if (!context.canSync) return [];
  return Promise.all(metricKeys.map((key) => queryWatchReading(context, getMetric(key))));
}

export async function saveWatchReadings(
  { watchReadingStore }: CommandContext,
  watchReadings: WatchReading[],
): Promise<void> {
  const readings = watchReadings.flatMap(({ metric, reading }) =>
    reading ? { metricKey: metric.key, value: reading.value, sampleEnd: reading.sampleEnd } : [],
  );
  if (JSON.stringify(readings) === JSON.stringify(watchReadingStore.getState().readings)) return;
  watchReadingStore.setState({ readings });
  await watchReadingStore.saveState();
}
