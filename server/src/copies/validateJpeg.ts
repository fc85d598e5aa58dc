import sharp from "sharp";

import { MAX_COPY_LONG_EDGE } from "../../../api/copies";
import { ApiError } from "../http/apiError";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// Each image is decoded once, so libvips's operation cache would only retain memory.
sharp.cache(false);

export interface ImageSize {
  width: number;
  height: number;
}

function rethrowDecodeError(cause: unknown): never {
  throw new ApiError("image_corrupt", "The JPEG is truncated or corrupt.", { cause });
}

/** Throws an `ApiError` unless `bytes` is a complete JPEG whose upright size is `declaredSize`. */
export async function validateJpeg(bytes: Buffer, declaredSize: ImageSize): Promise<void> {
  // Checked first, so that no other decoder in libvips ever parses an upload.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError("image_not_jpeg", "The image is not a JPEG.");
  }

  // The long-edge check below replaces sharp's pixel limit, and precedes any pixel decoding.
  const image = sharp(bytes, { failOn: "warning", limitInputPixels: false });
  const { width, height } = (await image.metadata().catch(rethrowDecodeError)).autoOrient;
  if (Math.max(width, height) > MAX_COPY_LONG_EDGE) {
    throw new ApiError(
      "image_dimensions_exceeded",
      `The image is ${width}x${height}; its long edge must be at most ${MAX_COPY_LONG_EDGE} px.`,
    );
  }
  if (width !== declaredSize.width || height !== declaredSize.height) {
    throw new ApiError(
      "image_dimensions_mismatch",
      `The image is ${width}x${height}, but width and height declare ${declaredSize.width}x${declaredSize.height}.`,
    );
  }
  // At full size: a scaled decode is twice as fast, but accepts a JPEG whose last rows are missing.
  await image.raw().toBuffer().catch(rethrowDecodeError);
}
