import type { CommandContext } from '../CommandContext';
import type { Reply } from '../commandSchema';
import { createFailure, findSyncFailure } from '../failureReplies';

export async function runSync(context: CommandContext): Promise<Reply> {
  const { translate } = context.localizer;
  const result = await context.runSync('command');
  const failure = findSyncFailure(result, translate);
  if (failure) return failure;
  if (result.readDeferral) return createFailure(result.readDeferral, translate);

  const outcomes = [
    ...result.readOutcomes.values(),
    ...result.sendOutcomes.values(),
    ...result.pullOutcomes.values(),
  ];
  if (outcomes.length === 0) return { ok: true, message: translate('replies.nothingToSync') };

  // A denial is the user's choice, so it does not fail the automation that runs this command.
  const deniedCount = outcomes.filter((outcome) => outcome === 'noAccess').length;
  if (deniedCount > 0) {
    return { ok: true, message: translate('replies.syncedWithoutAccess', { count: deniedCount }) };
  }
  return { ok: true, message: translate('replies.synced') };
}
