import type { Localizer } from '@/i18n/localizer';
import type { Binding } from '@/stores/bindingStore';
import type { PullOutcome } from '@/sync/pull/pullBindings';

import type { Reply } from './commandSchema';
import { createFailure } from './replies';

export function createPullReply(
  { code }: PullOutcome,
  binding: Binding,
  { translate }: Localizer,
): Reply {
  const parameters = { binding: binding.name };
  if (code === 'saved') return { ok: true, message: translate('replies.pulled', parameters) };
  if (code === 'unchanged') {
    return { ok: true, message: translate('replies.pullUnchanged', parameters) };
  }
  if (code === 'deferred') return createFailure(code, translate);
  return {
    ok: false,
    errorCode: code,
    message: translate(`replies.bindingErrors.${code}`, parameters),
  };
}
