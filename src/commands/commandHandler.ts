import { z } from 'zod';

import type { Localizer } from '@/i18n/localizer';
import type { ReportError } from '@/stores/diagnostics';
import type { Clock } from '@/time/clock';
import { SECOND_MS } from '@/time/durations';

import { executeCommand } from './actions';
import type { CommandContext } from './CommandContext';
import { type Command, commandSchema, type Reply } from './commandSchema';
import type { CommandHandler } from './CompanionBridge';
import { createFailure } from './replies';
import type { WatchSnapshot } from './watchSnapshotSchema';

/** Siri waits about 10 s, as does a hub request. A reply is due in 8 s, and timers can be late. */
const SIRI_TIMEOUT_MS = 7.5 * SECOND_MS;

/** The App Intents add this field to a command. Every other caller waits for the result. */
const siriCallerSchema = z.object({ caller: z.literal('siri') });

interface HandlerDependencies {
  clock: Clock;
  reportError: ReportError;
  getLocalizer: () => Localizer;
  /** Waits for the stores to load. Rejects when they cannot be read. */
  loadContext: () => Promise<CommandContext>;
  /** Reads the watch's metrics again. */
  refreshWatchSnapshot: () => Promise<WatchSnapshot>;
  /** Waits for the refresh that the most recent sync run started. */
  waitForWatchSnapshot: () => Promise<WatchSnapshot | null>;
}

async function createReply(
  dependencies: HandlerDependencies,
  context: CommandContext,
  command: Command,
): Promise<Reply> {
  if (command.name === 'getWatchSnapshot') {
    // The samples can have changed since the last sync run.
    context.watchReadingStore.setState({ fingerprints: {} });
    const message = context.localizer.translate('replies.watchUpdated');
    return { ok: true, message, watchSnapshot: await dependencies.refreshWatchSnapshot() };
  }

  const reply = await executeCommand(context, command);
  if (command.name !== 'runSync') return reply;
  // After a Disconnect during the run, the snapshot must be that of the next context.
  await dependencies.loadContext();
  return { ...reply, watchSnapshot: (await dependencies.waitForWatchSnapshot()) ?? undefined };
}

export function createCommandHandler(dependencies: HandlerDependencies): CommandHandler {
  const { clock, getLocalizer, reportError } = dependencies;

  return async (input, sendReply, invokedAt) => {
    const { data: command } = commandSchema.safeParse(input);
    if (!command) return sendReply(createFailure('invalidCommand', getLocalizer().translate));

    const canQueue = command.name === 'runSync' || command.name === 'pushMetric';
    let context: CommandContext | undefined;
    let hasReplied = false;

    function replyOnce(reply: Reply): void {
      if (!hasReplied) sendReply(reply);
      hasReplied = true;
    }

    function replyWithTimeout(): void {
      const queuedCount = canQueue ? context?.status.getStatus().pendingCount : 0;
      replyOnce(
        createFailure(
          queuedCount ? 'noResponse' : 'timedOut',
          getLocalizer().translate,
          queuedCount,
        ),
      );
    }

    const remainingMs = Math.max(0, invokedAt + SIRI_TIMEOUT_MS - clock.getTime());
    const cancelTimer = siriCallerSchema.safeParse(input).success
      ? clock.startTimer(replyWithTimeout, remainingMs)
      : undefined;

    try {
      context = await dependencies.loadContext();
      replyOnce(await createReply(dependencies, context, command));
    } catch (error) {
      reportError(error, command.name);
      replyOnce(
        createFailure(context ? 'unexpected' : 'storageUnreadable', getLocalizer().translate),
      );
    }
    cancelTimer?.();
    // The OS can suspend the process as soon as this function returns.
    await dependencies.waitForWatchSnapshot();
  };
}
