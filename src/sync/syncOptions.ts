import { union } from 'd3-array';

import { METRIC_KEYS, type MetricKey } from '@/metrics/catalog';
import type { SyncTrigger } from '@/stores/statusStore';

export interface SyncOptions {
  /** The metrics to read. Those that are not enabled are left out. */
  metricKeys: readonly MetricKey[];
  /** The metrics to send even when they are unchanged or not enabled. */
  forcedMetricKeys: readonly MetricKey[];
  pullsAllBindings: boolean;
  /** The bindings to pull when `pullsAllBindings` is false. */
  bindingIds: readonly string[];
  ignoresBackoff: boolean;
  resendsFailedPushes: boolean;
  checksPushedEntity: boolean;
}

const DEFAULT_OPTIONS: SyncOptions = {
  metricKeys: METRIC_KEYS,
  forcedMetricKeys: [],
  pullsAllBindings: false,
  bindingIds: [],
  ignoresBackoff: false,
  resendsFailedPushes: false,
  checksPushedEntity: true,
};

const OPTIONS_BY_TRIGGER: Record<SyncTrigger, Partial<SyncOptions>> = {
  healthChange: { checksPushedEntity: false },
  foreground: { pullsAllBindings: true },
  backgroundTask: { pullsAllBindings: true },
  manual: { pullsAllBindings: true, ignoresBackoff: true, resendsFailedPushes: true },
  command: { pullsAllBindings: true, ignoresBackoff: true, resendsFailedPushes: true },
  networkRegained: { ignoresBackoff: true },
  retryDue: {},
  midnight: {},
  settingsChange: {},
};

export function createSyncOptions(
  trigger: SyncTrigger,
  overrides: Partial<SyncOptions>,
): SyncOptions {
  return { ...DEFAULT_OPTIONS, ...OPTIONS_BY_TRIGGER[trigger], ...overrides };
}

/** Returns the options of one run that does the work of both. */
export function mergeSyncOptions(first: SyncOptions, second: SyncOptions): SyncOptions {
  return {
    metricKeys: [...union(first.metricKeys, second.metricKeys)],
    forcedMetricKeys: [...union(first.forcedMetricKeys, second.forcedMetricKeys)],
    pullsAllBindings: first.pullsAllBindings || second.pullsAllBindings,
    bindingIds: [...union(first.bindingIds, second.bindingIds)],
    ignoresBackoff: first.ignoresBackoff || second.ignoresBackoff,
    resendsFailedPushes: first.resendsFailedPushes || second.resendsFailedPushes,
    checksPushedEntity: first.checksPushedEntity || second.checksPushedEntity,
  };
}
