import { type Binding, createBinding } from '@/bindings/binding';
import {
  createOverride,
  editBinding,
  listReplacedEntityIds,
  recordOverride,
} from '@/bindings/edits';
import {
  type BindingSettings,
  bindingSettingsSchema,
  getBoundMetricKeys,
  sanitizeBindingName,
} from '@/bindings/settings';
import { HealthStoreError } from '@/health/HealthStoreError';
import { getMetric } from '@/metrics/catalog';
import type { Sample } from '@/metrics/Sample';
import { commitBinding, findBinding } from '@/stores/bindingStore';

import type { SyncDependencies } from './dependencies';
import type { SyncEngine } from './engine';
import { type BindingConflict, findBindingConflict } from './entityRules';
import { queryUserWeight } from './pull/preparation';
import { type BindingPreview, type PreviewOptions, previewPull } from './pull/preview';
import { createReadingEvent } from './pull/pullLog';
import { classifyWriteError, type WriteFailure, writeUpdates } from './pull/write';

/** What `restoreBinding` needs to undo a deletion. */
interface BindingDeletion {
  binding: Binding;
  index: number;
}

/** An action that returns a conflict has changed nothing. */
export interface BindingActions {
  createBindingId: () => string;
  /**
   * Adds or edits the binding with the ID `settings.id`, and pulls it if it is enabled. A new binding
   * imports the hub's history from `historyStartTime`.
   */
  saveBinding: (
    settings: BindingSettings,
    historyStartTime?: number | null,
  ) => Promise<BindingConflict | null>;
  /** Returns what the pull after `saveBinding(settings)` would save and skip. */
  previewBinding: (
    settings: BindingSettings,
    options: PreviewOptions,
    signal: AbortSignal,
  ) => Promise<BindingPreview>;
  /** Returns null when there is no such binding. */
  deleteBinding: (bindingId: string) => Promise<BindingDeletion | null>;
  restoreBinding: (deletion: BindingDeletion) => Promise<BindingConflict | null>;
  /** Writes one of the binding's recent readings although it was skipped. It needs no hub. */
  saveSkippedReading: (
    bindingId: string,
    readingId: number,
  ) => Promise<WriteFailure | 'invalidSample' | null>;
  queryUserWeight: () => Promise<Sample | null>;
}

async function saveSkippedReading(
  dependencies: SyncDependencies,
  bindingId: string,
  readingId: number,
): ReturnType<BindingActions['saveSkippedReading']> {
  const { bindingStore, log, clock } = dependencies;
  const binding = findBinding(bindingStore, bindingId);
  const reading = binding?.recentReadings.find(({ id }) => id === readingId);
  if (reading?.status === 'accepted') return null;
  const sample = binding && reading && createOverride(binding, reading);
  if (!sample || !binding.cursor) return 'writeFailed';

  try {
    const [update] = await writeUpdates(dependencies, { ...binding, cursor: binding.cursor }, [
      sample,
    ]);
    if (update?.status !== 'accepted') return 'invalidSample';
  } catch (error) {
    if (error instanceof HealthStoreError) return classifyWriteError(error);
    throw error;
  }

  log.addEntry(createReadingEvent(binding, sample, clock.getTime()));
  await log.saveEntries();
  await commitBinding(bindingStore, bindingId, (storedBinding) =>
    recordOverride(storedBinding, sample),
  );
  return null;
}

export function createBindingActions(
  dependencies: SyncDependencies,
  engine: SyncEngine,
): BindingActions {
  const { bindingStore, healthStore, hub, clock } = dependencies;

  /** Returns whether the edit replaces entities, all of which are gone from the hub. */
  async function isRename(binding: Binding, settings: BindingSettings): Promise<boolean> {
    const entities = await Promise.all(
      listReplacedEntityIds(binding, settings).map((entityId) => hub.client.getState(entityId)),
    );
    return entities.length > 0 && entities.every((entity) => entity === null);
  }

  function insertBinding(binding: Binding, index: number): Promise<void> {
    return bindingStore.commitChange((state) => {
      const bindings = state.bindings.filter(({ id }) => id !== binding.id);
      return { bindings: [...bindings.slice(0, index), binding, ...bindings.slice(index)] };
    });
  }

  return {
    createBindingId: dependencies.createUuid,
    queryUserWeight: () => queryUserWeight(dependencies, clock.getTime()),

    async saveBinding(input, historyStartTime = null) {
      // A caller can pass a whole binding, whose cursor would overwrite a newer one.
      const settings = bindingSettingsSchema.parse({
        ...input,
        name: sanitizeBindingName(input.name),
      });
      const conflict = findBindingConflict(dependencies, settings);
      if (conflict) return conflict;

      if (settings.enabled) {
        // Read access lets the dashboard show the metric.
        const metrics = getBoundMetricKeys(settings).map(getMetric);
        await healthStore.requestAccess({ read: metrics, write: metrics });
      }
      const existingBinding = findBinding(bindingStore, settings.id);
      if (existingBinding) {
        const options = {
          isRenamed: await isRename(existingBinding, settings),
          now: clock.getTime(),
        };
        await commitBinding(bindingStore, settings.id, (binding) =>
          editBinding(binding, settings, options),
        );
      } else {
        await insertBinding(
          createBinding(settings, historyStartTime),
          bindingStore.getState().bindings.length,
        );
      }
      if (settings.enabled) void engine.pullBinding(settings.id, 'settingsChange');
      return null;
    },

    async previewBinding(settings, options, signal) {
      const existingBinding = findBinding(bindingStore, settings.id);
      const binding = existingBinding
        ? editBinding(existingBinding, settings, {
            isRenamed: await isRename(existingBinding, settings),
            now: clock.getTime(),
          })
        : createBinding(settings, null);
      return previewPull(dependencies, binding, options, signal);
    },

    async deleteBinding(bindingId) {
      const binding = findBinding(bindingStore, bindingId);
      if (!binding) return null;
      const index = bindingStore.getState().bindings.indexOf(binding);
      await bindingStore.commitChange(({ bindings }) => ({
        bindings: bindings.filter(({ id }) => id !== bindingId),
      }));
      return { binding, index };
    },

    async restoreBinding({ binding, index }) {
      const conflict = findBindingConflict(dependencies, binding);
      if (!conflict) await insertBinding(binding, index);
      return conflict;
    },

    saveSkippedReading: (bindingId, readingId) =>
      engine.runExclusive(async (signal) =>
        signal.aborted ? 'writeFailed' : saveSkippedReading(dependencies, bindingId, readingId),
      ),
  };
}
