import { toByteArray } from "base64-js";
import type { RefObject } from "react";
import type { View } from "react-native";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import { rejectOnTimeout } from "../utils/timeout";
import { CANVAS_SIZE } from "./canvasLayout";
import { SHARE_JPEG_QUALITY } from "./shareMemory";

const CAPTURE_TIMEOUT_MS = 30_000;

/** Returns the view as a JPEG of `CANVAS_SIZE`. */
export async function captureCanvas(canvasRef: RefObject<View | null>): Promise<Uint8Array> {
  // view-shot reads the size as points on iOS, and as pixels elsewhere.
  const pixelsPerUnit = Platform.OS === "ios" ? PixelRatio.get() : 1;
  const capture = captureRef(canvasRef, {
    format: "jpg",
    quality: SHARE_JPEG_QUALITY,
    // "tmpfile" would leave a file outside the share directory.
    result: "base64",
    width: CANVAS_SIZE.width / pixelsPerUnit,
    height: CANVAS_SIZE.height / pixelsPerUnit,
  });
  return toByteArray(await rejectOnTimeout(capture, CAPTURE_TIMEOUT_MS));
}
