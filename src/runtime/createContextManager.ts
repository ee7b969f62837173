import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '@/scheduling/serialQueue';
import { combineStopFunctions, type StopFunction } from '@/scheduling/subscriptions';

import { type ActiveContext, createActiveContext } from './createActiveContext';
import { loadRuntimeStores } from './loadRuntimeStores';
import type { RuntimeDependencies } from './runtimeStores';
import { startBackgroundRegistration } from './triggers/startBackgroundRegistration';
import { startSyncTriggers } from './triggers/startSyncTriggers';

interface ContextState {
  /** Null until the stores have loaded. */
  context: ActiveContext | null;
  hasLoadFailed: boolean;
}

export interface ContextManager {
  contextStore: StoreApi<ContextState>;
  /** Returns the active context once the stores have loaded. After a failure it loads them again. */
  waitForContext: () => Promise<ActiveContext>;
  /** Stops the active context, runs `applyChange`, and starts the context for the new state. */
  replaceContext: (applyChange: (stoppedContext: ActiveContext) => Promise<void>) => Promise<void>;
}

function startContext(
  context: ActiveContext,
  dependencies: RuntimeDependencies,
): StopFunction | undefined {
  if (context.mode === 'demo') return startSyncTriggers(context, dependencies);
  if (context.mode !== 'connected') return undefined;
  return combineStopFunctions([
    startBackgroundRegistration(context, dependencies),
    startSyncTriggers(context, dependencies),
  ]);
}

export function createContextManager(dependencies: RuntimeDependencies): ContextManager {
  const contextStore = createStore<ContextState>(() => ({ context: null, hasLoadFailed: false }));
  const enqueueTask = createSerialQueue();
  let stopTriggers: StopFunction | undefined;

  async function activateContext(): Promise<ActiveContext> {
    try {
      if (!contextStore.getState().context) await loadRuntimeStores(dependencies);
      const context = await createActiveContext(dependencies);
      contextStore.setState({ context, hasLoadFailed: false });
      stopTriggers = startContext(context, dependencies);
      return context;
    } catch (error) {
      contextStore.setState({ context: null, hasLoadFailed: true });
      throw error;
    }
  }

  async function loadContext(): Promise<ActiveContext> {
    return contextStore.getState().context ?? activateContext();
  }

  return {
    contextStore,
    waitForContext: () => enqueueTask(loadContext),
    replaceContext: (applyChange) =>
      enqueueTask(async () => {
        const context = await loadContext();
        stopTriggers?.();
        await context.stopContext();
        try {
          await applyChange(context);
        } finally {
          await activateContext();
          dependencies.queryClient.removeQueries({ queryKey: [context.contextId] });
        }
      }),
  };
}
