import type { KeyValueStorage } from '@/stores/storage';

/** In-memory storage whose reads and writes can fail. */
export class FakeStorage implements KeyValueStorage {
  readonly items: Map<string, string>;
  /** The key of every `setItem` call, in order. */
  readonly writtenKeys: string[] = [];
  canRead = true;
  canWrite = true;
  /** When set, decides whether each write or removal is applied. */
  interceptWrite?: (applyWrite: () => void) => void;

  constructor(items: Iterable<[string, string]> = []) {
    this.items = new Map(items);
  }

  async getItem(key: string) {
    if (!this.canRead) throw new Error(`Cannot read key=${key}`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (!this.canWrite) throw new Error(`Cannot write key=${key}`);
    this.writtenKeys.push(key);
    this.executeWrite(() => this.items.set(key, value));
  }

  async removeItem(key: string) {
    if (!this.canWrite) throw new Error(`Cannot remove key=${key}`);
    this.executeWrite(() => this.items.delete(key));
  }

  private executeWrite(applyWrite: () => void) {
    if (this.interceptWrite) this.interceptWrite(applyWrite);
    else applyWrite();
  }
}
