// Follows expo-secure-store's src/SecureStore.ts.
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keychainItems = new Map<string, { value: string; keychainAccessible?: number }>();

function assertValidKey(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore.");
}

export async function getItemAsync(key: string) {
  assertValidKey(key);
  return keychainItems.get(key)?.value ?? null;
}

export async function setItemAsync(key: string, value: string, options = {}) {
  assertValidKey(key);
  keychainItems.set(key, { value, ...options });
}

export async function deleteItemAsync(key: string) {
  assertValidKey(key);
  keychainItems.delete(key);
}
