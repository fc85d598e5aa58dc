import type { ImageSize } from "../ports/imageEncoder";

/** Scales `size` down proportionally so that neither edge exceeds `maxLongEdge`. */
export function limitLongEdge(size: ImageSize, maxLongEdge: number): ImageSize {
  const scale = Math.min(1, maxLongEdge / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
