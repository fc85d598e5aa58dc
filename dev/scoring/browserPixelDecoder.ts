import { wrap } from "comlink";
import { once } from "es-toolkit";

import type { PixelDecoder } from "../../src/ports/pixelDecoder";

export function createBrowserPixelDecoder(): PixelDecoder {
  const getWorker = once(() =>
    wrap<PixelDecoder>(new Worker(new URL("./pixelDecoderWorker", window.location.href))),
  );
  return {
    decodePixels: (uri, maxLongEdge) =>
      getWorker().decodePixels(new URL(uri, window.location.origin).href, maxLongEdge),
  };
}
