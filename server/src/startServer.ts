import type { FastifyInstance } from "fastify";

import { createApp, registerRoutes } from "./app";
import type { Config } from "./config";
import { openPostgresDatabase } from "./db/postgresDatabase";
import type { Dependencies, MailSettings } from "./dependencies";
import { loadVerifiers } from "./entitlements/loadVerifiers";
import { DEFAULT_LIMITS } from "./limits";
import { createSmtpMailer } from "./mail/smtpMailer";
import { scheduleMaintenance } from "./maintenance";
import type { BlobStore } from "./storage/blobStore";
import { openDirectoryBlobStore } from "./storage/directoryBlobStore";

const STORAGE_SAMPLE_SIZE = 20;

async function openBlobStore({ s3, STORAGE_DIRECTORY }: Config): Promise<BlobStore> {
  if (s3 === null) return openDirectoryBlobStore(STORAGE_DIRECTORY);
  // The S3 library is large, so it is imported only if it is used.
  const { createS3BlobStore } = await import("./storage/s3BlobStore");
  return createS3BlobStore({
    endpoint: s3.S3_ENDPOINT,
    region: s3.S3_REGION,
    bucket: s3.S3_BUCKET,
    accessKeyId: s3.S3_ACCESS_KEY_ID,
    secretAccessKey: s3.S3_SECRET_ACCESS_KEY,
  });
}

function createMailSettings({ mail }: Config): MailSettings | null {
  if (mail === null) return null;
  return {
    mailer: createSmtpMailer(mail.SMTP_URL, mail.MAIL_FROM),
    getPublicUrl: () => mail.PUBLIC_URL,
  };
}

/** Detects an unmounted volume, a wrong bucket, or a second instance with its own directory. */
async function requireMatchingStorage({ blobStore, database }: Dependencies): Promise<void> {
  const blobKeys = await database.copies.sampleBlobKeys(STORAGE_SAMPLE_SIZE);
  const blobs = await Promise.all(blobKeys.map((blobKey) => blobStore.openBlob(blobKey)));
  for (const blob of blobs) blob?.stream.destroy();
  if (blobs.length > 0 && blobs.every((blob) => blob === undefined)) {
    throw new Error(
      "The storage does not hold this database's images. Check STORAGE_DIRECTORY or S3_BUCKET.",
    );
  }
}

/** Starts the production server. Closing the result drains its requests and closes the database. */
export async function startServer(config: Config): Promise<FastifyInstance> {
  const app = createApp({ logLevel: config.LOG_LEVEL, trustedProxies: config.TRUSTED_PROXIES });
  for (const warning of config.warnings) app.log.warn(warning);

  const blobStore = await openBlobStore(config);
  await blobStore.checkHealth();
  const dependencies: Dependencies = {
    blobStore,
    purchaseVerifiers: await loadVerifiers(config),
    mail: createMailSettings(config),
    database: await openPostgresDatabase(config.DATABASE_URL, app.log),
    limits: DEFAULT_LIMITS,
    getTime: Date.now,
  };
  app.addHook("onClose", () => dependencies.database.close());
  await requireMatchingStorage(dependencies);
  scheduleMaintenance(app, dependencies);
  await registerRoutes(app, dependencies);
  await app.listen({ host: config.HOST, port: config.PORT });
  return app;
}
