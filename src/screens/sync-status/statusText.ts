import {
  HUB_ERROR_POLICIES,
  HubError,
  type HubErrorAction,
  type HubErrorCode,
  isHubErrorCode,
} from '@/hub/HubError';
import type { Translate } from '@/i18n/translation';
import { getMetric } from '@/metrics/catalog';
import { describeHubError } from '@/screens/shared/describeHubError';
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

function describeHubStatus(
  code: HubErrorCode,
  pendingCount: number,
  translate: Translate,
): StatusDescription {
  const { status, action: actionName } = HUB_ERROR_POLICIES[code];
  const tone = status === 'waiting' ? 'warning' : 'error';
  // The texts of these codes in `hubError` are written for a form.
  const hasOwnText =
    code === 'offline' ||
    code === 'unreachable' ||
    code === 'awayFromHome' ||
    code === 'unauthorized';
  const cause = hasOwnText
    ? translate(`syncStatus.hubCauses.${code}.title`)
    : translate(`hubError.${code}.title`);
  const hint = hasOwnText
    ? translate(`syncStatus.hubCauses.${code}.hint`)
    : describeHubError(new HubError(code), translate).hint;

  const showsCount = code === 'offline' || (status !== 'paused' && pendingCount > 0);
  const title = showsCount
    ? translate('syncStatus.withPending', { cause, count: pendingCount })
    : cause;
  return { tone, actionName, title, hint };
}

/** Returns what the screens say about `status`, and the one action that they offer. */
export function describeStatus(status: SyncStatus, translate: Translate): StatusDescription {
  const { code, metricKeys, isSyncing, pendingCount } = status;
  if (code === 'upToDate' || isAwaitingRun(status)) {
    const title = translate(isSyncing ? 'common.syncing' : 'syncStatus.upToDate');
    return { tone: 'success', actionName: null, title, hint: null };
  }
  if (isHubErrorCode(code)) return describeHubStatus(code, pendingCount, translate);

  const [metricKey] = metricKeys;
  const metric = metricKey ? translate(getMetric(metricKey).labelKey) : '';
  const otherCount = metricKeys.length - 1;
  const parameters = {
    count: metricKeys.length,
    metrics:
      otherCount > 0
        ? translate('syncStatus.metricAndOthers', { metric, count: otherCount })
        : metric,
  };
  return {
    ...PRESENTATIONS[code],
    title: translate(`syncStatus.causes.${code}.title`, parameters),
    hint: translate(`syncStatus.causes.${code}.hint`, parameters),
  };
}
