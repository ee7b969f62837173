import type { Localizer } from '@/i18n/localizer';
import type { Clock } from '@/time/clock';
import { SECOND_MS } from '@/time/durations';

import { runAction } from './actions/runAction';
import type { CommandContext } from './CommandContext';
import { type Command, commandSchema, type Reply } from './commandSchema';
import type { CommandHandler } from './CompanionBridge';
import { createFailure } from './failureReplies';
import type { WatchSnapshot } from './watchSnapshotSchema';

/** Siri waits about 10 s, as does a hub request. A reply is due in 8 s, and timers can be late. */
const REPLY_TIMEOUT_MS = 7.5 * SECOND_MS;

interface HandlerDependencies {
  clock: Clock;
  getLocalizer: () => Localizer;
  /** Waits for the stores to load. Rejects when they cannot be read. */
  loadContext: () => Promise<CommandContext>;
  /** Reads the watch's metrics again. */
  refreshWatchSnapshot: () => Promise<WatchSnapshot>;
  /** Waits for the refresh that the most recent sync run started. */
  waitForWatchSnapshot: () => Promise<WatchSnapshot>;
}

async function executeCommand(dependencies: HandlerDependencies, command: Command): Promise<Reply> {
  const context = await dependencies.loadContext().catch(() => null);
  if (!context) return createFailure('storageUnreadable', dependencies.getLocalizer().translate);

  if (command.name === 'getWatchSnapshot') {
    const message = context.localizer.translate('replies.watchUpdated');
    return { ok: true, message, watchSnapshot: await dependencies.refreshWatchSnapshot() };
  }
  const reply = await runAction(context, command);
  if (command.name !== 'runSync') return reply;
  return { ...reply, watchSnapshot: await dependencies.waitForWatchSnapshot() };
}

/** A sync run is still useful after the reply, whereas a query's result has no receiver. */
function createTimeoutReply({ name }: Command, { translate }: Localizer): Reply {
  if (name === 'getLatestReading' || name === 'getWatchSnapshot') {
    return createFailure('timedOut', translate);
  }
  return { ok: true, message: translate('replies.stillRunning') };
}

export function createCommandHandler(dependencies: HandlerDependencies): CommandHandler {
  const { clock, getLocalizer, waitForWatchSnapshot } = dependencies;

  return async (input, sendReply, invokedAt) => {
    const { data: command } = commandSchema.safeParse(input);
    if (!command) return sendReply(createFailure('invalidCommand', getLocalizer().translate));

    const finalReply = executeCommand(dependencies, command).catch(() =>
      createFailure('unexpected', getLocalizer().translate),
    );
    const timeoutReply = new Promise<Reply>((resolve) => {
      const cancelTimer = clock.startTimer(
        () => resolve(createTimeoutReply(command, getLocalizer())),
        Math.max(0, invokedAt + REPLY_TIMEOUT_MS - clock.getTime()),
      );
      void finalReply.then(cancelTimer);
    });
    sendReply(await Promise.race([finalReply, timeoutReply]));

    // The OS can suspend the process as soon as this function returns.
    await finalReply;
    await Promise.allSettled([waitForWatchSnapshot()]);
  };
}
