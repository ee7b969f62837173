import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '@/stores/storage';

/** Readable by a background sync on a locked phone, and never part of a backup. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const keychainStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  async removeItem(key) {
    await SecureStore.deleteItemAsync(key, OPTIONS);
    // On iOS, deleteItemAsync resolves even when the deletion fails.
    if ((await SecureStore.getItemAsync(key, OPTIONS)) !== null) {
      throw new Error(`Keychain item key=${key} still exists after deletion`);
    }
  },
};
