import type { Message } from '@/components/core/InlineMessage';
import { HubError } from '@/hub/HubError';
import type { Translate } from '@/i18n/Translate';
import { describeHubError } from '@/screens/shared/describeHubError';
import type { ImportInterruption } from '@/stores/statisticsStore';

export function describeInterruption(code: ImportInterruption, translate: Translate): Message {
  switch (code) {
    case 'offline':
    case 'suspended':
    case 'deferred':
    case 'entityOverwritten':
      return {
        title: translate(`history.interruption.${code}.title`),
        hint: translate(`history.interruption.${code}.hint`),
      };
    default:
      return describeHubError(new HubError(code), translate);
  }
}
