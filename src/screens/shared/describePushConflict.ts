import type { Translate } from '@/i18n/translation';
import { getSensor } from '@/metrics/sensors';
import type { PushConflict } from '@/sync/entityRules';

export function describePushConflict(conflict: PushConflict, translate: Translate): string {
  if (conflict.code === 'entityBound') {
    return translate('syncStatus.entityBound', { bindingName: conflict.bindingName });
  }
  return translate('syncStatus.entityShared', {
    metric: translate(getSensor(conflict.sensorKey).labelKey),
  });
}
