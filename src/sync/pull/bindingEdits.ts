import { type Binding, type BindingSettings, changeBinding } from '@/stores/bindingStore';

import type { SyncDependencies } from '../dependencies';
import { getActiveBindings } from '../selection';

/** A change to one of these fields resets the binding's cursor. */
const SOURCE_FIELDS = [
  'entityId',
  'diastolicEntityId',
  'metricKey',
  'sourceUnit',
  'factor',
  'offset',
] as const;

/** Returns whether two bindings turn the same states into the same samples. */
export function hasSameSource(first: BindingSettings, second: BindingSettings): boolean {
  return SOURCE_FIELDS.every((field) => first[field] === second[field]);
}

/** False after the user edited, disabled or deleted `binding`, or lost Pro, during a pull. */
export function isStillActive(dependencies: SyncDependencies, binding: Binding): boolean {
  return getActiveBindings(dependencies).some(
    (current) => current.id === binding.id && hasSameSource(current, binding),
  );
}

/** Records the progress of a pull, unless an edit has made it obsolete. */
export function updateUneditedBinding(
  dependencies: SyncDependencies,
  binding: Binding,
  change: Partial<Binding>,
): void {
  if (isStillActive(dependencies, binding)) {
    dependencies.bindingStore.setState(changeBinding(binding.id, change));
  }
}
