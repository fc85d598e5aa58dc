import { readFile } from "node:fs/promises";

import type { FileStorage } from "../../src/ports/fileStorage";
import type { ImageEncoder, ImageSize, JpegRequest } from "../../src/ports/imageEncoder";
import { limitLongEdge } from "../../src/utils/imageSize";
import { openImage } from "./openImage";

interface TranscodeRequest extends Pick<JpegRequest, "overlayRect" | "maxLongEdge" | "quality"> {
  source: Uint8Array;
  overlay?: Uint8Array;
}

/** Reads a `file:` URL or a path. */
export function readFileUri(uri: string): Promise<Buffer> {
  return readFile(uri.startsWith("file:") ? new URL(uri) : uri);
}

/** Returns an upright JPEG without metadata. */
export async function transcodeToJpeg({
  source,
  overlay,
  overlayRect = { left: 0, top: 0, width: 1, height: 1 },
  maxLongEdge,
  quality,
}: TranscodeRequest): Promise<{ bytes: Buffer; size: ImageSize }> {
  const image = await openImage(source);
  const size = limitLongEdge((await image.metadata()).autoOrient, maxLongEdge);
  image.resize({ ...size, fit: "fill" }).flatten({ background: "white" });
  if (overlay !== undefined) {
    const overlayImage = (await openImage(overlay)).resize({
      width: Math.ceil(overlayRect.width * size.width),
      height: Math.ceil(overlayRect.height * size.height),
      fit: "fill",
    });
    const left = Math.floor(overlayRect.left * size.width);
    const top = Math.floor(overlayRect.top * size.height);
    image.composite([{ input: await overlayImage.png().toBuffer(), left, top }]);
  }
  return { size, bytes: await image.jpeg({ quality: Math.round(quality * 100) }).toBuffer() };
}

export function createNodeImageEncoder(fileStorage: FileStorage): ImageEncoder {
  return {
    async encodeJpeg({ sourceUri, overlayUri, destinationPath, ...options }) {
      const source = await readFileUri(sourceUri);
      const overlay = overlayUri === undefined ? undefined : await readFileUri(overlayUri);
      const { bytes, size } = await transcodeToJpeg({ source, overlay, ...options });
      await fileStorage.writeFile(destinationPath, bytes);
      return size;
    },
  };
}
