import { readdir } from "node:fs/promises";

import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";

import { fetchBytes, fetchChecked, fetchJson } from "../../dev/browser/http";
import { HOST_PATHS } from "../../dev/host/hostApi";
import { startDevHost } from "../../dev/host/startDevHost";
import type { PhotoRecord } from "../../dev/standIns/photoRecord";
import type { PhotoFileSpec } from "../support/photoFiles";
import { encodePhotoFile, writePhotoFile } from "../support/photoFiles";
import { createTemporaryDirectory } from "./temporaryDirectory";

/** Starts a host whose camera roll is the single photo a.jpg. */
async function startHost(spec: Partial<PhotoFileSpec> = {}) {
  const photoDirectory = createTemporaryDirectory();
  await writePhotoFile(photoDirectory, { fileName: "a.jpg", ...spec });
  const { url, close } = await startDevHost({
    config: { photoDirectory, keepServerUrl: "", isKeepPersistent: false },
    webSource: { exportDirectory: createTemporaryDirectory() },
    overlayDirectory: createTemporaryDirectory(),
    previewDirectory: createTemporaryDirectory(),
    timeZone: "UTC",
  });
  onTestFinished(close);

  const listPhotos = () => fetchJson<PhotoRecord[]>(url + HOST_PATHS.photos);
  async function savePhoto() {
    const body = new Uint8Array(await encodePhotoFile({ fileName: "b.jpg" }));
    await fetchChecked(url + HOST_PATHS.photos, {
      method: "POST",
      headers: { "content-type": "image/jpeg" },
      body,
    });
  }
  const [photo] = await listPhotos();
  return { url, photoDirectory, photoUrl: url + photo.uri, listPhotos, savePhoto };
}

test("a preview is upright and scaled to longEdge", async () => {
  const { photoUrl } = await startHost({ orientation: 6 });
  const preview = sharp(await fetchBytes(`${photoUrl}&longEdge=100`));
  expect(await preview.metadata()).toMatchObject({ format: "jpeg", width: 75, height: 100 });
});

test("a corrupt file is listed and has no preview", async () => {
  const { photoUrl } = await startHost({ isCorrupt: true });
  expect((await fetch(photoUrl)).status).toBe(500);
});

test("a deletion removes the photo from the listing and keeps its file", async () => {
  const { photoUrl, photoDirectory, listPhotos } = await startHost();
  await fetchChecked(photoUrl, { method: "DELETE" });
  expect(await listPhotos()).toEqual([]);
  expect(await readdir(photoDirectory)).toEqual(["a.jpg"]);
});

test("a saved photo is listed and adds no file to the directory", async () => {
  const { photoDirectory, listPhotos, savePhoto } = await startHost();
  await savePhoto();
  expect(await listPhotos()).toHaveLength(2);
  expect(await readdir(photoDirectory)).toEqual(["a.jpg"]);
});

test("a reset reverts deletions and saves", async () => {
  const { url, photoUrl, listPhotos, savePhoto } = await startHost();
  await fetchChecked(photoUrl, { method: "DELETE" });
  await savePhoto();
  await fetchChecked(url + HOST_PATHS.reset, { method: "POST" });
  expect(await listPhotos()).toMatchObject([{ fileName: "a.jpg" }]);
});

test("a request from another origin is refused", async () => {
  const { photoUrl } = await startHost();
  expect((await fetch(photoUrl, { headers: { origin: "https://example.com" } })).status).toBe(403);
});
