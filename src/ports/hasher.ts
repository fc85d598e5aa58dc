export interface Hasher {
  /** Returns the digest as lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}
