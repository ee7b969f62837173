import { type BindingSettings, getBoundEntityIds, getSourceKey } from '@/bindings/settings';
import { METRIC_KEYS, type MetricKey } from '@/metrics/catalog';
import { SENSOR_KEYS, type SensorKey } from '@/metrics/sensors';
import { isPushEnabled } from '@/stores/metricStore';

import type { SyncDependencies } from './dependencies';
import { getActiveBindings } from './selection';

type EntityStores = Pick<
  SyncDependencies,
  'metricStore' | 'bindingStore' | 'pushQueue' | 'isAllowed'
>;

/** Why a metric may not push to an entity. */
export type PushConflict =
  { code: 'entityBound'; bindingName: string } | { code: 'entityShared'; sensorKey: SensorKey };

/** Why a binding may not be saved or enabled. */
export type BindingConflict =
  | { code: 'entityPushed'; metricKey: MetricKey }
  | { code: 'duplicateBinding'; bindingName: string };

/** The loop guard for pushes, and the rule that two sensors never share an entity. */
export function findPushConflict(
  { metricStore, bindingStore, isAllowed }: EntityStores,
  metricKey: MetricKey,
  entityId: string,
): PushConflict | null {
  const readingBinding = getActiveBindings({ bindingStore, isAllowed }).find((binding) =>
    getBoundEntityIds(binding).includes(entityId),
  );
  if (readingBinding) return { code: 'entityBound', bindingName: readingBinding.name };

  const { entityIds } = metricStore.getState();
  const sharingKey = SENSOR_KEYS.find((key) => key !== metricKey && entityIds[key] === entityId);
  return sharingKey ? { code: 'entityShared', sensorKey: sharingKey } : null;
}

/** The loop guard for bindings, and the rule that an entity is bound to a metric only once. */
export function findBindingConflict(
  { metricStore, bindingStore, pushQueue }: EntityStores,
  binding: BindingSettings,
): BindingConflict | null {
  const settings = metricStore.getState();
  const pushingKey = METRIC_KEYS.find((key) => {
    const isPushed = isPushEnabled(settings, key) || pushQueue.getState().pushes[key];
    return isPushed && getBoundEntityIds(binding).includes(settings.entityIds[key]);
  });
  if (pushingKey && binding.enabled) return { code: 'entityPushed', metricKey: pushingKey };

  const duplicate = bindingStore
    .getState()
    .bindings.find(
      (other) => other.id !== binding.id && getSourceKey(other) === getSourceKey(binding),
    );
  return duplicate ? { code: 'duplicateBinding', bindingName: duplicate.name } : null;
}
