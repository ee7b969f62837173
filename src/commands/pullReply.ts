import type { BindingSettings } from '@/bindings/settings';
import type { Localizer } from '@/i18n/localizer';
import type { Translate } from '@/i18n/translation';
import type { PullOutcome } from '@/sync/pull/pullBindings';

import type { Reply } from './commandSchema';

function describeSkips(
  { savedCount, skippedCount, skipCode }: PullOutcome,
  bindingName: string,
  translate: Translate,
): string[] {
  if (!skipCode) return [];
  return [
    savedCount > 0
      ? translate('bindings.reply.alsoSkipped', { count: skippedCount })
      : translate('bindings.reply.skipped', { binding: bindingName, count: skippedCount }),
    translate(
      skippedCount === 1 ? `bindings.reply.skipReason.${skipCode}` : 'bindings.reply.seeReadings',
    ),
  ];
}

/** Reports what a pull saved, what it skipped, and what it could not finish. */
export function createPullReply(
  outcome: PullOutcome,
  { name }: BindingSettings,
  { translate }: Localizer,
): Reply {
  const { savedCount, skipCode, hasUnreadChanges, error } = outcome;
  const parameters = { binding: name };
  const savedOnlyLatest = savedCount === 1 && !skipCode && !hasUnreadChanges && !error;
  if (savedOnlyLatest) {
    return { ok: true, message: translate('bindings.reply.savedLatest', parameters) };
  }

  const sentences = describeSkips(outcome, name, translate);
  if (savedCount > 0) {
    sentences.unshift(translate('bindings.reply.saved', { ...parameters, count: savedCount }));
  }
  if (error) sentences.push(translate(`bindings.reply.errors.${error}`, parameters));
  else if (hasUnreadChanges) sentences.push(translate('bindings.reply.unread', parameters));

  const message = sentences.join(' ') || translate('bindings.reply.unchanged', parameters);
  const errorCode = error ?? (savedCount === 0 ? skipCode : null);
  return errorCode ? { ok: false, errorCode, message } : { ok: true, message };
}
