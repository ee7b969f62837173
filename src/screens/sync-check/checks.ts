import { DEFERRAL_CODES } from '@/health/HealthStoreError';
import { HUB_ERROR_POLICIES, isHubErrorCode } from '@/hub/HubError';
import type { Localizer } from '@/i18n/localizer';
import type { PowerRestriction } from '@/runtime/Services';
import {
  describeStatus,
  formatLastSync,
  formatMetricNames,
  type StatusActionName,
} from '@/screens/sync-status/statusText';
import type { SyncRunSummary } from '@/stores/statusStore';
import {
  findMetricsWithStatus,
  isAwaitingRun,
  type SyncStatus,
  type SyncStatusCode,
} from '@/sync/status';
import { HOUR_MS } from '@/time/durations';

import { describeRun } from './runs';

/** iOS can postpone background work for a night, so a shorter gap is no sign of a fault. */
const MAX_BACKGROUND_GAP_MS = 12 * HOUR_MS;

export type CheckName =
  'hub' | 'token' | 'healthAccess' | 'readings' | 'background' | 'battery' | 'lastBackgroundSync';

export type CheckFix =
  | { type: 'statusAction'; actionName: StatusActionName }
  | { type: 'enableBackgroundSync' }
  | { type: 'openPowerSettings'; restriction: PowerRestriction };

export interface Check {
  /** `unknown` means that the app has no evidence either way. */
  result: 'passed' | 'failed' | 'unknown';
  detail: string;
  fix?: CheckFix;
}

export interface CheckInputs {
  status: SyncStatus;
  /** Newest first. */
  runs: readonly SyncRunSummary[];
  isBackgroundEnabled: boolean;
  backgroundAccess: 'granted' | 'denied' | 'unsupported' | undefined;
  hasRegistrationFailed: boolean;
  activeRestrictions: readonly PowerRestriction[] | undefined;
  platformName: 'ios' | 'android';
  now: number;
  localizer: Localizer;
}

function createStatusFix(actionName: StatusActionName | null): CheckFix | undefined {
  return actionName ? { type: 'statusAction', actionName } : undefined;
}

function createStatusFailure({ status, localizer }: CheckInputs): Check {
  const { title, hint, actionName } = describeStatus(status, localizer.translate);
  return { result: 'failed', detail: hint ?? title, fix: createStatusFix(actionName) };
}

function isTokenFailure({ code }: SyncStatus): boolean {
  return isHubErrorCode(code) && HUB_ERROR_POLICIES[code].action === 'updateToken';
}

function checkHub(inputs: CheckInputs): Check {
  const { status, now, localizer } = inputs;
  if (isTokenFailure(status)) {
    return { result: 'passed', detail: localizer.translate('syncCheck.details.hubResponds') };
  }
  if (isHubErrorCode(status.code)) return createStatusFailure(inputs);
  return {
    result: status.lastSyncAt === null ? 'unknown' : 'passed',
    detail: formatLastSync(status.lastSyncAt, now, localizer.translate),
  };
}

function checkToken(inputs: CheckInputs): Check {
  const { translate } = inputs.localizer;
  if (isTokenFailure(inputs.status)) return createStatusFailure(inputs);
  return checkHub(inputs).result === 'passed'
    ? { result: 'passed', detail: translate('syncCheck.details.tokenAccepted') }
    : { result: 'unknown', detail: translate('syncCheck.details.tokenUnchecked') };
}

function checkHealthAccess({ status, localizer: { translate } }: CheckInputs): Check {
  for (const code of ['accessDenied', 'readFailed', ...DEFERRAL_CODES] as const) {
    const metricKeys = findMetricsWithStatus(status, code);
    if (metricKeys.length === 0) continue;
    const { title, hint, actionName } = describeStatus({ ...status, code, metricKeys }, translate);
    return { result: 'failed', detail: hint ?? title, fix: createStatusFix(actionName) };
  }

  // HealthKit hides a denial, and returns no samples instead.
  const emptyKeys = findMetricsWithStatus(status, 'noData');
  if (emptyKeys.length > 0) {
    const detail = translate('syncCheck.details.noData', {
      metrics: formatMetricNames(emptyKeys, translate),
    });
    return { result: 'unknown', detail, fix: createStatusFix('openHealthSettings') };
  }
  return status.code === 'nothingEnabled'
    ? { result: 'unknown', detail: translate('syncCheck.details.notChecked') }
    : { result: 'passed', detail: translate('syncCheck.details.accessGranted') };
}

/** Returns a check only for a cause that none of the other checks covers. */
function checkReadings(inputs: CheckInputs): Check | null {
  const { status } = inputs;
  const coveredCodes: SyncStatusCode[] = [
    'upToDate',
    'noData',
    'accessDenied',
    'readFailed',
    ...DEFERRAL_CODES,
  ];
  const isCovered =
    isHubErrorCode(status.code) || coveredCodes.includes(status.code) || isAwaitingRun(status);
  return isCovered ? null : createStatusFailure(inputs);
}

function checkBackground(inputs: CheckInputs): Check {
  const { isBackgroundEnabled, backgroundAccess, hasRegistrationFailed } = inputs;
  const { translate } = inputs.localizer;
  const fix = { type: 'enableBackgroundSync' } as const;

  if (!isBackgroundEnabled) {
    return { result: 'failed', detail: translate('syncCheck.details.backgroundOff'), fix };
  }
  if (backgroundAccess === 'denied') {
    return {
      result: 'failed',
      detail: translate('syncCheck.details.backgroundDenied'),
      fix: createStatusFix('openHealthSettings'),
    };
  }
  if (hasRegistrationFailed) {
    return {
      result: 'failed',
      detail: translate('syncStatus.registrationFailed'),
      fix: createPowerFix(inputs),
    };
  }
  if (backgroundAccess === 'granted') {
    return { result: 'passed', detail: translate('syncCheck.details.backgroundOn') };
  }
  return {
    result: 'unknown',
    detail: translate(
      backgroundAccess ? 'syncCheck.details.backgroundUnsupported' : 'syncCheck.details.notChecked',
    ),
  };
}

function createPowerFix({ platformName }: CheckInputs): CheckFix {
  return {
    type: 'openPowerSettings',
    restriction: platformName === 'ios' ? 'backgroundRefresh' : 'batteryOptimization',
  };
}

function checkBattery({ activeRestrictions, localizer: { translate } }: CheckInputs): Check {
  if (!activeRestrictions) {
    return { result: 'unknown', detail: translate('syncCheck.details.notChecked') };
  }
  const [restriction] = activeRestrictions;
  if (!restriction) {
    return { result: 'passed', detail: translate('syncCheck.details.noRestrictions') };
  }
  return {
    result: 'failed',
    detail: translate(`syncCheck.restrictions.${restriction}`),
    fix: { type: 'openPowerSettings', restriction },
  };
}

function checkLastBackgroundSync(inputs: CheckInputs): Check {
  const { runs, now } = inputs;
  const { translate, formatDayAndTime } = inputs.localizer;
  const lastRun = runs.find(
    ({ isInBackground, trigger }) => isInBackground && trigger !== 'command',
  );
  const gapMs = now - ((lastRun ?? runs.at(-1))?.finishedAt ?? now);

  if (inputs.isBackgroundEnabled && gapMs > MAX_BACKGROUND_GAP_MS) {
    const detail = translate('syncCheck.details.backgroundStalled', {
      count: Math.floor(gapMs / HOUR_MS),
    });
    return { result: 'failed', detail, fix: createPowerFix(inputs) };
  }
  if (!lastRun) {
    return { result: 'unknown', detail: translate('syncCheck.details.noBackgroundRun') };
  }

  const { outcome, text } = describeRun(lastRun, translate);
  return {
    result: outcome === 'complete' ? 'passed' : 'unknown',
    detail: `${formatDayAndTime(lastRun.finishedAt, now)} · ${text}`,
  };
}

/** Returns the answers to "why is my hub not up to date?", in the order of the data's path. */
export function createChecks(inputs: CheckInputs): (Check & { name: CheckName })[] {
  const checks: [CheckName, Check | null][] = [
    ['hub', checkHub(inputs)],
    ['token', checkToken(inputs)],
    ['healthAccess', checkHealthAccess(inputs)],
    ['readings', checkReadings(inputs)],
    ['background', checkBackground(inputs)],
    ['battery', checkBattery(inputs)],
    ['lastBackgroundSync', checkLastBackgroundSync(inputs)],
  ];
  return checks.flatMap(([name, check]) => (check ? { ...check, name } : []));
}
