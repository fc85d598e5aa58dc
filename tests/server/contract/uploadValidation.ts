import { beforeEach, describe, expect, test } from "vitest";

import { MAX_COPY_BYTES } from "../../../api/copies";
import type { Fixture } from "../support/fixture";
import type { TestImage } from "../support/images";
import { createJpeg, createNoise } from "../support/images";
import type { KeepClient, KeepResponse } from "../support/keepClient";
import { createUploadForm } from "../support/keepClient";

const START_OF_FRAME_MARKER = Buffer.from([0xff, 0xc0]);

export function describeUploadValidation(fixture: Fixture) {
  describe("upload validation", () => {
    let client: KeepClient;
    let image: TestImage;

    beforeEach(async () => {
      ({ client } = await fixture.createSubscriber());
      image = await createJpeg();
    });

    function uploadBytes(bytes: Buffer) {
      return client.uploadCopy("a", { ...image, bytes });
    }

    function createPixels() {
      return createNoise("validation", image.width, image.height);
    }

    async function expectRejection(response: KeepResponse, status: number, code: string) {
      expect(response).toMatchObject({ status, code });
      expect(await client.listCopies()).toEqual([]);
    }

    test("a progressive JPEG is accepted", async () => {
      const bytes = await createPixels().jpeg({ progressive: true }).toBuffer();

      expect((await uploadBytes(bytes)).status).toBe(200);
    });

    test("a 1x1 JPEG is accepted", async () => {
      expect((await client.uploadCopy("a", await createJpeg("pixel", 1, 1))).status).toBe(200);
    });

    test.each(["png", "webp"] as const)("a %s labelled image/jpeg is rejected", async (format) => {
      const bytes = await createPixels().toFormat(format).toBuffer();

      await expectRejection(await uploadBytes(bytes), 415, "image_not_jpeg");
    });

    test("an empty file is rejected", async () => {
      await expectRejection(await uploadBytes(Buffer.alloc(0)), 415, "image_not_jpeg");
    });

    test.each([3, 200, 1500, -10, -3])(
      "a JPEG truncated at offset %i is rejected",
      async (offset) => {
        await expectRejection(
          await uploadBytes(image.bytes.subarray(0, offset)),
          422,
          "image_corrupt",
        );
      },
    );

    test("a truncated JPEG with a valid end marker is rejected", async () => {
      const bytes = Buffer.concat([image.bytes.subarray(0, -100), image.bytes.subarray(-2)]);

      await expectRejection(await uploadBytes(bytes), 422, "image_corrupt");
    });

    test.each([
      [1601, 8],
      [8, 1601],
    ])("a %ix%i JPEG is rejected", async (width, height) => {
      const response = await client.uploadCopy("a", await createJpeg("long", width, height));

      await expectRejection(response, 422, "image_dimensions_exceeded");
    });

    test("a header that declares 65000x65000 pixels is rejected before decoding", async () => {
      const bytes = Buffer.from(image.bytes);
      const heightOffset = bytes.indexOf(START_OF_FRAME_MARKER) + 5;
      bytes.writeUInt16BE(65_000, heightOffset);
      bytes.writeUInt16BE(65_000, heightOffset + 2);

      await expectRejection(await uploadBytes(bytes), 422, "image_dimensions_exceeded");
    });

    test("a file of exactly the size limit is accepted", async () => {
      const response = await uploadBytes(Buffer.concat([image.bytes], MAX_COPY_BYTES));

      expect(response.body.bytes).toBe(MAX_COPY_BYTES);
    });

    test.each([MAX_COPY_BYTES + 1, 3 * MAX_COPY_BYTES])(
      "a file of %i bytes is rejected",
      async (byteCount) => {
        const response = await uploadBytes(Buffer.concat([image.bytes], byteCount));

        await expectRejection(response, 413, "image_too_large");
      },
    );

    test("an oversized chunked upload is rejected before it ends", async () => {
      const partHeader =
        '--b\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\n';
      const abortController = new AbortController();
      const infiniteBody = new ReadableStream({
        start: (controller) =>
          controller.enqueue(Buffer.concat([Buffer.from(partHeader)], 2 * MAX_COPY_BYTES)),
      });

      const response = await client.request("PUT", "/copies/a", {
        headers: { "content-type": "multipart/form-data; boundary=b" },
        body: infiniteBody,
        duplex: "half",
        signal: abortController.signal,
      } as RequestInit);
      abortController.abort();

      await expectRejection(response, 413, "image_too_large");
    });

    test("a declared size that differs from the image's is rejected", async () => {
      await expectRejection(
        await client.uploadCopy("a", image, { width: "97" }),
        422,
        "image_dimensions_mismatch",
      );
    });

    test("a declared checksum that differs from the image's is rejected", async () => {
      await expectRejection(
        await client.uploadCopy("a", image, { sha256: "0".repeat(64) }),
        422,
        "checksum_mismatch",
      );
    });

    test.each([
      ["takenAt", undefined],
      ["takenAt", "2021-07-04T20:30:01"],
      ["takenAt", "2021-02-30T20:30:01Z"],
      ["width", "wide"],
      ["place", "x".repeat(20_000)],
      ["coordinates", '{"latitude":91,"longitude":0}'],
      ["scores", '{"docScore":'],
      ["timePrecision", "roughly"],
    ])("an invalid %s is rejected by name (%#)", async (name, value) => {
      const response = await client.uploadCopy("a", image, { [name]: value });

      await expectRejection(response, 400, "invalid_request");
      expect(response.body.message).toContain(name);
    });

    test.each(["..%2F..%2Fa", "a.jpg", "a%00", "%E0%A4%A", "x".repeat(129), "x".repeat(2000)])(
      "an invalid asset id is rejected (%#)",
      async (assetId) => {
        await expectRejection(await client.uploadCopy(assetId, image), 400, "invalid_request");
      },
    );

    test("a form without an image is rejected", async () => {
      const body = createUploadForm(image);
      body.delete("image");

      await expectRejection(
        await client.request("PUT", "/copies/a", { body }),
        400,
        "invalid_request",
      );
    });

    test("a form with two images is rejected", async () => {
      const body = createUploadForm(image);
      body.append("image", body.get("image")!);

      await expectRejection(
        await client.request("PUT", "/copies/a", { body }),
        400,
        "invalid_request",
      );
    });

    test.each([
      ["multipart/form-data", "no boundary"],
      ["multipart/form-data; boundary=b", "no parts"],
      [
        "multipart/form-data; boundary=b",
        '--b\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\nabc',
      ],
    ])("a malformed multipart body is rejected (%#)", async (contentType, body) => {
      const response = await client.request("PUT", "/copies/a", {
        headers: { "content-type": contentType },
        body,
      });

      await expectRejection(response, 400, "invalid_request");
    });

    test.each(["application/json", "image/jpeg"])(
      "a body of type %s is rejected",
      async (contentType) => {
        const response = await client.request("PUT", "/copies/a", {
          headers: { "content-type": contentType },
          body: "{}",
        });

        await expectRejection(response, 415, "unsupported_media_type");
      },
    );
  });
}
