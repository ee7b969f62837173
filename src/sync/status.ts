import { sort } from 'd3-array';

import type { Binding } from '@/bindings/binding';
import { getBoundMetricKeys } from '@/bindings/settings';
import { DEFERRAL_CODES, type DeferralCode } from '@/health/HealthStoreError';
import {
  createMetricRecord,
  getMetric,
  METRIC_KEYS,
  type MetricDef,
  type MetricKey,
} from '@/metrics/catalog';
import { getSensorKeys } from '@/metrics/sensors';
import type { StopFunction } from '@/scheduling/subscriptions';
import { isPushEnabled, type MetricState } from '@/stores/metricStore';
import type { FailureCode, StatusState } from '@/stores/statusStore';

import type { SyncActivity, SyncDependencies } from './dependencies';
import { getPullStatus, type PullStatus } from './pull/pullBindings';
import type { PushState } from './push/pushQueue';
import { getActiveBindings, type MetricSelection } from './selection';

/** Why a metric or a binding is not up to date, most urgent first. */
const CAUSES = [
  'entityConflict',
  'failed',
  'readFailed',
  'pending',
  'deviceLocked',
  'deferred',
  'accessDenied',
  'outOfRange',
  'earlierDate',
  'entityBound',
  'entityDisabled',
  'proRequired',
  'notSynced',
] as const;

type Cause = (typeof CAUSES)[number];

/** `sent` means that the hub has confirmed the metric's current reading. */
export type PushStatus = Cause | 'sent' | 'noData' | 'off';

export type SyncStatusCode = FailureCode | Cause | 'upToDate' | 'noData' | 'nothingEnabled';

/** What every screen, reply and watch shows about sync. */
export interface SyncStatus {
  code: SyncStatusCode;
  /** The metrics to which `code` applies; none when it concerns the whole connection. */
  metricKeys: MetricKey[];
  isSyncing: boolean;
  /** The number of metrics with a queued push. */
  pendingCount: number;
  /** The number of metrics and bindings that have failed. */
  failedCount: number;
  /** The number of metrics that stopped syncing when Pro was lost. */
  pausedCount: number;
  readDeferral: DeferralCode | null;
  /** An entity of this phone's sensors that belongs to another installation. */
  conflictingEntityId: string | null;
  lastSyncAt: number | null;
  pushStatuses: Record<MetricKey, PushStatus>;
  /** Has an entry for each metric with an active binding. */
  pullStatuses: Partial<Record<MetricKey, PullStatus>>;
}

interface StatusInputs extends PushState, StatusState, SyncActivity, MetricSelection, MetricState {
  activeBindings: Binding[];
}

const PUSH_STATUS_BY_FAILURE = {
  attemptsExhausted: 'failed',
  rejected: 'failed',
  entityConflict: 'entityConflict',
  entityDisabled: 'entityDisabled',
} as const;

/** When several bindings write one metric, the first of these that applies is the metric's. */
const PULL_STATUS_ORDER: readonly PullStatus[] = [
  'failed',
  'accessDenied',
  'notSynced',
  'skipped',
  'saved',
  'idle',
];

function getQueueStatuses({ pushes }: StatusInputs, metricKey: MetricKey): Cause[] {
  return getSensorKeys(metricKey).flatMap((sensorKey) => {
    const push = pushes[sensorKey];
    if (!push) return [];
    const status = push.failure ? PUSH_STATUS_BY_FAILURE[push.failure] : 'pending';
    // An entity that is disabled or not this phone's has no value of this phone to clear.
    const isObsolete = push.state.value === null && status !== 'pending' && status !== 'failed';
    return isObsolete ? [] : status;
  });
}

function getPushStatus(inputs: StatusInputs, metric: MetricDef): PushStatus {
  const queueStatuses = getQueueStatuses(inputs, metric.key);
  if (!inputs.pushedMetrics.includes(metric)) {
    if (inputs.pausedMetrics.includes(metric) && isPushEnabled(inputs, metric.key)) {
      return 'proRequired';
    }
    return queueStatuses.find((status) => status === 'pending' || status === 'failed') ?? 'off';
  }

  const readOutcome = inputs.reads[metric.key]?.outcome ?? 'notSynced';
  const statuses: string[] = [...queueStatuses, readOutcome];
  if (inputs.unreadChangeCounts[metric.key]) statuses.push('notSynced');
  const cause = CAUSES.find((candidate) => statuses.includes(candidate));
  if (cause) return cause;
  if (readOutcome === 'noData') return 'noData';
  return inputs.deliveries[metric.key] ? 'sent' : 'notSynced';
}

function getPullStatuses(bindings: Binding[]): SyncStatus['pullStatuses'] {
  const pullStatuses: SyncStatus['pullStatuses'] = {};
  for (const binding of sort(bindings, (other) =>
    PULL_STATUS_ORDER.indexOf(getPullStatus(other)),
  )) {
    for (const metricKey of getBoundMetricKeys(binding)) {
      pullStatuses[metricKey] ??= getPullStatus(binding);
    }
  }
  return pullStatuses;
}

function getConnectionCode({
  pauseCode,
  failureCode,
  isOffline,
}: StatusInputs): SyncStatusCode | null {
  if (pauseCode) return pauseCode;
  if (isOffline && failureCode !== 'storageFailed') return 'offline';
  // The cause is over, and no run has shown yet whether the hub is up to date.
  return failureCode === 'offline' || failureCode === 'cancelled' ? 'notSynced' : failureCode;
}

/** Returns the metrics whose push or pull has the status `code`. */
export function findMetricsWithStatus(
  { pushStatuses, pullStatuses }: Pick<SyncStatus, 'pushStatuses' | 'pullStatuses'>,
  code: string,
): MetricKey[] {
  return METRIC_KEYS.filter((key) => pushStatuses[key] === code || pullStatuses[key] === code);
}

/** The one definition of whether the hub is up to date and, if it is not, why. */
function getSyncStatus(inputs: StatusInputs): SyncStatus {
  const pushStatuses = createMetricRecord((key) => getPushStatus(inputs, getMetric(key)));
  const pullStatuses = getPullStatuses(inputs.activeBindings);

  function findMetricKeys(code: string): MetricKey[] {
    if (code === 'proRequired') return inputs.pausedMetrics.map((metric) => metric.key);
    return findMetricsWithStatus({ pushStatuses, pullStatuses }, code);
  }

  function getMetricsCode(): SyncStatusCode {
    const cause = CAUSES.find((candidate) => findMetricKeys(candidate).length > 0);
    if (cause) return cause;
    if (inputs.syncedMetrics.length === 0) return 'nothingEnabled';
    return findMetricKeys('sent').length > 0 || inputs.activeBindings.length > 0
      ? 'upToDate'
      : 'noData';
  }

  const code = getConnectionCode(inputs) ?? getMetricsCode();
  const conflictingKey = findMetricKeys('entityConflict')
    .flatMap(getSensorKeys)
    .find((key) => inputs.pushes[key]?.failure === 'entityConflict');
  return {
    code,
    metricKeys: findMetricKeys(code),
    isSyncing:
      inputs.isSyncing ||
      inputs.pushedMetrics.some(({ key }) => inputs.unreadChangeCounts[key] && !inputs.failureCode),
    pendingCount: findMetricKeys('pending').length,
    failedCount: findMetricKeys('failed').length + findMetricKeys('readFailed').length,
    pausedCount: inputs.pausedMetrics.length,
    readDeferral: DEFERRAL_CODES.find((deferral) => findMetricKeys(deferral).length > 0) ?? null,
    conflictingEntityId: conflictingKey ? inputs.entityIds[conflictingKey] : null,
    lastSyncAt: inputs.lastSyncAt,
    pushStatuses,
    pullStatuses,
  };
}

/** Returns whether the active run is expected to end the condition that `status` names. */
export function isAwaitingRun({ code, isSyncing }: SyncStatus): boolean {
  return isSyncing && (code === 'pending' || code === 'notSynced');
}

export function readSyncStatus(dependencies: SyncDependencies): SyncStatus {
  return getSyncStatus({
    ...dependencies.pushQueue.getState(),
    ...dependencies.statusStore.getState(),
    ...dependencies.activityStore.getState(),
    ...dependencies.selectionStore.getState(),
    ...dependencies.metricStore.getState(),
    activeBindings: getActiveBindings(dependencies),
  });
}

export interface StatusMonitor {
  /** Returns the same object until an input of the status changes. */
  getStatus: () => SyncStatus;
  subscribe: (callback: () => void) => StopFunction;
}

export function createStatusMonitor(dependencies: SyncDependencies): StatusMonitor {
  const { pushQueue, statusStore, activityStore, selectionStore, metricStore, bindingStore } =
    dependencies;
  const callbacks = new Set<() => void>();
  let status: SyncStatus | null = null;

  /** A step changes its stores once per sensor; the subscribers are called once for all of them. */
  function invalidateStatus(): void {
    if (status) queueMicrotask(() => callbacks.forEach((callback) => callback()));
    status = null;
  }

  for (const store of [
    pushQueue,
    statusStore,
    activityStore,
    selectionStore,
    metricStore,
    bindingStore,
  ]) {
    store.subscribe(invalidateStatus);
  }

  return {
    getStatus: () => (status ??= readSyncStatus(dependencies)),
    subscribe(callback) {
      callbacks.add(callback);
      return () => void callbacks.delete(callback);
    },
  };
}
