// Follows ImageManipulatorModule.swift and ImageManipulatorModule.kt in expo-image-manipulator 57.
import { randomUUID } from "node:crypto";

import type { Pixels } from "./bitmaps";
import { bitmaps, NativeBitmap, openImageUri, openPixels, readPixels } from "./bitmaps";
import { File, Paths, toLocalPath } from "./expoFileSystem";
import type { ImageRef as LoadedImage } from "./expoImage";
import { phone } from "./phone";

export const SaveFormat = { JPEG: "jpeg", PNG: "png" } as const;

class ImageRef extends NativeBitmap {
  async saveAsync({ format = "jpeg" as "jpeg" | "png", compress = 1 } = {}) {
    const file = new File(Paths.cache, "ImageManipulator", `${randomUUID()}.${format}`);
    file.parentDirectory.create({ idempotent: true });
    const image = openPixels(this.pixels);
    const quality = Math.trunc(compress * 100);
    await (format === "png" ? image.png() : image.jpeg({ quality })).toFile(toLocalPath(file.uri));
    return { uri: file.uri, width: this.width, height: this.height };
  }
}

class Context {
  private loadPixels: () => Promise<Pixels>;

  constructor(source: string | LoadedImage) {
    bitmaps.liveCount += 1;
    // A URI is decoded at full size.
    this.loadPixels = async () =>
      typeof source === "string" ? readPixels(openImageUri(source).autoOrient()) : source.pixels;
  }

  /** Upscales, and stretches when given both edges. */
  resize({ width, height }: { width?: number; height?: number }) {
    const loadInput = this.loadPixels;
    const fit = width !== undefined && height !== undefined ? "fill" : "inside";
    this.loadPixels = async () =>
      readPixels(openPixels(await loadInput()).resize(width, height, { fit }));
    return this;
  }

  async renderAsync() {
    return new ImageRef(await this.loadPixels());
  }

  release() {
    bitmaps.liveCount -= 1;
  }
}

export const ImageManipulator = {
  manipulate(source: string | LoadedImage) {
    if (phone.os === "android" && typeof source !== "string" && source.isAnimated) {
      throw new Error("The drawable cannot be converted to a bitmap");
    }
    return new Context(source);
  },
};
