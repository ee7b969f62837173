import { getMetric } from '@/metrics/catalog';
import {
  type Binding,
  type BindingSettings,
  bindingSettingsSchema,
  type BindingState,
  changeBinding,
  getBoundMetricKeys,
  getSourceKey,
} from '@/stores/bindingStore';

import type { SyncDependencies } from './dependencies';
import type { SyncEngine } from './engine';
import { type BindingConflict, findBindingConflict } from './entityRules';
import { hasSameSource } from './pull/bindingEdits';

/** An action that returns a conflict has changed nothing. */
export interface BindingActions {
  /** Adds or edits the binding with the ID `settings.id`. If it is enabled, it is pulled at once. */
  saveBinding: (settings: BindingSettings) => Promise<BindingConflict | null>;
  deleteBinding: (bindingId: string) => Promise<void>;
  /** Undoes `deleteBinding`, inserting `binding` at `index` with its cursor. */
  restoreBinding: (binding: Binding, index: number) => Promise<BindingConflict | null>;
}

const RESET_CURSOR = { cursor: null, historyStartTime: null, lastResult: null };

function applySettings(state: BindingState, settings: BindingSettings): Partial<BindingState> {
  const existing = state.bindings.find(({ id }) => id === settings.id);
  if (existing && hasSameSource(existing, settings)) {
    // A value that the previous accepted range skipped is evaluated again.
    const resetsCursor =
      existing.lastResult?.outcome === 'outsideAcceptedRange' &&
      !hasSameAcceptedRange(existing, settings);
    return changeBinding(settings.id, { ...settings, ...(resetsCursor && RESET_CURSOR) })(state);
  }

  const binding: Binding = { ...settings, ...RESET_CURSOR, error: null };
  return {
    bindings: existing
      ? state.bindings.map((other) => (other === existing ? binding : other))
      : [...state.bindings, binding],
    lastSamples: state.lastSamples.map((sample) =>
      sample.sourceKey === getSourceKey(binding) ? { ...sample, isWritten: false } : sample,
    ),
  };
}

function hasSameAcceptedRange(first: BindingSettings, second: BindingSettings): boolean {
  return (
    first.acceptedRange?.min === second.acceptedRange?.min &&
    first.acceptedRange?.max === second.acceptedRange?.max
  );
}

export function createBindingActions(
  dependencies: SyncDependencies,
  engine: SyncEngine,
): BindingActions {
  const { bindingStore, healthStore } = dependencies;
  return {
    async saveBinding(input) {
      // A caller can pass a whole binding, whose cursor would overwrite a newer one.
      const settings = bindingSettingsSchema.parse(input);
      const conflict = findBindingConflict(dependencies, settings);
      if (conflict) return conflict;

      if (settings.enabled) {
        // Read access lets the dashboard show the metric.
        const metrics = getBoundMetricKeys(settings).map(getMetric);
        await healthStore.requestAccess({ read: metrics, write: metrics });
      }
      await bindingStore.commitChange((state) => applySettings(state, settings));
      if (settings.enabled) {
        void engine.pullBinding(settings.id);
      }
      return null;
    },

    deleteBinding: (bindingId) =>
      bindingStore.commitChange(({ bindings }) => ({
        bindings: bindings.filter(({ id }) => id !== bindingId),
      })),

    async restoreBinding(binding, index) {
      const conflict = findBindingConflict(dependencies, binding);
      if (conflict) return conflict;
      await bindingStore.commitChange(({ bindings }) => ({
        bindings: [...bindings.slice(0, index), binding, ...bindings.slice(index)],
      }));
      return null;
    },
  };
}
