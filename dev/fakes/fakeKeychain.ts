import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/stores/storage';

const KEY_PREFIX = 'dev.keychain.';

/** An unencrypted keychain that survives a reload. */
export const fakeKeychain: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
};

export async function listKeychainKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
}
