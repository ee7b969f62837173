import type { Command, CommandCatalog, Reply } from '@/commands/commandSchema';
import type { CommandHandler } from '@/commands/CompanionBridge';
import { createCommandCatalog } from '@/commands/createCommandCatalog';
import { createCommandHandler } from '@/commands/createCommandHandler';
import type { Localizer } from '@/i18n/localizer';
import { combineStopFunctions, type StopFunction } from '@/scheduling/subscriptions';

import type { ActiveContext } from '../createActiveContext';
import type { ContextManager } from '../createContextManager';
import type { RuntimeDependencies } from '../runtimeStores';
import { createCommandContext } from './createCommandContext';
import { createDistinctPublisher } from './createDistinctPublisher';
import { createWatchPublisher, type WatchPublisher } from './createWatchPublisher';
import { getSystemLocalizer } from './getSystemLocalizer';
import { startCatalogTriggers } from './startCatalogTriggers';
import { startSnapshotTriggers } from './startSnapshotTriggers';

export interface Companion extends WatchPublisher {
  /** Runs `command` as Siri would, and replies in the app's language. It never rejects. */
  runCommand: (command: Command) => Promise<Reply>;
}

/** Registers the command handler, and keeps the catalog and the watch snapshot published. */
export function startCompanion(
  dependencies: RuntimeDependencies,
  contextManager: ContextManager,
): Companion {
  const { companionBridge, localizerStore, clock } = dependencies;
  const watchPublisher = createWatchPublisher(dependencies, contextManager);
  const publishCatalog = createDistinctPublisher((catalog: CommandCatalog) =>
    companionBridge.publishCatalog(catalog),
  );
  let stopPublishing: StopFunction | null = null;

  function createHandler(getLocalizer: () => Localizer): CommandHandler {
    return createCommandHandler({
      ...watchPublisher,
      clock,
      getLocalizer,
      loadContext: async () =>
        createCommandContext(await contextManager.waitForContext(), dependencies, getLocalizer()),
    });
  }

  function startPublishing(context: ActiveContext): StopFunction {
    return combineStopFunctions([
      startCatalogTriggers(context, dependencies, () => {
        const localizer = getSystemLocalizer(dependencies);
        const commandContext = createCommandContext(context, dependencies, localizer);
        void publishCatalog(createCommandCatalog(commandContext));
      }),
      startSnapshotTriggers(context, dependencies, () => {
        void Promise.allSettled([watchPublisher.refreshWatchSnapshot()]);
      }),
    ]);
  }

  contextManager.contextStore.subscribe(({ context }) => {
    stopPublishing?.();
    stopPublishing = context && startPublishing(context);
  });
  companionBridge.setCommandHandler(createHandler(() => getSystemLocalizer(dependencies)));

  const handleAppCommand = createHandler(localizerStore.getState);
  return {
    ...watchPublisher,
    runCommand: (command) =>
      new Promise((resolve) => void handleAppCommand(command, resolve, clock.getTime())),
  };
}
