import { useStore } from 'zustand';

import { useIsEntitled } from '@/data/entitlement';
import { useSyncContext } from '@/data/runtime';
import type { MetricKey } from '@/metrics/catalog';
import { type Binding, getBoundMetricKeys } from '@/stores/bindingStore';
import { getPushStatus } from '@/stores/metricStore';

export interface MetricSyncStatus {
  direction: 'push' | 'pull' | 'both';
  name: 'sent' | 'saved' | 'bothWays' | 'pending' | 'failed' | 'skipped' | 'notSynced' | 'demo';
}

const PUSH_STATUS_NAMES = {
  never: 'notSynced',
  ok: 'sent',
  failed: 'failed',
  pending: 'pending',
} as const;

function getPullStatusName(
  bindings: Binding[],
  metricKey: MetricKey,
): MetricSyncStatus['name'] | null {
  const metricBindings = bindings.filter(
    (binding) => binding.enabled && getBoundMetricKeys(binding).includes(metricKey),
  );
  if (metricBindings.length === 0) return null;
  if (metricBindings.some((binding) => binding.error)) return 'failed';
  if (metricBindings.some((binding) => binding.lastResult?.outcome === 'saved')) return 'saved';
  return metricBindings.some((binding) => binding.lastResult) ? 'skipped' : 'notSynced';
}

/** Returns null for a metric that is neither pushed nor pulled. */
export function useMetricSyncStatus(metricKey: MetricKey): MetricSyncStatus | null {
  const { metricStore, bindingStore, mode } = useSyncContext();
  const canPush = useIsEntitled(metricKey) || mode === 'demo';
  const canPull = useIsEntitled('bindings');
  const pushName = useStore(metricStore, ({ settings }) =>
    canPush && settings[metricKey].pushEnabled
      ? PUSH_STATUS_NAMES[getPushStatus(settings[metricKey])]
      : null,
  );
  const pullName = useStore(bindingStore, ({ bindings }) =>
    canPull ? getPullStatusName(bindings, metricKey) : null,
  );

  const needsAttention = pushName === 'pending' || pushName === 'failed';
  if (pushName === 'sent' && pullName === 'saved') return { direction: 'both', name: 'bothWays' };
  if (pullName && !needsAttention) return { direction: 'pull', name: pullName };
  if (!pushName) return null;
  return { direction: 'push', name: mode === 'demo' && pushName === 'sent' ? 'demo' : pushName };
}
