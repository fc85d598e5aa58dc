import { expose, transfer } from "comlink";

import type { PixelImage } from "../../src/ports/pixelDecoder";
import { limitLongEdge } from "../../src/utils/imageSize";

async function decodePixels(url: string, maxLongEdge: number): Promise<PixelImage> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Image request failed with status ${response.status}`);
  const bitmap = await createImageBitmap(await response.blob());
  const { width, height } = limitLongEdge(bitmap, maxLongEdge);

  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (context === null) throw new Error("OffscreenCanvas has no 2d context");
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const { buffer } = context.getImageData(0, 0, width, height).data;
  return transfer({ data: new Uint8Array(buffer), width, height }, [buffer]);
}

expose({ decodePixels });
