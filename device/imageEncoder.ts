import { File } from "expo-file-system";
import type { ImageRef as LoadedImage } from "expo-image";
import { Image } from "expo-image";
import type { ImageResult, SaveOptions } from "expo-image-manipulator";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";
import type { Image as Bitmap } from "react-native-nitro-image";
import { Images } from "react-native-nitro-image";

import type { ImageEncoder, ImageSize, JpegRequest } from "../src/ports/imageEncoder";
import { limitLongEdge } from "../src/utils/imageSize";
import { createSerialQueue } from "../src/utils/serialQueue";
import { prepareStorageFile } from "./fileStorage";

// The decoder's output size is approximate, so it decodes larger and the resize sets the exact size.
const DECODE_SIZE_FACTOR = 1.25;

const FULL_RECT = { left: 0, top: 0, width: 1, height: 1 };

/**
 * The manipulator decodes at full size, which is 800 MB for a 200-megapixel photo in the Android
 * library, so expo-image downsamples those. A file bypasses expo-image, which caches by URI and
 * would return stale pixels for a reused path.
 */
async function loadDownsampledImage(uri: string, maxLongEdge: number): Promise<LoadedImage | null> {
  if (!uri.startsWith("content://")) return null;
  const maxEdge = Math.ceil(maxLongEdge * DECODE_SIZE_FACTOR);
  const image = await Image.loadAsync({ uri }, { maxWidth: maxEdge, maxHeight: maxEdge });
  if (!image.isAnimated) return image;
  // The manipulator rejects an animated image, but decodes its first frame from the URI.
  image.release();
  return null;
}

/** Writes an upright image with no metadata to a temporary file. */
async function writeResizedImage(
  { sourceUri, maxLongEdge }: JpegRequest,
  options: SaveOptions,
): Promise<ImageResult> {
  const downsampledImage = await loadDownsampledImage(sourceUri, maxLongEdge);
  const context = ImageManipulator.manipulate(downsampledImage ?? sourceUri);
  const nativeObjects: ({ release(): void } | null)[] = [downsampledImage, context];
  try {
    const uprightImage = await context.renderAsync();
    nativeObjects.push(uprightImage);
    // Given one edge, iOS computes a fractional size and Android can truncate the other edge to 0.
    context.resize(limitLongEdge(uprightImage, maxLongEdge));
    const resizedImage = await context.renderAsync();
    nativeObjects.push(resizedImage);
    return await resizedImage.saveAsync(options);
  } finally {
    for (const nativeObject of nativeObjects) nativeObject?.release();
  }
}

async function writePlainJpeg(request: JpegRequest, destination: File): Promise<ImageSize> {
  const { uri, width, height } = await writeResizedImage(request, {
    format: SaveFormat.JPEG,
    compress: request.quality,
  });
  await new File(uri).move(destination, { overwrite: true });
  return { width, height };
}

function drawOverlay(photo: Bitmap, overlay: Bitmap, rect = FULL_RECT): Promise<Bitmap> {
  const left = Math.round(rect.left * photo.width);
  const top = Math.round(rect.top * photo.height);
  const width = Math.round(rect.width * photo.width);
  const height = Math.round(rect.height * photo.height);
  // On Android, nitro-image 0.15 uses the last two arguments as the right and bottom edges.
  return Platform.OS === "android"
    ? photo.renderIntoAsync(overlay, left, top, left + width, top + height)
    : photo.renderIntoAsync(overlay, left, top, width, height);
}

async function writeCompositeJpeg(
  request: JpegRequest,
  overlayUri: string,
  destination: File,
): Promise<ImageSize> {
  // nitro-image ignores EXIF orientation on Android, so it reads an upright, lossless copy.
  const { uri, width, height } = await writeResizedImage(request, { format: SaveFormat.PNG });
  const images: Bitmap[] = [];
  try {
    const photo = await Images.loadFromFileAsync(uri);
    images.push(photo);
    const overlay = await Images.loadFromFileAsync(overlayUri);
    images.push(overlay);
    const composite = await drawOverlay(photo, overlay, request.overlayRect);
    images.push(composite);
    await composite.saveToFileAsync(destination.uri, "jpg", Math.round(request.quality * 100));
    return { width, height };
  } finally {
    for (const image of images) image.dispose();
    new File(uri).delete();
  }
}

export function createImageEncoder(): ImageEncoder {
  // One image at a time bounds the memory that decoded bitmaps use.
  const enqueue = createSerialQueue();
  return {
    encodeJpeg: (request) =>
      enqueue(() => {
        const destination = prepareStorageFile(request.destinationPath);
        return request.overlayUri === undefined
          ? writePlainJpeg(request, destination)
          : writeCompositeJpeg(request, request.overlayUri, destination);
      }),
  };
}
