import { randomBytes } from "node:crypto";

import { hash, verify } from "@node-rs/argon2";

// The library's default algorithm is argon2id. `memoryCost` is in KiB.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
// Keyboards differ in whether they compose accented characters.
const PASSWORD_NORMALIZATION_FORM = "NFKC";
const TOKEN_BYTE_COUNT = 32;

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(PASSWORD_NORMALIZATION_FORM), ARGON2_OPTIONS);
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize(PASSWORD_NORMALIZATION_FORM));
}

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
}
