import {
  HUB_ERROR_POLICIES,
  HubError,
  type HubErrorAction,
  type HubErrorCode,
  isHubErrorCode,
} from '@/hub/HubError';
import { syncStatus } from '@/i18n/locales/en/syncStatus';
import type { Translate } from '@/i18n/translation';
import { getMetric, type MetricKey } from '@/metrics/catalog';
import { describeHubError } from '@/screens/shared/errorText';
import { isAwaitingRun, type SyncStatus, type SyncStatusCode } from '@/sync/status';
import type { Tone } from '@/theme/tokens';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/time/durations';

/** The caption is refreshed at this interval, so a smaller age is "just now". */
export const LAST_SYNC_RESOLUTION_MS = 10 * SECOND_MS;

const AGE_UNITS = [
  { name: 'days', durationMs: DAY_MS },
  { name: 'hours', durationMs: HOUR_MS },
  { name: 'minutes', durationMs: MINUTE_MS },
  { name: 'seconds', durationMs: SECOND_MS },
] as const;

export function formatLastSync(
  lastSyncAt: number | null,
  now: number,
  translate: Translate,
): string {
  if (lastSyncAt === null) return translate('syncStatus.lastSync.never');
  const ageMs = now - lastSyncAt;
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  if (!unit || ageMs < LAST_SYNC_RESOLUTION_MS) {
    return translate('syncStatus.lastSync.justNow');
  }
  return translate(`syncStatus.lastSync.${unit.name}`, {
    count: Math.floor(ageMs / unit.durationMs),
  });
}

export type StatusActionName =
  | HubErrorAction
  | 'openLog'
  | 'openMetric'
  | 'openMetrics'
  | 'openBindings'
  | 'openHealthSettings'
  | 'openPaywall'
  | 'resolveConflict';

interface StatusPresentation {
  tone: Tone;
  actionName: StatusActionName | null;
}

export interface StatusDescription extends StatusPresentation {
  title: string;
  /** Null when the hub is up to date, or a run is about to make it so. */
  hint: string | null;
}

const PRESENTATIONS: Record<
  Exclude<SyncStatusCode, HubErrorCode | 'upToDate'>,
  StatusPresentation
> = {
  storageFailed: { tone: 'error', actionName: 'retry' },
  unexpected: { tone: 'error', actionName: 'retry' },
  entityConflict: { tone: 'warning', actionName: 'resolveConflict' },
  failed: { tone: 'error', actionName: 'openLog' },
  readFailed: { tone: 'error', actionName: 'retry' },
  pending: { tone: 'warning', actionName: 'retry' },
  deviceLocked: { tone: 'warning', actionName: 'retry' },
  deferred: { tone: 'warning', actionName: 'retry' },
  accessDenied: { tone: 'warning', actionName: 'openHealthSettings' },
  outOfRange: { tone: 'warning', actionName: 'openMetric' },
  earlierDate: { tone: 'warning', actionName: 'openMetric' },
  entityBound: { tone: 'warning', actionName: 'openBindings' },
  entityDisabled: { tone: 'warning', actionName: 'openMetric' },
  proRequired: { tone: 'warning', actionName: 'openPaywall' },
  notSynced: { tone: 'neutral', actionName: 'retry' },
  noData: { tone: 'neutral', actionName: 'openHealthSettings' },
  nothingEnabled: { tone: 'neutral', actionName: 'openMetrics' },
};

/** The texts of these codes in `hubError` are written for a form. */
function hasStatusText(code: HubErrorCode): code is keyof typeof syncStatus.hubCauses {
  return code in syncStatus.hubCauses;
}

/** Returns a few words for a hub error, such as "Hub unreachable". */
export function formatHubCause(code: HubErrorCode, translate: Translate): string {
  return translate(
    hasStatusText(code) ? `syncStatus.hubCauses.${code}.title` : `hubError.${code}.title`,
  );
}

function describeHubStatus(
  code: HubErrorCode,
  pendingCount: number,
  translate: Translate,
): StatusDescription {
  const { status, action: actionName } = HUB_ERROR_POLICIES[code];
  const cause = formatHubCause(code, translate);
  const showsCount = code === 'offline' || (status !== 'paused' && pendingCount > 0);
  return {
    tone: status === 'waiting' ? 'warning' : 'error',
    actionName,
    title: showsCount ? translate('syncStatus.withPending', { cause, count: pendingCount }) : cause,
    hint: hasStatusText(code)
      ? translate(`syncStatus.hubCauses.${code}.hint`)
      : describeHubError(new HubError(code), translate).hint,
  };
}

/** Returns "Steps", or "Steps and 2 more". */
export function formatMetricNames(
  [firstKey, ...otherKeys]: readonly MetricKey[],
  translate: Translate,
): string {
  const metric = firstKey ? translate(getMetric(firstKey).labelKey) : '';
  return otherKeys.length > 0
    ? translate('syncStatus.metricAndOthers', { metric, count: otherKeys.length })
    : metric;
}

/** Returns what the screens say about `status`, and the one action that they offer. */
export function describeStatus(status: SyncStatus, translate: Translate): StatusDescription {
  const { code, metricKeys, isSyncing, pendingCount } = status;
  if (code === 'upToDate' || isAwaitingRun(status)) {
    const title = translate(isSyncing ? 'common.syncing' : 'syncStatus.upToDate');
    return { tone: 'success', actionName: null, title, hint: null };
  }
  if (isHubErrorCode(code)) return describeHubStatus(code, pendingCount, translate);

  const parameters = {
    count: metricKeys.length,
    metrics: formatMetricNames(metricKeys, translate),
  };
  return {
    ...PRESENTATIONS[code],
    title: translate(`syncStatus.causes.${code}.title`, parameters),
    hint: translate(`syncStatus.causes.${code}.hint`, parameters),
  };
}
