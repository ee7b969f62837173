import { createCommandCatalog } from '@/commands/commandCatalog';
import type { CommandContext } from '@/commands/CommandContext';
import { createCommandHandler } from '@/commands/commandHandler';
import type { Command, Reply } from '@/commands/commandSchema';
import type { CommandHandler } from '@/commands/CompanionBridge';
import { resolveLocale } from '@/i18n/languages';
import { createLocalizer, type Localizer } from '@/i18n/localizer';
import {
  combineStopFunctions,
  type StopFunction,
  subscribeToField,
} from '@/scheduling/subscriptions';

import type { ActiveContext, ContextManager } from './contextManager';
import type { RuntimeDependencies, RuntimeStores } from './runtimeStores';
import { createWatchPublisher, startSnapshotTriggers, type WatchPublisher } from './watchPublisher';

export interface Companion extends WatchPublisher {
  /** Runs `command` as a shortcut would, and replies in the app's language. It never rejects. */
  runCommand: (command: Command) => Promise<Reply>;
}

function createCommandContext(
  context: ActiveContext,
  { entitlementStore }: RuntimeStores,
  localizer: Localizer,
): CommandContext {
  return {
    ...context,
    canSync: context.mode === 'connected' || context.mode === 'demo',
    isDemo: context.mode === 'demo',
    isPro: entitlementStore.getState().pro,
    localizer,
  };
}

/** Returns the localizer for Siri and the launcher, which ignore the app's language setting. */
function getSystemLocalizer({ localizerStore, getLocales, clock }: RuntimeDependencies): Localizer {
  const appLocalizer = localizerStore.getState();
  const systemLocale = resolveLocale(getLocales(), null);
  if (systemLocale.languageTag === appLocalizer.locale.languageTag) return appLocalizer;
  return createLocalizer(systemLocale, appLocalizer.units, clock.getTimeZone());
}

/** Publishes the command catalog now, and whenever its content changes. */
function startCatalogPublisher(
  context: ActiveContext,
  dependencies: RuntimeDependencies,
): StopFunction {
  const { companionBridge, entitlementStore, localizerStore } = dependencies;
  let publishedJson: string | null = null;

  function publishCatalog(): void {
    // A pull updates the binding store for every reading, so one refresh follows the whole run.
    if (publishedJson !== null && context.activityStore.getState().isSyncing) return;

    const catalog = createCommandCatalog(
      createCommandContext(context, dependencies, getSystemLocalizer(dependencies)),
    );
    const json = JSON.stringify(catalog);
    if (json === publishedJson) return;
    publishedJson = json;
    companionBridge.publishCatalog(catalog).catch((error: unknown) => {
      publishedJson = null;
      context.reportError(error, 'publishCatalog');
    });
  }

  publishCatalog();
  return combineStopFunctions([
    subscribeToField(context.activityStore, 'isSyncing', publishCatalog),
    context.bindingStore.subscribe(publishCatalog),
    context.selectionStore.subscribe(publishCatalog),
    entitlementStore.subscribe(publishCatalog),
    localizerStore.subscribe(publishCatalog),
  ]);
}

/** Registers the command handler, and keeps the catalog and the watch snapshot published. */
export function startCompanion(
  dependencies: RuntimeDependencies,
  { contextStore, waitForContext }: ContextManager,
): Companion {
  const { companionBridge, localizerStore, clock } = dependencies;
  const { reportError } = dependencies.diagnostics;
  const watchPublisher = createWatchPublisher(dependencies, () =>
    loadContext(localizerStore.getState),
  );
  let stopPublishing: StopFunction | null = null;

  async function loadContext(getLocalizer: () => Localizer): Promise<CommandContext> {
    return createCommandContext(await waitForContext(), dependencies, getLocalizer());
  }

  function createHandler(getLocalizer: () => Localizer): CommandHandler {
    return createCommandHandler({
      ...watchPublisher,
      clock,
      reportError,
      getLocalizer,
      loadContext: () => loadContext(getLocalizer),
    });
  }

  function refreshSnapshot(): void {
    watchPublisher
      .refreshWatchSnapshot()
      .catch((error: unknown) => reportError(error, 'refreshWatchSnapshot'));
  }

  contextStore.subscribe(({ context }) => {
    stopPublishing?.();
    stopPublishing =
      context &&
      combineStopFunctions([
        startCatalogPublisher(context, dependencies),
        startSnapshotTriggers(context, dependencies, refreshSnapshot),
      ]);
  });
  companionBridge.setCommandHandler(createHandler(() => getSystemLocalizer(dependencies)));

  const handleAppCommand = createHandler(localizerStore.getState);
  return {
    ...watchPublisher,
    runCommand: (command) =>
      new Promise((resolve) => void handleAppCommand(command, resolve, clock.getTime())),
  };
}
