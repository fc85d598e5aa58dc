// Follows ImageLoader.swift and ImageLoadTask.kt in expo-image 57.
import { bitmaps, NativeBitmap, openImageUri, readPixels } from "./bitmaps";

export class ImageRef extends NativeBitmap {
  isAnimated = false;
}

export const Image = {
  /** Applies the orientation, never upscales, and caches by URI with no opt-out. */
  async loadAsync({ uri }: { uri: string }, options: { maxWidth?: number; maxHeight?: number }) {
    const cacheKey = JSON.stringify([uri, options]);
    const image = openImageUri(uri)
      .autoOrient()
      .resize(options.maxWidth, options.maxHeight, { fit: "inside", withoutEnlargement: true });
    const pixels = bitmaps.diskCache.get(cacheKey) ?? (await readPixels(image));
    bitmaps.diskCache.set(cacheKey, pixels);
    const { format } = await image.metadata();
    return Object.assign(new ImageRef(pixels), { isAnimated: format === "gif" });
  },

  async clearDiskCache() {
    bitmaps.diskCache.clear();
    return true;
  },
};
