import type { Translate } from '@/i18n/translation';
import type { Binding } from '@/stores/bindingStore';
import type { PullOutcome } from '@/sync/SyncRun';

import type { CommandContext } from '../CommandContext';
import type { Reply } from '../commandSchema';
import { createFailure } from '../failureReplies';

function createPullReply(
  outcome: PullOutcome | 'bindingDisabled',
  binding: Binding,
  translate: Translate,
): Reply {
  const parameters = { binding: binding.name };
  if (outcome === 'saved') return { ok: true, message: translate('replies.pulled', parameters) };
  if (outcome === 'unchanged') {
    return { ok: true, message: translate('replies.pullUnchanged', parameters) };
  }
  if (outcome === 'deferred') return createFailure(outcome, translate);
  const message = translate(`replies.bindingErrors.${outcome}`, parameters);
  return { ok: false, errorCode: outcome, message };
}

export async function pullBinding(context: CommandContext, bindingId: string): Promise<Reply> {
  const { translate } = context.localizer;
  const binding = context.bindingStore.getState().bindings.find(({ id }) => id === bindingId);
  if (!binding) return createFailure('unknownBinding', translate);
  if (!binding.enabled) return createPullReply('bindingDisabled', binding, translate);

  // On a cold start the launch's own run pulls the new value first, so its outcome counts too.
  const outcomes: PullOutcome[] = [];
  const unsubscribe = context.subscribeToResults(({ pullOutcomes }) => {
    const outcome = pullOutcomes.get(bindingId);
    if (outcome && outcome !== 'unchanged' && outcome !== 'hubFailed') outcomes.push(outcome);
  });
  const { interruption, pullOutcomes } = await context.runSync('command', {
    metricKeys: [],
    pullsAllBindings: false,
    bindingIds: [bindingId],
    resendsFailedPushes: false,
    checksPushedEntity: false,
  });
  unsubscribe();

  if (interruption && outcomes.length === 0) return createFailure(interruption, translate);
  // The run has no outcome for a binding that was turned off while the command waited.
  const outcome = outcomes.at(-1) ?? pullOutcomes.get(bindingId) ?? 'bindingDisabled';
  return createPullReply(outcome, binding, translate);
}
