import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import type { CopyMetadata } from "../../../api/copies";
import { encodeUploadFields } from "../../../api/uploadForm";
import type { Fixture } from "../support/fixture";
import { createJpeg, computeImageSha256 } from "../support/images";

const METADATA: CopyMetadata = {
  takenAt: "2022-12-19T21:30:00.123-05:00",
  timePrecision: "posted",
  width: 96,
  height: 64,
  place: 'L\'Haÿ-les-Roses; "東京" 🌹',
  coordinates: { latitude: -33.868_819_7, longitude: 151.209_295_5 },
  burstId: "null",
  scores: {
    docScore: 1e-9,
    screenScore: 0,
    faceCount: 2,
    qualityScore: 0.1 + 0.2,
    signature: "a+/=\\",
    scorerVersion: 3,
  },
  isMarkedAsMemory: true,
  original: { fileName: "IMG_\u0000\ud83d.HEIC", width: 4032, height: 0 },
};

export function describeCopies(fixture: Fixture) {
  describe("copies", () => {
    test("a 1600 px upload is returned byte for byte", async () => {
      const { client } = await fixture.createSubscriber();
      const image = await createJpeg("largest", 1600, 1600);

      const upload = await client.uploadCopy("a", image);

      expect(upload.body).toEqual({ blobPath: expect.any(String), bytes: image.bytes.length });
      const download = await client.downloadCopy("a");
      expect(download.headers.get("content-type")).toBe("image/jpeg");
      expect(computeImageSha256(download)).toBe(computeImageSha256(image));
    });

    test("the list returns every metadata field unchanged", async () => {
      const { client } = await fixture.createSubscriber();
      const image = await createJpeg();
      const fields = { ...METADATA, sha256: computeImageSha256(image) };

      const upload = await client.uploadCopy(
        "a",
        image,
        Object.fromEntries(encodeUploadFields(fields)),
      );

      expect(await client.listCopies()).toEqual([{ assetId: "a", ...upload.body, ...fields }]);
    });

    test("the blob path does not contain the asset id", async () => {
      const { client } = await fixture.createSubscriber();

      const upload = await client.uploadCopy("Z_-".repeat(42) + "ZZ", await createJpeg());

      expect(upload.body.blobPath).toMatch(/^[0-9a-f]{2}\/[0-9a-f]{30}\.jpg$/);
    });

    test("a repeated upload changes nothing", async () => {
      const { client } = await fixture.createSubscriber();
      const image = await createJpeg();
      const firstUpload = await client.uploadCopy("a", image);
      const { body: expectedPage } = await client.get("/copies");

      const secondUpload = await client.uploadCopy("a", image);

      expect(secondUpload).toMatchObject({ status: 200, body: firstUpload.body });
      expect((await client.get("/copies")).body).toEqual(expectedPage);
    });

    test("the same image with new metadata updates the metadata", async () => {
      const { client } = await fixture.createSubscriber();
      const image = await createJpeg();
      await client.uploadCopy("a", image, { place: "Paris" });

      await client.uploadCopy("a", image);

      expect(await client.listCopies()).toMatchObject([{ place: null }]);
    });

    test("a replacement serves the new image and deletes the old one", async () => {
      const { client } = await fixture.createSubscriber();
      const { body: oldReceipt } = await client.uploadCopy("a", await createJpeg("old"));
      const newImage = await createJpeg("new", 32, 32);

      await client.uploadCopy("a", newImage);

      expect((await client.downloadCopy("a")).bytes).toEqual(newImage.bytes);
      expect(await fixture.hasBlob(oldReceipt.blobPath)).toBe(false);
    });

    test("concurrent replacements leave one consistent copy", async () => {
      const { client } = await fixture.createSubscriber();
      const images = await Promise.all(
        range(8).map((index) => createJpeg(String(index), 32 + index, 32)),
      );

      const uploads = await Promise.all(images.map((image) => client.uploadCopy("a", image)));

      const { copies, usage } = (await client.get("/copies")).body;
      expect(usage).toMatchObject({ copyCount: 1, usedBytes: copies[0].bytes });
      expect(computeImageSha256(await client.downloadCopy("a"))).toBe(copies[0].sha256);
      for (const { body: receipt } of uploads) {
        expect(await fixture.hasBlob(receipt.blobPath)).toBe(
          receipt.blobPath === copies[0].blobPath,
        );
      }
    });

    test("deleting a copy removes its row, its image and its usage", async () => {
      const { client } = await fixture.createSubscriber();
      const { body: receipt } = await client.uploadCopy("a", await createJpeg());

      expect((await client.delete("/copies/a")).status).toBe(204);

      expect(await client.downloadCopy("a")).toMatchObject({ status: 404, code: "copy_not_found" });
      expect(await fixture.hasBlob(receipt.blobPath)).toBe(false);
      expect((await client.get("/copies")).body).toMatchObject({
        copies: [],
        usage: { copyCount: 0, usedBytes: 0 },
      });
    });

    test("deleting an absent copy succeeds, so a retry is safe", async () => {
      const { client } = await fixture.createAccount();

      expect((await client.delete("/copies/absent")).status).toBe(204);
    });

    test.each([1, 2, 3, 6, 7])("pages of %i list each copy once, in byte order", async (limit) => {
      const { client } = await fixture.createSubscriber();
      const image = await createJpeg();
      await Promise.all(
        ["b", "_", "A", "-", "a", "0"].map((assetId) => client.uploadCopy(assetId, image)),
      );

      const copies = await client.listCopies(limit);

      expect(copies.map(({ assetId }) => assetId)).toEqual(["-", "0", "A", "_", "a", "b"]);
    });

    test("a cursor survives the deletion of its copy", async () => {
      const { client } = await fixture.createSubscriber();
      const image = await createJpeg();
      await Promise.all(["a", "b"].map((assetId) => client.uploadCopy(assetId, image)));
      const { nextCursor } = (await client.get("/copies?limit=1")).body;

      await client.delete("/copies/a");

      const { body: page } = await client.get(`/copies?limit=1&cursor=${nextCursor}`);
      expect(page).toMatchObject({ copies: [{ assetId: "b" }], nextCursor: null });
    });

    test.each(["limit=0", "limit=501", "limit=many", "cursor=%27"])(
      "the list rejects ?%s",
      async (query) => {
        const { client } = await fixture.createAccount();

        expect((await client.get(`/copies?${query}`)).code).toBe("invalid_request");
      },
    );

    test("an image is cached privately", async () => {
      const { client } = await fixture.createSubscriber();
      await client.uploadCopy("a", await createJpeg());

      const { headers } = await client.downloadCopy("a");

      expect(headers.get("cache-control")).toBe("private, no-cache");
    });

    test("an image is revalidated by ETag", async () => {
      const { client } = await fixture.createSubscriber();
      await client.uploadCopy("a", await createJpeg());
      const { headers } = await client.downloadCopy("a");

      const response = await client.get("/copies/a/image", {
        "if-none-match": `"other", W/${headers.get("etag")}`,
      });

      expect(response.status).toBe(304);
    });

    test("a replacement invalidates the ETag", async () => {
      const { client } = await fixture.createSubscriber();
      await client.uploadCopy("a", await createJpeg("old"));
      const etag = (await client.downloadCopy("a")).headers.get("etag")!;

      await client.uploadCopy("a", await createJpeg("new"));

      expect((await client.get("/copies/a/image", { "if-none-match": etag })).status).toBe(200);
    });
  });
}
