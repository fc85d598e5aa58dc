import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from "@zip.js/zip.js/index-native.js";
import { describe, expect, test, vi } from "vitest";

import {
  MAX_ENTRY_COUNT,
  MAX_INDEX_BYTE_COUNT,
  MAX_PHOTO_BYTE_COUNT,
} from "../../src/import/limits";
import {
  createImage,
  createPlainExport,
  createZip,
  toPickedFiles,
  VIDEO,
} from "./support/exportFiles";
import { importFiles, importZip } from "./support/importApp";
import { SAMPLE_EXPORTS } from "./support/sampleExports";

const CENTRAL_HEADER_LENGTH = 46;
const CENTRAL_HEADER_SIZE_OFFSET = 24;
const ZIP64_END_SIGNATURE = "PK\x06\x06";
const ZIP64_END_COUNT_OFFSET = 32;

const twoPhotos = await createPlainExport(2);
const image = await createImage(5);

async function writeZip(options: object) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  await writer.add("a.jpg", new Uint8ArrayReader(image));
  return Buffer.from(await writer.close());
}

function declareSize(zip: Buffer, path: string, byteCount: number) {
  zip.writeUInt32LE(
    byteCount,
    zip.lastIndexOf(path) - CENTRAL_HEADER_LENGTH + CENTRAL_HEADER_SIZE_OFFSET,
  );
  return { "export.zip": zip };
}

describe("an unusable selection is refused with its cause", () => {
  test.each([
    ["an unrelated file", { "notes.txt": "milk" }, { kind: "unrecognized" }],
    [
      "an unrelated zip",
      { "a.zip": createZip({ "package.json": { name: "a" }, "logo.jpg": image }) },
      { kind: "unrecognized" },
    ],
    ["an empty directory", {}, { kind: "unrecognized" }],
    [
      "a truncated zip",
      { "a.zip": createZip(twoPhotos).subarray(0, 500) },
      { kind: "damagedZip", fileName: "a.zip" },
    ],
    ["an empty file", { "a.zip": "" }, { kind: "damagedZip", fileName: "a.zip" }],
    [
      "a truncated index",
      { "export.json": '[{"takenAt": ' },
      { kind: "damagedIndex", fileName: "export.json" },
    ],
    [
      "a zip of zips",
      { "a.zip": createZip({ "b.zip": createZip(twoPhotos) }) },
      { kind: "nestedZip", fileName: "b.zip" },
    ],
  ])("%s", async (_name, files, problem) => {
    await expect(importFiles(files)).rejects.toMatchObject({ problem });
  });

  test("a zip with a password", async () => {
    await expect(
      importFiles({ "a.zip": await writeZip({ password: "secret" }) }),
    ).rejects.toMatchObject({ problem: { kind: "encryptedZip" } });
  });
});

describe("one bad entry does not fail the import", () => {
  test.each([
    ["an empty file", async () => "", "malformed"],
    ["an error page", async () => "<html>403</html>", "malformed"],
    ["a JPEG cut inside its header", async () => image.subarray(0, 20), "malformed"],
    ["a video named .jpg", async () => VIDEO, "video"],
    ["a TIFF", () => createImage(1, "tiff"), "unsupported"],
  ])("%s", async (_name, createContent, skipReason) => {
    const { summary } = await importZip({ ...twoPhotos, "media/0.jpg": await createContent() });
    expect(summary).toMatchObject({ importedCount: 1, skipExamples: { [skipReason]: ["0.jpg"] } });
  });

  test("an entry that fails its checksum", async () => {
    const zip = createZip({ ...twoPhotos, "media/0.jpg": image }, {}, 0);
    zip[zip.indexOf(image) + image.length - 3] ^= 1;
    expect((await importFiles({ "export.zip": zip })).summary).toMatchObject({
      importedCount: 1,
      skipCounts: { malformed: 1 },
    });
  });

  test("an entry that inflates past its declared size", async () => {
    const zip = createZip({
      ...twoPhotos,
      "media/0.jpg": Buffer.concat([image, Buffer.alloc(5_000_000)]),
    });
    const { summary } = await importFiles(declareSize(zip, "media/0.jpg", image.length));
    expect(summary).toMatchObject({ importedCount: 1, skipCounts: { malformed: 1 } });
  });

  test("a file that cannot be read", async () => {
    const files = toPickedFiles(twoPhotos);
    files[1].readBytes = () => Promise.reject(new Error("EIO"));
    expect((await importFiles(files)).summary).toMatchObject({
      importedCount: 1,
      skipCounts: { mediaMissing: 1 },
    });
  });

  test("a truncated part", async () => {
    const { summary } = await importFiles({ "a.zip": createZip(twoPhotos), "b.zip": "PK\x03\x04" });
    expect(summary).toMatchObject({
      importedCount: 2,
      problems: [{ kind: "damagedZip", fileName: "b.zip" }],
    });
  });
});

test.each([
  "../../escape.jpg",
  "/absolute/escape.jpg",
  "a'); DROP TABLE assets;--.jpg",
  "__proto__/constructor",
])("the entry name %s never becomes a path", async (name) => {
  const { app } = await importZip({
    "export.json": [{ externalId: name, takenAt: "2021-01-08", mediaPath: name }],
    [name]: image,
  });
  expect(app.listStoredPaths()).toEqual([
    expect.stringMatching(/^documents\/imports\/1\/i[\da-f]{32}\.jpeg$/),
  ]);
});

describe("limits", () => {
  test("a zip that declares too many entries is refused before they are listed", async () => {
    const zip = await writeZip({ zip64: true });
    zip.writeUInt32LE(
      MAX_ENTRY_COUNT + 1,
      zip.lastIndexOf(ZIP64_END_SIGNATURE) + ZIP64_END_COUNT_OFFSET,
    );
    await expect(importFiles({ "a.zip": zip })).rejects.toMatchObject({
      problem: { kind: "tooManyEntries" },
    });
  });

  test("a directory with too many files is refused", async () => {
    const [file] = toPickedFiles({ "a.jpg": image });
    await expect(importFiles(Array(MAX_ENTRY_COUNT + 1).fill(file))).rejects.toMatchObject({
      problem: { kind: "tooManyEntries" },
    });
  });

  test("an index past the limit is refused", async () => {
    const files = declareSize(createZip(twoPhotos), "export.json", MAX_INDEX_BYTE_COUNT + 1);
    await expect(importFiles(files)).rejects.toMatchObject({
      problem: { kind: "indexTooLarge", fileName: "export.json" },
    });
  });

  test("a photo past the byte limit is skipped", async () => {
    const { summary } = await importFiles(
      declareSize(createZip(twoPhotos), "media/0.jpg", MAX_PHOTO_BYTE_COUNT + 1),
    );
    expect(summary).toMatchObject({ importedCount: 1, skipCounts: { tooLarge: 1 } });
  });

  test("a photo past the pixel limit is skipped", async () => {
    const png = await createImage(1, "png");
    for (const dimensionOffset of [16, 20]) png.writeUInt32BE(60_000, dimensionOffset);
    expect((await importZip({ ...twoPhotos, "media/0.jpg": png })).summary.skipCounts).toEqual({
      tooLarge: 1,
    });
  });

  test("only the start of a video is read", async () => {
    const video = Buffer.concat([VIDEO, Buffer.alloc(20_000_000)]);
    const [zip] = toPickedFiles({
      "a.zip": createZip({ "Takeout/Google Photos/Trip/a.mp4": video }, {}, 0),
    });
    const readBytes = vi.spyOn(zip, "readBytes");
    expect((await importFiles([zip])).summary.skipCounts).toEqual({ video: 1 });
    expect(readBytes.mock.calls.reduce((total, [, length]) => total + length, 0)).toBeLessThan(
      2_000_000,
    );
  });
});

describe("private data stays unread", () => {
  const privateFiles = {
    "export/json/chat_history.json": {},
    "export/json/account.json": {},
    "export/messages/inbox/ana/message_1.json": {},
    "export/security_and_login_information/ip_address_activity.json": {},
  };

  test.each([
    ["beside an index", SAMPLE_EXPORTS.snapchat],
    ["in an export without photos", {}],
  ])("%s", async (_name, exportFiles) => {
    const files = toPickedFiles(privateFiles);
    const spies = files.map((file) => vi.spyOn(file, "readBytes"));
    await Promise.allSettled([importFiles([...files, ...toPickedFiles(exportFiles)])]);
    for (const spy of spies) expect(spy).not.toHaveBeenCalled();
  });
});
