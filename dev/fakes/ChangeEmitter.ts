/** The `subscribeToChanges` half of a stand-in. */
export class ChangeEmitter {
  private readonly callbacks = new Set<() => void>();

  subscribeToChanges(callback: () => void): () => void {
    this.callbacks.add(callback);
    return () => this.callbacks.delete(callback);
  }

  removeSubscriptions(): void {
    this.callbacks.clear();
  }

  emitChange(): void {
    for (const callback of [...this.callbacks]) callback();
  }
}
