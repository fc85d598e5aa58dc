import { webcrypto } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" } as const;

export function digest(algorithm: string, data: Uint8Array) {
  return webcrypto.subtle.digest(algorithm, data);
}
