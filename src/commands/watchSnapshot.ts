import { max } from 'd3-array';

import { isFeatureAllowed } from '@/billing/features';
import { isDeferralCode } from '@/health/HealthStoreError';
import type { Localizer } from '@/i18n/localizer';
import type { PlainTranslationKey } from '@/i18n/translation';
import { getMetric, METRIC_KEYS, type MetricDef, type MetricKey } from '@/metrics/catalog';
import type { Reading } from '@/metrics/Reading';
import { getLocalDay } from '@/sync/push/sensorStates';
import { isAwaitingRun } from '@/sync/status';

import type { CommandContext } from './CommandContext';
import { queryReadingResult, type ReadErrorCode } from './latestReading';
import { createStatusReply } from './replies';
import type { WatchRow, WatchSnapshot } from './watchSnapshotSchema';

export interface WatchReading {
  metric: MetricDef;
  /** After a temporary error, the reading that the watch showed before. */
  reading: Pick<Reading, 'value' | 'sampleEnd'> | null;
  errorCode: ReadErrorCode | 'proRequired' | null;
  fingerprint?: string;
}

function getSavedReading(
  { watchReadingStore, clock }: CommandContext,
  metric: MetricDef,
): WatchReading['reading'] {
  const reading = watchReadingStore
    .getState()
    .readings.find(({ metricKey }) => metricKey === metric.key);
  const midnight = getLocalDay(clock.getTime(), clock.getTimeZone()).startTime;
  const isEarlierTotal =
    reading && metric.aggregation === 'daily_sum' && reading.sampleEnd < midnight;
  return isEarlierTotal ? { value: 0, sampleEnd: midnight } : (reading ?? null);
}

async function queryWatchReading(
  context: CommandContext,
  metric: MetricDef,
): Promise<WatchReading> {
  if (!isFeatureAllowed(metric.key, context.isPro)) {
    return { metric, reading: null, errorCode: 'proRequired' };
  }

  // Health Connect limits the number of queries, so an unchanged metric is not read again.
  const fingerprint = context.pushQueue.getState().reads[metric.key]?.fingerprint;
  if (
    fingerprint &&
    fingerprint === context.watchReadingStore.getState().fingerprints[metric.key]
  ) {
    return { metric, reading: getSavedReading(context, metric), errorCode: null, fingerprint };
  }

  const { reading, errorCode } = await queryReadingResult(context, metric);
  if (reading || errorCode === 'noData') return { metric, reading, errorCode, fingerprint };
  return {
    metric,
    reading: errorCode === 'accessDenied' ? null : getSavedReading(context, metric),
    errorCode,
  };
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
  const state = {
    readings: watchReadings.flatMap(({ metric, reading }) =>
      reading ? { metricKey: metric.key, value: reading.value, sampleEnd: reading.sampleEnd } : [],
    ),
    fingerprints: Object.fromEntries(
      watchReadings.map(({ metric, fingerprint }) => [metric.key, fingerprint]),
    ),
  };
  if (JSON.stringify(state) === JSON.stringify(watchReadingStore.getState())) return;
  watchReadingStore.setState(state);
  await watchReadingStore.saveState();
}

const PLACEHOLDER_KEYS = {
  noData: 'common.noData',
  accessDenied: 'common.noAccess',
  proRequired: 'watch.face.proRequired',
  deviceLocked: 'watch.face.unavailable',
  deferred: 'watch.face.unavailable',
  readFailed: 'watch.face.unavailable',
} as const satisfies Record<string, PlainTranslationKey>;

function createRow(
  { metric, reading, errorCode }: WatchReading,
  { translate, formatValueParts }: Localizer,
): WatchRow {
  return {
    metricKey: metric.key,
    category: metric.category,
    title: translate(metric.key === 'sleep_duration' ? 'watch.face.sleepTitle' : metric.labelKey),
    valueParts: reading ? formatValueParts(metric, reading.value) : [],
    placeholder: reading ? null : translate(PLACEHOLDER_KEYS[errorCode ?? 'noData']),
    sampleEnd: reading?.sampleEnd ?? null,
  };
}

/** The watch prefers the notice to the message of a failed reply, which is in Siri's language. */
function createNotice(context: CommandContext, readings: WatchReading[]): string | null {
  const { translate } = context.localizer;
  if (!context.canSync) return translate('replies.errors.notConnected');

  const status = context.status.getStatus();
  const hasCause = !['upToDate', 'noData', 'nothingEnabled'].includes(status.code);
  if (hasCause && !isAwaitingRun(status)) return createStatusReply(status, translate).message;

  const deferral = readings.map(({ errorCode }) => errorCode).find(isDeferralCode);
  if (deferral) return translate(`replies.errors.${deferral}`);
  return readings.length === 0 ? translate('watch.face.noMetrics') : null;
}

export function createWatchSnapshot(
  context: CommandContext,
  readings: WatchReading[],
): WatchSnapshot {
  const { localizer, pushQueue, clock, isDemo } = context;
  const { translate, locale } = localizer;
  const { deliveries } = pushQueue.getState();
  return {
    version: 1,
    generatedAt: clock.getTime(),
    languageTag: locale.languageTag,
    isDemo,
    lastPushAt: max(METRIC_KEYS, (key) => deliveries[key]?.deliveredAt) ?? null,
    notice: createNotice(context, readings),
    rows: readings.map((reading) => createRow(reading, localizer)),
    labels: {
      lastPush: translate('watch.face.lastPush'),
      neverPushed: translate('watch.face.neverPushed'),
      syncNow: translate('common.syncNow'),
      syncing: translate('common.syncing'),
      phoneUnreachable: translate('native.watch.phoneUnreachable'),
      demoData: translate('common.demoData'),
    },
  };
}
