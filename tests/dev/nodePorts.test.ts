import sharp from "sharp";
import { afterEach, beforeEach, describe, expect, test } from "vitest";

import type { NodePorts } from "../../dev/node/createNodePorts";
import { createNodePorts } from "../../dev/node/createNodePorts";
import { createServices } from "../../src/services/createServices";
import { writePhotoFile } from "../support/photoFiles";

let ports: NodePorts;

beforeEach(() => {
  ports = createNodePorts();
});
afterEach(() => ports.dispose());

test("a second createServices on the same ports keeps the database", async () => {
  await (await createServices(ports)).settings.updateSettings({ strictness: "strict" });
  const { store } = await createServices(ports);
  expect(store.getState().settings.strictness).toBe("strict");
});

test("savePhoto dates the new photo from its EXIF", async () => {
  const takenAt = "2021-07-04T20:30:01+02:00";
  await ports.photoLibrary.savePhoto(
    await writePhotoFile(ports.storageDirectory, { fileName: "a.jpg", takenAt }),
  );
  expect(ports.photoLibrary.listRecords()).toMatchObject([{ createdAt: Date.parse(takenAt) }]);
});

test("the hasher returns lower-case hexadecimal", async () => {
  expect(await ports.hasher.computeSha256(Buffer.from("abc"))).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});

describe("file storage", () => {
  test("lists only the files directly in a directory", async () => {
    await ports.fileStorage.writeFile("documents/a/1", new Uint8Array(3));
    await ports.fileStorage.writeFile("documents/a/b/2", new Uint8Array(1));
    expect(await ports.fileStorage.listFiles("documents/a")).toMatchObject([
      { path: "documents/a/1", byteCount: 3 },
    ]);
  });

  test("treats a missing directory as empty", async () => {
    expect(await ports.fileStorage.listFiles("cache/missing")).toEqual([]);
  });
});

describe("image encoder", () => {
  const request = { maxLongEdge: 1600, quality: 0.85, destinationPath: "cache/out.jpg" } as const;

  async function openOutput() {
    return sharp(await ports.fileStorage.readFile(request.destinationPath));
  }

  test("applies the orientation and never scales up", async () => {
    const sourceUri = await writePhotoFile(ports.storageDirectory, {
      fileName: "a.jpg",
      orientation: 6,
    });
    await ports.imageEncoder.encodeJpeg({ ...request, sourceUri });
    expect(await (await openOutput()).metadata()).toMatchObject({ width: 480, height: 640 });
  });

  test("drops the EXIF", async () => {
    const sourceUri = await writePhotoFile(ports.storageDirectory, {
      fileName: "a.jpg",
      latitude: 1,
      longitude: 2,
    });
    await ports.imageEncoder.encodeJpeg({ ...request, sourceUri });
    expect((await (await openOutput()).metadata()).exif).toBeUndefined();
  });

  test("draws the overlay only inside overlayRect", async () => {
    const [sourceUri, overlayUri] = await Promise.all(
      ["white", "black"].map((background) => {
        const image = sharp({ create: { width: 64, height: 64, channels: 3, background } })
          .png()
          .toBuffer();
        return writePhotoFile(ports.storageDirectory, { fileName: `${background}.jpg`, image });
      }),
    );
    const overlayRect = { left: 0.5, top: 0.5, width: 0.5, height: 0.5 };
    await ports.imageEncoder.encodeJpeg({ ...request, sourceUri, overlayUri, overlayRect });
    const pixels = await (await openOutput()).greyscale().raw().toBuffer();
    expect([pixels.at(0), pixels.at(-1)]).toEqual([255, 0]);
  });
});
