import * as SecureStore from "expo-secure-store";

import type { SecureStorage } from "../src/ports/secureStorage";

export function createSecureStorage(): SecureStorage {
  // iOS can launch the app while the phone is locked, and a backup must not carry the token.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    deleteItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
