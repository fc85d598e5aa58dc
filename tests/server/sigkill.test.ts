import { readdir } from "node:fs/promises";

import { range } from "es-toolkit";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

import type { TemporaryStorage } from "../support/keepServer";
import { createTemporaryStorage } from "../support/keepServer";
import { createJpeg, computeImageSha256 } from "./support/images";
import { KeepClient } from "./support/keepClient";
import { WAIT_OPTIONS } from "./support/production";
import type { ServerProcess } from "./support/serverProcess";
import { insertSubscriber, spawnProductionServer } from "./support/serverProcess";

const KILL_COUNT = 50;
const UPLOADER_COUNT = 8;
const SETUP_TIMEOUT_MS = 15 * 60_000;

interface UploadHistory {
  acknowledgedSha256?: string;
  /** Uploads after the acknowledged one that got no response. Any of them may have committed. */
  unacknowledgedSha256s: string[];
}

describe(`after ${KILL_COUNT} SIGKILLs during concurrent uploads`, () => {
  const histories = new Map<string, UploadHistory>();
  let storage: TemporaryStorage;
  let server: ServerProcess;
  let client: KeepClient;

  /** Returns false if the connection failed. */
  async function recordUpload(assetId: string, seed: string) {
    const image = await createJpeg(seed, 400, 300);
    const history = histories.get(assetId) ?? { unacknowledgedSha256s: [] };
    history.unacknowledgedSha256s.push(computeImageSha256(image));
    histories.set(assetId, history);

    const response = await client.uploadCopy(assetId, image).catch(() => undefined);
    if (response === undefined) return false;
    expect(response.status).toBe(200);
    histories.set(assetId, {
      acknowledgedSha256: computeImageSha256(image),
      unacknowledgedSha256s: [],
    });
    return true;
  }

  /** Kills the server right after an acknowledgement, while the other uploads are in progress. */
  async function uploadUntilKilled(round: number) {
    let remainingCount = 1 + (round % 12);
    await Promise.all(
      range(UPLOADER_COUNT).map(async (uploaderIndex) => {
        for (let sequence = 0; ; sequence += 1) {
          const seed = `${round}-${uploaderIndex}-${sequence}`;
          const assetId = uploaderIndex % 2 === 0 ? `new-${seed}` : `replaced-${uploaderIndex}`;
          if (!(await recordUpload(assetId, seed))) return;
          remainingCount -= 1;
          if (remainingCount === 0) await server.stop("SIGKILL");
        }
      }),
    );
    expect(remainingCount).toBeLessThanOrEqual(0);
  }

  async function restartServer() {
    server = await spawnProductionServer(storage);
    client = new KeepClient(server, client.token);
  }

  async function expectAcknowledgedCopiesIntact(assetIdPrefix: string) {
    for (const [assetId, { acknowledgedSha256, unacknowledgedSha256s }] of histories) {
      if (acknowledgedSha256 === undefined || !assetId.startsWith(assetIdPrefix)) continue;
      const download = await client.downloadCopy(assetId);
      expect([acknowledgedSha256, ...unacknowledgedSha256s], assetId).toContain(
        computeImageSha256(download),
      );
    }
  }

  async function listImageFiles() {
    const paths = await readdir(storage.directory, { recursive: true });
    return paths.filter((path) => path.endsWith(".jpg")).sort();
  }

  beforeAll(async () => {
    storage = await createTemporaryStorage();
    server = await spawnProductionServer(storage);
    const { token } = await insertSubscriber(server.url, storage.database);
    client = new KeepClient(server, token);
    for (const round of range(KILL_COUNT)) {
      await uploadUntilKilled(round);
      await restartServer();
      // Checked in each round, because the next round replaces these copies again.
      await expectAcknowledgedCopiesIntact("replaced-");
    }
  }, SETUP_TIMEOUT_MS);

  afterAll(async () => {
    await server?.stop("SIGKILL");
    await storage?.remove();
  });

  test("every acknowledged copy is returned byte for byte", async () => {
    const acknowledged = [...histories.values()].filter((history) => history.acknowledgedSha256);

    expect(acknowledged.length).toBeGreaterThan(KILL_COUNT);
    await expectAcknowledgedCopiesIntact("");
  });

  test("every listed copy is intact", async () => {
    const copies = await client.listCopies();

    expect(copies.length).toBeGreaterThan(KILL_COUNT);
    for (const { assetId, sha256 } of copies)
      expect(computeImageSha256(await client.downloadCopy(assetId))).toBe(sha256);
  });

  test("the usage totals match the list", async () => {
    const copies = await client.listCopies();

    expect((await client.get("/copies")).body.usage).toMatchObject({
      copyCount: copies.length,
      usedBytes: copies.reduce((total, { bytes }) => total + bytes, 0),
    });
  });

  test("the startup sweep leaves exactly the listed images", async () => {
    const expectedPaths = (await client.listCopies()).map(({ blobPath }) => blobPath).sort();
    expect((await listImageFiles()).length).toBeGreaterThan(expectedPaths.length);
    await storage.database.query(
      "UPDATE unreferenced_blobs SET reserved_at = reserved_at - interval '2 hours'",
    );

    await server.stop();
    await restartServer();

    await vi.waitFor(
      async () => expect(await listImageFiles()).toEqual(expectedPaths),
      WAIT_OPTIONS,
    );
  });
});
