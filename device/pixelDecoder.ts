import { File } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { RawPixelData } from "react-native-nitro-image";
import { Images } from "react-native-nitro-image";

import type { PixelDecoder, PixelImage } from "../src/ports/pixelDecoder";
import { limitLongEdge } from "../src/utils/imageSize";

const WHITE = { r: 1, g: 1, b: 1 };

/** nitro-image reads no content:// URI, decodes at full size and ignores orientation on Android. */
async function writeUprightPreview(uri: string, maxLongEdge: number): Promise<File> {
  const source = await Image.loadAsync({ uri }, { maxWidth: maxLongEdge, maxHeight: maxLongEdge });
  // The manipulator rejects an animated image, but decodes its first frame from the URI.
  const context = ImageManipulator.manipulate(source.isAnimated ? uri : source);
  const nativeObjects: { release(): void }[] = [source, context];
  try {
    const rendered = await context.renderAsync();
    nativeObjects.push(rendered);
    // JPEG would turn transparency black on Android.
    const saved = await rendered.saveAsync({ format: SaveFormat.PNG });
    return new File(saved.uri);
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

async function readOpaquePixels(previewUri: string, maxLongEdge: number): Promise<RawPixelData> {
  const preview = await Images.loadFromFileAsync(previewUri);
  const images = [preview];
  try {
    const { width, height } = limitLongEdge(preview, maxLongEdge);
    // Without an alpha channel, Android allocates a 16-bit bitmap.
    const background = await Images.createBlankImageAsync(width, height, true, WHITE);
    images.push(background);
    const flattened = await background.renderIntoAsync(preview, 0, 0, width, height);
    images.push(flattened);
    return await flattened.toRawPixelDataAsync();
  } finally {
    for (const image of images) image.dispose();
  }
}

function convertToRgba({ buffer, width, height, pixelFormat }: RawPixelData): PixelImage {
  if (pixelFormat.length !== 4) throw new Error(`Unsupported pixelFormat ${pixelFormat}`);
  const data = new Uint8Array(buffer);
  if (pixelFormat.startsWith("RGB")) return { data, width, height };

  const redOffset = pixelFormat.indexOf("R");
  const greenOffset = pixelFormat.indexOf("G");
  const blueOffset = pixelFormat.indexOf("B");
  const reordered = new Uint8Array(data.length);
  for (let index = 0; index < reordered.length; index += 4) {
    reordered[index] = data[index + redOffset];
    reordered[index + 1] = data[index + greenOffset];
    reordered[index + 2] = data[index + blueOffset];
    reordered[index + 3] = 255;
  }
  return { data: reordered, width, height };
}

export function createPixelDecoder(): PixelDecoder {
  return {
    async decodePixels(uri, maxLongEdge) {
      const previewFile = await writeUprightPreview(uri, maxLongEdge);
      try {
        return convertToRgba(await readOpaquePixels(previewFile.uri, maxLongEdge));
      } finally {
        previewFile.delete();
      }
    },
  };
}
