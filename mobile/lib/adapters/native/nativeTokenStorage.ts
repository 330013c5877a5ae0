import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../tokenStorage';

/** A refresh can finish after the screen locks, and a session must not migrate to another phone with a backup. */
const OPTIONS: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStorage: TokenStorage = {
  // An unreadable value leads to sign-in, which keeps the local data.
  getValue: (key) => SecureStore.getItemAsync(key, OPTIONS).catch(() => null),
  setValue: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteValue: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
