import type { KeyValueStorage } from './KeyValueStorage';

/** Returns storage over `items`, which lasts as long as the process. */
export function createMemoryStorage(items = new Map<string, string>()): KeyValueStorage {
  return {
    async getItem(key) {
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
