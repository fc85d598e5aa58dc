import type { PixelDecoder, PixelImage } from "../../src/ports/pixelDecoder";
import { readFileUri } from "../node/imageEncoder";
import { openImage } from "../node/openImage";

export async function decodeImageBytes(
  bytes: Uint8Array,
  maxLongEdge: number,
): Promise<PixelImage> {
  const image = await openImage(bytes);
  const { data, info } = await image
    .resize(maxLongEdge, maxLongEdge, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** The decoder accepts a `file:` URL or a path. */
export function createNodePixelDecoder(): PixelDecoder {
  return {
    async decodePixels(uri, maxLongEdge) {
      return decodeImageBytes(await readFileUri(uri), maxLongEdge);
    },
  };
}
