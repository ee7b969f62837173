import { affectsSample, type Binding, isRecorded, recordUpdates } from '@/bindings/binding';
import type { Cursor } from '@/bindings/cursor';
import { mergeUpdates, type ReadingUpdate } from '@/bindings/pulledReadings';
import { listOpenSamples } from '@/bindings/rules/rule';
import { commitBinding } from '@/stores/bindingStore';

import type { SyncDependencies } from '../dependencies';
import { getActiveBindings } from '../selection';
import type { FetchResult } from './fetch';
import { writeUpdates } from './write';

/** The user edited, disabled or deleted the binding, or lost Pro, during its pull. */
export class BindingChangedError extends Error {
  override readonly name = 'BindingChangedError';
}

/**
 * Applies the results of one pull to the health store and to the stored binding. Samples are written
 * before the cursor is stored, so a pull that is interrupted repeats them under the same identifiers.
 * Once the stored binding is not this pull's, applying updates rejects with `BindingChangedError`.
 */
export class BindingProgress {
  private readonly dependencies: SyncDependencies;
  binding: Binding;

  constructor(dependencies: SyncDependencies, binding: Binding) {
    this.dependencies = dependencies;
    this.binding = binding;
  }

  /** Stores `change`, unless the user has changed the binding. */
  async updateBinding(change: Partial<Binding>): Promise<void> {
    const previousBinding = this.binding;
    const nextBinding = { ...previousBinding, ...change };
    // Most pulls find nothing new, and those do not write to storage.
    if (JSON.stringify(nextBinding) === JSON.stringify(previousBinding)) return;

    await commitBinding(this.dependencies.bindingStore, previousBinding.id, (binding) =>
      binding === previousBinding ? nextBinding : binding,
    );
    this.binding = nextBinding;
  }

  /** Applies one interval of history. Updates that the next interval can supersede stay pending. */
  async applyHistory({ cursor, updates }: FetchResult): Promise<Cursor> {
    const { ruleState } = cursor;
    const openIds = [...listOpenSamples(ruleState), ruleState.skippedWeighIn].map(
      (reading) => reading?.id,
    );
    const isPending = ({ id, status }: ReadingUpdate): boolean =>
      status === 'retracted' || openIds.includes(id);
    const allUpdates = mergeUpdates([...cursor.pendingUpdates, ...updates]);
    const nextCursor = { ...cursor, pendingUpdates: allUpdates.filter(isPending) };
    await this.applyUpdates(
      allUpdates.filter((update) => !isPending(update)),
      nextCursor,
    );
    return nextCursor;
  }

  /**
   * Applies the pending updates, and `observedUpdates` from the current states that history has not
   * confirmed. Their inverse becomes pending, so the next pull undoes those that it does not repeat.
   */
  async applyFinalUpdates(cursor: Cursor, observedUpdates: ReadingUpdate[]): Promise<void> {
    const openSamples = listOpenSamples(cursor.ruleState);
    const inverseUpdates = observedUpdates.map(
      ({ id }): ReadingUpdate =>
        openSamples.find((sample) => sample.id === id) ?? { status: 'retracted', id },
    );
    const updates = mergeUpdates([...cursor.pendingUpdates, ...observedUpdates]);
    // Stored first, because the next pull has to undo these updates even if this one dies writing them.
    await this.updateBinding({
      cursor: {
        ...cursor,
        pendingUpdates: mergeUpdates([...cursor.pendingUpdates, ...inverseUpdates]),
        unconfirmedIds: updates
          .filter(
            (update) => affectsSample(this.binding, update) && !isRecorded(this.binding, update),
          )
          .map(({ id }) => id),
      },
    });
    await this.applyUpdates(updates, {
      ...cursor,
      pendingUpdates: inverseUpdates,
      unconfirmedIds: [],
    });
  }

  private async applyUpdates(updates: ReadingUpdate[], cursor: Cursor): Promise<void> {
    if (!getActiveBindings(this.dependencies).includes(this.binding)) {
      throw new BindingChangedError(
        `The binding with id=${this.binding.id} changed during its pull`,
      );
    }
    const newUpdates = updates.filter((update) => !isRecorded(this.binding, update));
    const appliedUpdates = await writeUpdates(
      this.dependencies,
      { ...this.binding, cursor: this.binding.cursor ?? cursor },
      newUpdates,
    );
    await this.updateBinding({ ...recordUpdates(this.binding, appliedUpdates), cursor });
  }
}
