import { fromByteArray, toByteArray } from "base64-js";

import type { FileStorage } from "../../src/ports/fileStorage";
import type { ImageEncoder, ImageSize } from "../../src/ports/imageEncoder";
import { HOST_PATHS } from "../host/hostApi";
import { fetchBytes, sendJson } from "./http";

interface TranscodeResponse {
  size: ImageSize;
  /** Base64. */
  jpeg: string;
}

export function createBrowserImageEncoder(fileStorage: FileStorage): ImageEncoder {
  return {
    async encodeJpeg({ sourceUri, overlayUri, maxLongEdge, destinationPath, ...options }) {
      const { size, jpeg } = await sendJson<TranscodeResponse>("POST", HOST_PATHS.jpeg, {
        ...options,
        source: fromByteArray(await fetchBytes(sourceUri)),
        overlay: overlayUri && fromByteArray(await fetchBytes(overlayUri)),
        // JSON cannot represent Infinity.
        maxLongEdge: Math.min(maxLongEdge, Number.MAX_SAFE_INTEGER),
      });
      await fileStorage.writeFile(destinationPath, toByteArray(jpeg));
      return size;
    },
  };
}
