// The store libraries are large, so each is imported only if its store is configured.
import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFile } from "node:fs/promises";

import { attempt } from "es-toolkit";
import { z } from "zod";

import type { AppleConfig, Config, GoogleConfig } from "../config";
import type { PurchaseVerifier, PurchaseVerifiers } from "./purchaseVerifier";

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().refine(isPrivateKey),
});

function isPrivateKey(pem: string): boolean {
  const [error] = attempt(() => createPrivateKey(pem));
  return error === null;
}

function isCertificate(bytes: Buffer): boolean {
  const [error] = attempt(() => new X509Certificate(bytes));
  return error === null;
}

async function loadAppleVerifier(
  config: AppleConfig,
  isSandbox: boolean,
): Promise<PurchaseVerifier> {
  const { AppStoreServerAPIClient, Environment, SignedDataVerifier } =
    await import("@apple/app-store-server-library");
  const { createAppleVerifier } = await import("./appleVerifier");

  const privateKey = await readFile(config.APPLE_PRIVATE_KEY_FILE, "utf8");
  if (!isPrivateKey(privateKey))
    throw new Error("APPLE_PRIVATE_KEY_FILE is not a PEM private key.");
  const roots = await Promise.all(
    config.APPLE_ROOT_CERTIFICATE_FILES.map((path) => readFile(path)),
  );
  if (!roots.every(isCertificate))
    throw new Error("APPLE_ROOT_CERTIFICATE_FILES must list X.509 certificates.");
  const environment = isSandbox ? Environment.SANDBOX : Environment.PRODUCTION;
  const enableOnlineChecks = true;
  return createAppleVerifier(
    new SignedDataVerifier(
      roots,
      enableOnlineChecks,
      environment,
      config.APPLE_BUNDLE_ID,
      config.APPLE_APP_ID,
    ),
    new AppStoreServerAPIClient(
      privateKey,
      config.APPLE_KEY_ID,
      config.APPLE_ISSUER_ID,
      config.APPLE_BUNDLE_ID,
      environment,
    ),
  );
}

async function loadGoogleVerifier(
  config: GoogleConfig,
  isSandbox: boolean,
): Promise<PurchaseVerifier> {
  const { androidpublisher, auth } = await import("@googleapis/androidpublisher");
  const { createGoogleVerifier } = await import("./googleVerifier");

  const text = await readFile(config.GOOGLE_SERVICE_ACCOUNT_FILE, "utf8");
  const [, serviceAccount] = attempt(() => serviceAccountSchema.parse(JSON.parse(text)));
  if (serviceAccount === null)
    throw new Error("GOOGLE_SERVICE_ACCOUNT_FILE is not a service account's JSON key.");
  const credentials = new auth.JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: ["https://www.googleapis.com/auth/androidpublisher"],
  });
  const publisher = androidpublisher({ version: "v3", auth: credentials });
  return createGoogleVerifier({ publisher, packageName: config.GOOGLE_PACKAGE_NAME, isSandbox });
}

/** Reads and validates the key files. It makes no network request. */
export async function loadVerifiers({
  apple,
  google,
  STORE_ENVIRONMENT,
}: Config): Promise<PurchaseVerifiers> {
  const isSandbox = STORE_ENVIRONMENT === "sandbox";
  return {
    apple: apple === null ? undefined : await loadAppleVerifier(apple, isSandbox),
    google: google === null ? undefined : await loadGoogleVerifier(google, isSandbox),
  };
}
