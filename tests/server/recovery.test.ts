import { open, rename } from "node:fs/promises";

import { describe, expect, onTestFinished, test, vi } from "vitest";

import { generateBlobKey } from "../../server/src/storage/blobStore";
import { openDirectoryBlobStore } from "../../server/src/storage/directoryBlobStore";
import { createJpeg } from "./support/images";
import { startDatabaseProxy } from "./support/loopback";
import { setUpProduction } from "./support/production";

const production = setUpProduction();

describe("a failing disk", () => {
  test("gives 503, and the server recovers without a restart", async () => {
    const { client } = await production.startWithSubscriber();
    const { directory } = production.storage;
    const image = await createJpeg("old");
    await client.uploadCopy("a", image);

    await rename(directory, `${directory}.unmounted`);
    const responses = [
      await client.uploadCopy("a", await createJpeg("new")),
      await client.uploadCopy("a", image),
      await client.downloadCopy("a"),
      await client.get("/copies/a/verification"),
      await client.get("/health"),
    ];
    await rename(`${directory}.unmounted`, directory);

    for (const response of responses)
      expect(response).toMatchObject({ status: 503, code: "storage_unavailable" });
    expect((await client.downloadCopy("a")).bytes).toEqual(image.bytes);
    expect((await client.uploadCopy("b", image)).status).toBe(200);
    expect((await client.get("/health")).status).toBe(200);
  });

  test.each([
    ["file", "isFile"],
    ["directory", "isDirectory"],
  ])("fails a write if fsync of the %s fails", async (_name, predicateName) => {
    const blobStore = await openDirectoryBlobStore(production.storage.directory);
    const handle = await open(production.storage.directory);
    await handle.close();
    const spy = vi.spyOn(Object.getPrototypeOf(handle), "sync").mockImplementation(async function (
      this: any,
    ) {
      if ((await this.stat())[predicateName]()) throw new Error("EIO");
    });
    onTestFinished(() => spy.mockRestore());

    const write = blobStore.writeBlob(generateBlobKey(), Buffer.from("bytes"));

    await expect(write).rejects.toMatchObject({ code: "storage_unavailable" });
  });
});

describe("a lost database", () => {
  async function startBehindProxy() {
    const proxy = await startDatabaseProxy(production.storage.database.url);
    onTestFinished(proxy.close);
    return { proxy, ...(await production.startWithSubscriber({ DATABASE_URL: proxy.url })) };
  }

  test("gives 5xx and never 401, and the server recovers without a restart", async () => {
    const { proxy, client, account } = await startBehindProxy();
    const image = await createJpeg();
    await client.uploadCopy("a", image);

    proxy.beginOutage();
    const responses = [
      await client.uploadCopy("b", image),
      await client.get("/copies"),
      await client.post("/auth/login", account),
      await client.get("/health"),
    ];
    proxy.endOutage();

    expect(responses.map(({ status }) => status)).toEqual([500, 500, 500, 503]);
    expect((await client.downloadCopy("a")).bytes).toEqual(image.bytes);
    expect((await client.uploadCopy("b", image)).status).toBe(200);
    expect((await client.post("/auth/login", account)).status).toBe(200);
  });

  test("during a replacement's transaction leaves the old copy intact", async () => {
    const { proxy, client, account } = await startBehindProxy();
    const oldImage = await createJpeg("old");
    await client.uploadCopy("a", oldImage);
    const lock = await production.blockCommits(account.userId);
    const replacement = client.uploadCopy("a", await createJpeg("new"));
    await lock.waitUntilBlocked();

    proxy.beginOutage();
    expect((await replacement).status).toBe(500);
    proxy.endOutage();
    await lock.release();

    expect((await client.downloadCopy("a")).bytes).toEqual(oldImage.bytes);
  });
});
