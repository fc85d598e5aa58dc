import type { Hasher } from "../../src/ports/hasher";

export function createWebCryptoHasher(): Hasher {
  return {
    async computeSha256(bytes) {
      const digest = await crypto.subtle.digest("SHA-256", bytes as Uint8Array<ArrayBuffer>);
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0")).join(
        "",
      );
    },
  };
}
