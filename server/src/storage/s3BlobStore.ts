import { createHash } from "node:crypto";
import type { Readable } from "node:stream";

import { NoSuchKey, S3 } from "@aws-sdk/client-s3";

import type { BlobStore } from "./blobStore";
import { rethrowStorageError } from "./blobStore";

const CONNECTION_TIMEOUT_MS = 3000;
const SOCKET_IDLE_TIMEOUT_MS = 10_000;

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Client({ endpoint, region, accessKeyId, secretAccessKey }: S3Settings): S3 {
  return new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    maxAttempts: 2,
    // Not every S3-compatible server supports the SDK's default checksums; writes use Content-MD5.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_IDLE_TIMEOUT_MS,
      // Each download holds a socket, so 50 slow clients would exhaust the default pool.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
}

export function createS3BlobStore(settings: S3Settings): BlobStore {
  const client = createS3Client(settings);
  const { bucket } = settings;

  return {
    async writeBlob(key, bytes) {
      await client
        .putObject({
          Bucket: bucket,
          Key: key,
          Body: bytes,
          ContentType: "image/jpeg",
          ContentMD5: createHash("md5").update(bytes).digest("base64"),
        })
        .catch(rethrowStorageError);
    },

    async openBlob(key) {
      try {
        const object = await client.getObject({ Bucket: bucket, Key: key });
        return { stream: object.Body as Readable, byteCount: object.ContentLength ?? 0 };
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        return rethrowStorageError(error);
      }
    },

    async deleteBlobs(keys) {
      const objects = keys.map((key) => ({ Key: key }));
      const { Errors: errors = [] } = await client
        .deleteObjects({ Bucket: bucket, Delete: { Objects: objects, Quiet: true } })
        .catch(rethrowStorageError);
      if (errors.length > 0)
        rethrowStorageError(new Error(`DeleteObjects failed for ${errors.length} keys.`));
    },

    async checkHealth() {
      await client.headBucket({ Bucket: bucket }).catch(rethrowStorageError);
    },
  };
}
