import type { Translate } from '@/i18n/translation';
import { getMetric } from '@/metrics/catalog';
import type { BindingConflict } from '@/sync/entityRules';

export function describeBindingConflict(conflict: BindingConflict, translate: Translate): string {
  if (conflict.code === 'duplicateBinding') {
    return translate('bindings.conflict.duplicateBinding', { bindingName: conflict.bindingName });
  }
  const metric = translate(getMetric(conflict.metricKey).labelKey);
  return translate('bindings.conflict.entityPushed', { metric });
}
