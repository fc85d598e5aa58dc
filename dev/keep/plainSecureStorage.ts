import type { SecureStorage } from "../../src/ports/secureStorage";

const KEY_PREFIX = "perennial.secure.";

/** Stores values unencrypted, since a browser has no keychain. */
export function createPlainSecureStorage(
  storage: Pick<Storage, "getItem" | "setItem" | "removeItem">,
): SecureStorage {
  return {
    getItem: async (key) => storage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => storage.setItem(KEY_PREFIX + key, value),
    deleteItem: async (key) => storage.removeItem(KEY_PREFIX + key),
  };
}
