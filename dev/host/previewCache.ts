import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import path from "node:path";

import { limitAsync } from "es-toolkit";

import { readFileUri, transcodeToJpeg } from "../node/imageEncoder";
import type { PhotoFile } from "../photoFiles/photoDirectory";

const JPEG_QUALITY = 0.9;
const MAX_CONCURRENT_DECODE_COUNT = 4;
const HEIF_EXTENSION = /\.(?:hei[cf]|hif)$/i;

/** Resolves to an upright JPEG. Without `longEdge`, it has the photo's full size. */
export type PreviewLoader = (photo: PhotoFile, longEdge?: number) => Promise<Buffer>;

export function createPreviewLoader(cacheDirectory: string): PreviewLoader {
  const pendingLoads = new Map<string, Promise<Buffer>>();
  const transcode = limitAsync(transcodeToJpeg, MAX_CONCURRENT_DECODE_COUNT);

  async function createPreview(
    photo: PhotoFile,
    longEdge: number,
    cachePath: string,
  ): Promise<Buffer> {
    // Decoding HEIC takes seconds, so every smaller size is derived from one full-size JPEG.
    const isDerived = longEdge !== Infinity && HEIF_EXTENSION.test(photo.fileName);
    const source = await (isDerived ? loadPreview(photo) : readFileUri(photo.uri));
    const { bytes } = await transcode({ source, maxLongEdge: longEdge, quality: JPEG_QUALITY });

    const temporaryPath = `${cachePath}.${process.pid}.tmp`;
    await mkdir(cacheDirectory, { recursive: true });
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, cachePath);
    return bytes;
  }

  function loadPreview(photo: PhotoFile, longEdge: number = Infinity): Promise<Buffer> {
    const cachePath = path.join(cacheDirectory, `${photo.version}-${longEdge}.jpg`);
    if (existsSync(cachePath)) return readFile(cachePath);
    const load =
      pendingLoads.get(cachePath) ??
      createPreview(photo, longEdge, cachePath).finally(() => pendingLoads.delete(cachePath));
    pendingLoads.set(cachePath, load);
    return load;
  }

  return loadPreview;
}
