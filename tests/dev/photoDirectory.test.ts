import { symlink, writeFile } from "node:fs/promises";
import path from "node:path";
import { crc32 } from "node:zlib";

import sharp from "sharp";
import { beforeEach, expect, test } from "vitest";

import type { PhotoFile } from "../../dev/photoFiles/photoDirectory";
import { createPhotoDirectoryReader } from "../../dev/photoFiles/photoDirectory";
import { drawScene } from "../support/drawImages";
import { encodePhotoFile, writePhotoFile, writePhotoFiles } from "../support/photoFiles";
import { createTemporaryDirectory } from "./temporaryDirectory";

const PHONE_OFFSET_MINUTES = 9 * 60;
const PNG_HEADER_BYTE_COUNT = 33;
const TAKEN_AT = "2022-12-19T21:30:00-05:00";
const IOS_SCREENSHOT_XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
  <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description rdf:about="" xmlns:exif="http://ns.adobe.com/exif/1.0/"
        xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/">
      <photoshop:DateCreated>2022-01-08T10:00:00</photoshop:DateCreated>
      <exif:UserComment>
        <rdf:Alt><rdf:li xml:lang="x-default">Screenshot</rdf:li></rdf:Alt>
      </exif:UserComment>
    </rdf:Description>
  </rdf:RDF>
</x:xmpmeta>`;

let directory: string;
let listPhotos: () => Promise<PhotoFile[]>;

beforeEach(() => {
  directory = createTemporaryDirectory();
  listPhotos = createPhotoDirectoryReader(directory, () => PHONE_OFFSET_MINUTES);
});

/** iOS stores XMP in an iTXt chunk, whereas sharp would write zTXt. */
function insertXmpChunk(png: Buffer, xmp: string) {
  const typeAndData = Buffer.from(`iTXtXML:com.adobe.xmp\0\0\0\0\0${xmp}`);
  const chunk = Buffer.concat([Buffer.alloc(4), typeAndData, Buffer.alloc(4)]);
  chunk.writeUInt32BE(typeAndData.length - 4);
  chunk.writeUInt32BE(crc32(typeAndData), chunk.length - 4);
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTE_COUNT),
    chunk,
    png.subarray(PNG_HEADER_BYTE_COUNT),
  ]);
}

async function listFileNames() {
  return (await listPhotos()).map((photo) => photo.fileName);
}

test("finds images in nested directories, in any letter case", async () => {
  await writePhotoFiles(directory, [{ fileName: "A.JPG" }, { fileName: "été #1/50% ?/b.Jpeg" }]);
  expect(await listFileNames()).toEqual(["A.JPG", "b.Jpeg"]);
});

test("skips hidden entries, sidecars and videos", async () => {
  const fileNames = ["._a.jpg", ".thumbnails/a.jpg", "a.AAE", "a.MOV", "a.jpg.json", "a.jpg"];
  await writePhotoFiles(
    directory,
    fileNames.map((fileName) => ({ fileName })),
  );
  expect(await listFileNames()).toEqual(["a.jpg"]);
});

test("follows a link to a file, and skips broken and circular links", async () => {
  const targetPath = await writePhotoFile(createTemporaryDirectory(), { fileName: "a.jpg" });
  await symlink(targetPath, path.join(directory, "link.jpg"));
  await symlink("missing", path.join(directory, "broken.jpg"));
  await symlink(directory, path.join(directory, "loop"));
  expect(await listFileNames()).toEqual(["link.jpg"]);
});

test.each(["jpeg", "png", "webp", "avif"] as const)(
  "reads the EXIF time of a %s file",
  async (format) => {
    const jpeg = await encodePhotoFile({ fileName: "a.jpg", takenAt: TAKEN_AT });
    await sharp(jpeg)
      .resize(32)
      .keepExif()
      .toFile(path.join(directory, `a.${format}`));
    expect(await listPhotos()).toMatchObject([
      { createdAt: Date.parse(TAKEN_AT), exifOffset: "-05:00" },
    ]);
  },
);

test("assumes the phone's zone for an EXIF time without an offset", async () => {
  await writePhotoFile(directory, { fileName: "a.jpg", takenAt: "2022-12-19T21:30:00" });
  expect(await listPhotos()).toMatchObject([
    { createdAt: Date.parse("2022-12-19T21:30:00+09:00"), exifOffset: null },
  ]);
});

test("never dates a photo by its modification time", async () => {
  await sharp(await drawScene(1))
    .withExif({ IFD0: { DateTime: "2022:03:05 10:00:00" } })
    .toFile(path.join(directory, "a.jpg"));
  expect(await listPhotos()).toMatchObject([{ createdAt: null, exifDateTime: null }]);
});

test("reads southern and western coordinates as negative", async () => {
  await writePhotoFile(directory, { fileName: "a.jpg", latitude: -33.45, longitude: -70.67 });
  expect(await listPhotos()).toMatchObject([
    { latitude: expect.closeTo(-33.45), longitude: expect.closeTo(-70.67) },
  ]);
});

test("reports the upright size", async () => {
  await writePhotoFile(directory, { fileName: "a.jpg", orientation: 6 });
  expect(await listPhotos()).toMatchObject([{ width: 480, height: 640 }]);
});

test("flags a screenshot by its EXIF comment", async () => {
  await writePhotoFiles(directory, [
    { fileName: "a.jpg", isScreenshot: true },
    { fileName: "b.jpg" },
  ]);
  expect((await listPhotos()).map((photo) => photo.hasScreenshotFlag)).toEqual([true, false]);
});

test("flags and dates an iOS screenshot that has only XMP", async () => {
  const png = await sharp(await drawScene(1))
    .png()
    .toBuffer();
  await writeFile(path.join(directory, "IMG_1.PNG"), insertXmpChunk(png, IOS_SCREENSHOT_XMP));
  expect(await listPhotos()).toMatchObject([
    { hasScreenshotFlag: true, createdAt: Date.parse("2022-01-08T10:00:00+09:00") },
  ]);
});

test.each(["", "not an image"])("lists a corrupt file with the content %j", async (content) => {
  await writeFile(path.join(directory, "a.jpg"), content);
  expect(await listPhotos()).toMatchObject([{ fileName: "a.jpg", width: 0, createdAt: null }]);
});

test("reads a file again after it changes, under the same library id", async () => {
  await writePhotoFile(directory, { fileName: "a.jpg" });
  const [{ libraryId }] = await listPhotos();
  await writePhotoFile(directory, { fileName: "a.jpg", takenAt: TAKEN_AT });
  expect(await listPhotos()).toMatchObject([{ libraryId, createdAt: Date.parse(TAKEN_AT) }]);
});
