import type { Message } from '@/components/core/InlineMessage';
import { HubError } from '@/hub/HubError';
import { MAX_RESPONSE_MEGABYTES } from '@/hub/hubHttp';
import type { hubError } from '@/i18n/locales/en/hubError';
import type { Translate } from '@/i18n/translation';
import { getSensor } from '@/metrics/sensors';
import type { PushConflict } from '@/sync/entityRules';

function getMessageName(error: unknown): keyof typeof hubError {
  if (!(error instanceof HubError) || error.code === 'cancelled') return 'unexpected';
  return error.code;
}

/** Returns what happened and what to do, for an action that made a hub request and rejected. */
export function describeHubError(error: unknown, translate: Translate): Required<Message> {
  const name = getMessageName(error);
  return {
    title: translate(`hubError.${name}.title`),
    hint: translate(`hubError.${name}.hint`, { limit: MAX_RESPONSE_MEGABYTES }),
  };
}

export function describePushConflict(conflict: PushConflict, translate: Translate): string {
  if (conflict.code === 'entityBound') {
    return translate('syncStatus.entityBound', { bindingName: conflict.bindingName });
  }
  return translate('syncStatus.entityShared', {
    metric: translate(getSensor(conflict.sensorKey).labelKey),
  });
}
