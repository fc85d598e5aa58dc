import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { startDevKeepServer } from "../../../dev/keepServer/startDevKeepServer";
import { createS3BlobStore } from "../../../server/src/storage/s3BlobStore";
import { createTemporaryStorage } from "../../support/keepServer";
import { describeContract } from "../contract/describeContract";
import type { StartServer } from "../support/fixture";
import { createJpeg, computeImageSha256 } from "../support/images";
import { KeepClient } from "../support/keepClient";
import { setUpProduction } from "../support/production";
import { startSeaweedFs } from "./seaweedFs";

let seaweedFs: Awaited<ReturnType<typeof startSeaweedFs>>;

beforeAll(async () => {
  seaweedFs = await startSeaweedFs();
});
afterAll(() => seaweedFs?.stop());

/**
 * Requests alternate between two instances. They share one set of adapters, so that a fault which a
 * test injects applies to both. The suite below runs two separate processes.
 */
const startTwoInstances: StartServer = async (overrides) => {
  const storage = await createTemporaryStorage();
  const first = await startDevKeepServer({
    databaseUrl: storage.database.url,
    storageDirectory: storage.directory,
    overrides: { ...overrides, blobStore: createS3BlobStore(seaweedFs.settings) },
  });
  const second = await startDevKeepServer({ overrides: first.dependencies });
  let requestCount = 0;

  return {
    ...first,
    get url() {
      requestCount += 1;
      return requestCount % 2 === 0 ? first.url : second.url;
    },
    async close() {
      await second.close();
      await first.close();
      await storage.remove();
    },
  };
};

describeContract("two instances on PostgreSQL and SeaweedFS", startTwoInstances);

describe("production processes on SeaweedFS", () => {
  const production = setUpProduction();

  function startProcess(variables: Record<string, string> = {}) {
    const { endpoint, bucket, accessKeyId, secretAccessKey } = seaweedFs.settings;
    return production.startWithSubscriber({
      S3_ENDPOINT: endpoint,
      S3_BUCKET: bucket,
      S3_ACCESS_KEY_ID: accessKeyId,
      S3_SECRET_ACCESS_KEY: secretAccessKey,
      ...variables,
    });
  }

  test("one process serves a copy that another stored before it was killed", async () => {
    const [first, second] = await Promise.all([startProcess(), startProcess()]);
    const image = await createJpeg("shared", 1600, 1200);

    await first.client.uploadCopy("a", image);
    await first.server.stop("SIGKILL");

    const download = await new KeepClient(second.server, first.account.token).downloadCopy("a");
    expect(computeImageSha256(download)).toBe(computeImageSha256(image));
  });

  test.each(["S3_BUCKET", "S3_SECRET_ACCESS_KEY"])("a wrong %s fails at startup", async (name) => {
    await expect(startProcess({ [name]: "wrong" })).rejects.toThrow(
      "The image storage is unavailable",
    );
  });
});
