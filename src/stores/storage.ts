/** String storage: AsyncStorage for settings, and the keychain for credentials. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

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

/** A write that the phone refused, most often because its storage is full. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
}
