// Follows NativeImage.swift and HybridImage.kt in react-native-nitro-image 0.15.
import sharp from "sharp";

import { NativeBitmap, openImageUri, openPixels, readPixels } from "./bitmaps";
import { toLocalPath } from "./expoFileSystem";
import { phone } from "./phone";

class HybridImage extends NativeBitmap {
  dispose() {
    this.release();
  }

  async renderIntoAsync(image: HybridImage, x: number, y: number, width: number, height: number) {
    // Android passes the four numbers to Rect(left, top, right, bottom).
    const size = phone.os === "android" ? [width - x, height - y] : [width, height];
    const input = await openPixels(image.pixels)
      .resize(size[0], size[1], { fit: "fill" })
      .png()
      .toBuffer();
    const composite = openPixels(this.pixels).composite([{ input, left: x, top: y }]);
    return new HybridImage(await readPixels(composite));
  }

  /** `quality` is from 0 to 100. */
  async saveToFileAsync(uri: string, _format: "jpg", quality = 100) {
    await openPixels(this.pixels).jpeg({ quality }).toFile(toLocalPath(uri));
  }

  async toRawPixelDataAsync() {
    const { data, width, height } = this.pixels;
    const bytes = Uint8Array.from(data);
    if (phone.os === "android") return { buffer: bytes.buffer, width, height, pixelFormat: "RGBA" };
    for (let index = 0; index < bytes.length; index += 4) {
      bytes[index] = data[index + 2];
      bytes[index + 2] = data[index];
    }
    return { buffer: bytes.buffer, width, height, pixelFormat: "BGRA" };
  }
}

export const Images = {
  async loadFromFileAsync(uri: string) {
    if (!uri.startsWith("file://")) throw new Error(`Failed to load Image from file ${uri}`);
    const image = openImageUri(uri);
    // BitmapFactory ignores the EXIF orientation.
    return new HybridImage(await readPixels(phone.os === "ios" ? image.autoOrient() : image));
  },

  /** The channels of `fill` are from 0 to 1. */
  async createBlankImageAsync(
    width: number,
    height: number,
    _enableAlpha: boolean,
    fill: { r: number; g: number; b: number },
  ) {
    const background = { r: fill.r * 255, g: fill.g * 255, b: fill.b * 255 };
    const image = sharp({ create: { width, height, channels: 3, background } });
    return new HybridImage(await readPixels(image));
  },
};
