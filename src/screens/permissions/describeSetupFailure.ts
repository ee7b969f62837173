import type { Message } from '@/components/core/InlineMessage';
import { HubError } from '@/hub/HubError';
import type { Translate } from '@/i18n/translation';

import { describeHubError } from '../shared/describeHubError';
import type { AccessPrompt } from './useAccessPrompt';
import type { SetupCompletion } from './useSetupCompletion';

/** Describes the failure of the latest step that failed, or returns null when none has. */
export function describeSetupFailure(
  { requestStatus }: AccessPrompt,
  { error }: SetupCompletion,
  translate: Translate,
): Message | null {
  if (error instanceof HubError) {
    return { ...describeHubError(error, translate), hint: translate('permissions.hubCheckFailed') };
  }
  if (error) return describeHubError(error, translate);
  if (requestStatus !== 'error') return null;
  return {
    title: translate('permissions.requestFailed.title'),
    hint: translate('permissions.requestFailed.hint'),
  };
}
