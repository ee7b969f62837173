import { max } from 'd3-array';

import { isDeferralCode } from '@/health/HealthStoreError';
import type { Localizer } from '@/i18n/localizer';
import type { PlainTranslationKey } from '@/i18n/translation';
import { isSyncPaused } from '@/stores/statusStore';

import type { CommandContext } from './CommandContext';
import { findSyncFailure } from './failureReplies';
import type { WatchReading } from './watchReadings';
import type { WatchRow, WatchSnapshot } from './watchSnapshotSchema';

const PLACEHOLDER_KEYS = {
  noData: 'common.noData',
  noAccess: 'common.noAccess',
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
    placeholder: !reading && errorCode ? translate(PLACEHOLDER_KEYS[errorCode]) : null,
    sampleEnd: reading?.sampleEnd ?? null,
  };
}

/** The watch prefers the notice to the message of a failed reply, which is in Siri's language. */
function createNotice(context: CommandContext, readings: WatchReading[]): string | null {
  const { translate } = context.localizer;
  if (!context.canSync) return translate('replies.errors.notConnected');

  const { hubStatus } = context.statusStore.getState();
  if (isSyncPaused(hubStatus)) return translate(`replies.errors.${hubStatus}`);

  const deferral = readings.map(({ errorCode }) => errorCode).find(isDeferralCode);
  if (deferral) return translate(`replies.errors.${deferral}`);

  const { lastResult } = context.activityStore.getState();
  const failure = lastResult && findSyncFailure(lastResult, translate);
  if (failure) return failure.message;
  return readings.length === 0 ? translate('watch.face.noMetrics') : null;
}

export function createWatchSnapshot(
  context: CommandContext,
  readings: WatchReading[],
): WatchSnapshot {
  const { localizer, metricStore, clock, isDemo } = context;
  const { translate, locale } = localizer;
  const settings = Object.values(metricStore.getState().settings);
  return {
    version: 1,
    generatedAt: clock.getTime(),
    languageTag: locale.languageTag,
    isDemo,
    lastPushAt: max(settings, ({ lastDelivery }) => lastDelivery?.deliveredAt) ?? null,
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
