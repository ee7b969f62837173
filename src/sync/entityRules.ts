import { METRIC_KEYS, type MetricKey } from '@/metrics/catalog';
import { type BindingSettings, getBoundEntityIds, getSourceKey } from '@/stores/bindingStore';

import type { SyncStores } from './syncStores';

/** Why a metric may not push to an entity. */
export type PushConflict =
  { code: 'entityBound'; bindingName: string } | { code: 'entityShared'; metricKey: MetricKey };

/** Why a binding may not be saved or enabled. */
export type BindingConflict =
  | { code: 'entityPushed'; metricKey: MetricKey }
  | { code: 'duplicateBinding'; bindingName: string };

/** The loop guard for pushes, and the rule that two metrics never share an entity. */
export function findPushConflict(
  { metricStore, bindingStore }: SyncStores,
  metricKey: MetricKey,
  entityId: string,
): PushConflict | null {
  const readingBinding = bindingStore
    .getState()
    .bindings.find((binding) => binding.enabled && getBoundEntityIds(binding).includes(entityId));
  if (readingBinding) return { code: 'entityBound', bindingName: readingBinding.name };

  const { settings } = metricStore.getState();
  const sharingKey = METRIC_KEYS.find(
    (key) => key !== metricKey && settings[key].entityId === entityId,
  );
  return sharingKey ? { code: 'entityShared', metricKey: sharingKey } : null;
}

/** The loop guard for bindings, and the rule that an entity feeds a metric only once. */
export function findBindingConflict(
  { metricStore, bindingStore }: SyncStores,
  binding: BindingSettings,
): BindingConflict | null {
  const { settings } = metricStore.getState();
  const pushingKey = METRIC_KEYS.find((key) => {
    const { pushEnabled, pendingPush, entityId } = settings[key];
    return (pushEnabled || pendingPush) && getBoundEntityIds(binding).includes(entityId);
  });
  if (pushingKey && binding.enabled) return { code: 'entityPushed', metricKey: pushingKey };

  const duplicate = bindingStore
    .getState()
    .bindings.find(
      (other) => other.id !== binding.id && getSourceKey(other) === getSourceKey(binding),
    );
  return duplicate ? { code: 'duplicateBinding', bindingName: duplicate.name } : null;
}
