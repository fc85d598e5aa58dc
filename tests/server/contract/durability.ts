import { beforeEach, describe, expect, test, vi } from "vitest";

import { UPLOAD_RESERVATION_LIFETIME_MS } from "../../../server/src/limits";
import { rethrowStorageError } from "../../../server/src/storage/blobStore";
import type { Fixture } from "../support/fixture";
import type { TestImage } from "../support/images";
import { createJpeg, computeImageSha256 } from "../support/images";
import type { KeepClient } from "../support/keepClient";

export function describeDurability(fixture: Fixture) {
  describe("durability", () => {
    let client: KeepClient;
    let image: TestImage;
    let blobKey: string;

    beforeEach(async () => {
      ({ client } = await fixture.createSubscriber());
      image = await createJpeg("stored");
      blobKey = (await client.uploadCopy("a", image)).body.blobPath;
    });

    async function failStorage(): Promise<never> {
      return rethrowStorageError(new Error("EIO"));
    }

    async function sweepAfterReservationsExpire() {
      fixture.advanceClock(2 * UPLOAD_RESERVATION_LIFETIME_MS);
      await fixture.runMaintenance();
    }

    /** Runs `action` between the next upload's blob write and its commit. */
    function runAfterNextWrite(action: () => Promise<unknown>) {
      const { blobStore } = fixture.server.dependencies;
      const { writeBlob } = blobStore;
      const spy = vi.spyOn(blobStore, "writeBlob").mockImplementationOnce(async (key, bytes) => {
        await writeBlob(key, bytes);
        await action();
      });
      return { getWrittenKey: () => spy.mock.calls[0][0] };
    }

    async function replaceStoredBytes(bytes: Buffer | undefined) {
      const { blobStore } = fixture.server.dependencies;
      await blobStore.deleteBlobs([blobKey]);
      if (bytes !== undefined) await blobStore.writeBlob(blobKey, bytes);
    }

    test("verification returns the checksum of an intact image", async () => {
      const response = await client.get("/copies/a/verification");

      expect(response.body).toEqual({
        sha256: computeImageSha256(image),
        bytes: image.bytes.length,
      });
      expect(response.headers.get("cache-control")).toBe("no-store");
    });

    describe.each([
      ["missing", () => undefined],
      ["truncated", () => image.bytes.subarray(0, -1)],
      ["altered at the same length", () => Buffer.from(image.bytes).fill(0, 1000, 1008)],
    ])("an image that is %s in storage", (_name, createDamagedBytes) => {
      beforeEach(() => replaceStoredBytes(createDamagedBytes()));

      test("fails verification", async () => {
        expect(await client.get("/copies/a/verification")).toMatchObject({
          status: 409,
          code: "copy_damaged",
        });
      });

      test("is repaired by uploading it again", async () => {
        await client.uploadCopy("a", image);

        expect((await client.downloadCopy("a")).bytes).toEqual(image.bytes);
      });
    });

    test("a download that races a replacement returns the new image", async () => {
      const { blobStore } = fixture.server.dependencies;
      const { openBlob } = blobStore;
      const newImage = await createJpeg("new");
      vi.spyOn(blobStore, "openBlob").mockImplementationOnce(async (key) => {
        await client.uploadCopy("a", newImage);
        return openBlob(key);
      });

      expect((await client.downloadCopy("a")).bytes).toEqual(newImage.bytes);
    });

    test("an invalid replacement leaves the old copy intact", async () => {
      const response = await client.uploadCopy("a", {
        ...image,
        bytes: image.bytes.subarray(0, 900),
      });

      expect(response.status).toBe(422);
      expect((await client.downloadCopy("a")).bytes).toEqual(image.bytes);
    });

    test("a replacement whose write fails leaves the old copy intact", async () => {
      runAfterNextWrite(failStorage);

      const response = await client.uploadCopy("a", await createJpeg("new"));

      expect(response).toMatchObject({ status: 503, code: "storage_unavailable" });
      expect((await client.downloadCopy("a")).bytes).toEqual(image.bytes);
    });

    test("a replacement whose commit fails leaves the old copy intact", async () => {
      vi.spyOn(fixture.server.dependencies.database.copies, "commitCopy").mockRejectedValueOnce(
        new Error("ECONNRESET"),
      );

      const response = await client.uploadCopy("a", await createJpeg("new"));
      await sweepAfterReservationsExpire();

      expect(response).toMatchObject({ status: 500, code: "internal_error" });
      expect((await client.downloadCopy("a")).bytes).toEqual(image.bytes);
    });

    test("a commit whose acknowledgement is lost keeps its image", async () => {
      const { copies } = fixture.server.dependencies.database;
      const { commitCopy } = copies;
      vi.spyOn(copies, "commitCopy").mockImplementationOnce(async (...parameters) => {
        await commitCopy(...parameters);
        throw new Error("ECONNRESET");
      });

      const response = await client.uploadCopy("b", image);
      await sweepAfterReservationsExpire();

      expect(response.status).toBe(500);
      expect((await client.downloadCopy("b")).bytes).toEqual(image.bytes);
    });

    test("the sweep deletes an interrupted upload's blob and no other", async () => {
      const { getWrittenKey } = runAfterNextWrite(failStorage);
      await client.uploadCopy("b", image);

      await sweepAfterReservationsExpire();

      expect(await fixture.hasBlob(getWrittenKey())).toBe(false);
      expect(await fixture.hasBlob(blobKey)).toBe(true);
    });

    test("the sweep retries a failed blob deletion", async () => {
      vi.spyOn(fixture.server.dependencies.blobStore, "deleteBlobs").mockImplementationOnce(
        failStorage,
      );
      expect((await client.delete("/account")).status).toBe(204);
      expect(await fixture.hasBlob(blobKey)).toBe(true);

      await fixture.runMaintenance();

      expect(await fixture.hasBlob(blobKey)).toBe(false);
    });

    test("the sweep keeps the blob of an upload in progress", async () => {
      runAfterNextWrite(fixture.runMaintenance);

      await client.uploadCopy("b", image);

      expect((await client.downloadCopy("b")).bytes).toEqual(image.bytes);
    });

    test("the sweep keeps a blob that the database has no record of", async () => {
      const unknownKey = `00/${"0".repeat(30)}.jpg`;
      await fixture.server.dependencies.blobStore.writeBlob(unknownKey, image.bytes);

      await sweepAfterReservationsExpire();

      expect(await fixture.hasBlob(unknownKey)).toBe(true);
    });

    test("an upload whose blob was swept is not acknowledged", async () => {
      runAfterNextWrite(sweepAfterReservationsExpire);

      const response = await client.uploadCopy("b", image);

      expect(response.status).toBe(503);
      expect(await client.listCopies()).toMatchObject([{ assetId: "a" }]);
    });

    test("an upload that races account deletion leaves no image", async () => {
      const { getWrittenKey } = runAfterNextWrite(() => client.delete("/account"));

      const response = await client.uploadCopy("b", image);

      expect(response.status).toBe(401);
      expect(await fixture.hasBlob(getWrittenKey())).toBe(false);
    });
  });
}
