import { generateKeyPairSync } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, expect, test } from "vitest";

import { parseConfig } from "../../server/src/config";
import { loadVerifiers } from "../../server/src/entitlements/loadVerifiers";
import { createCertificateChain } from "./support/certificateChain";

const directory = await mkdtemp(join(tmpdir(), "perennial-keys-"));
afterAll(() => rm(directory, { recursive: true }));

async function createFile(name: string, content: string | Buffer) {
  await writeFile(join(directory, name), content);
  return join(directory, name);
}

const privateKey = generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey.export({
  type: "pkcs8",
  format: "pem",
});
const serviceAccount = { client_email: "keep@example.com", private_key: privateKey };
const VARIABLES = {
  DATABASE_URL: "postgres://keep@127.0.0.1/keep",
  APPLE_BUNDLE_ID: "com.example.perennial",
  APPLE_APP_ID: "1",
  APPLE_ROOT_CERTIFICATE_FILES: await createFile(
    "root.cer",
    (await createCertificateChain()).rootCertificate,
  ),
  APPLE_ISSUER_ID: "issuer-id",
  APPLE_KEY_ID: "key-id",
  APPLE_PRIVATE_KEY_FILE: await createFile("key.p8", privateKey),
  GOOGLE_PACKAGE_NAME: "com.example.perennial",
  GOOGLE_SERVICE_ACCOUNT_FILE: await createFile("account.json", JSON.stringify(serviceAccount)),
};

// These verifiers address the live stores, so no test calls them.
test("valid key files enable both stores", async () => {
  const verifier = { verifyProof: expect.any(Function), fetchStatus: expect.any(Function) };

  expect(await loadVerifiers(parseConfig(VARIABLES))).toEqual({
    apple: verifier,
    google: verifier,
  });
});

test.each([
  "APPLE_ROOT_CERTIFICATE_FILES",
  "APPLE_PRIVATE_KEY_FILE",
  "GOOGLE_SERVICE_ACCOUNT_FILE",
])("an invalid %s is rejected by name at startup", async (name) => {
  const config = parseConfig({ ...VARIABLES, [name]: await createFile("invalid", "invalid") });

  await expect(loadVerifiers(config)).rejects.toThrow(name);
});
