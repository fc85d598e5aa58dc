import { clamp } from "es-toolkit";

import type { ImageSize } from "../ports/imageEncoder";

/** All values are in points. */
export interface PrintLayout {
  photoWidth: number;
  photoHeight: number;
  sideMargin: number;
  topMargin: number;
  captionHeight: number;
}

const REFERENCE_WIDTH = 270;
const REFERENCE_LAYOUT: PrintLayout = {
  photoWidth: 234,
  photoHeight: 353,
  sideMargin: 18,
  topMargin: 32,
  captionHeight: 54,
};

const STRIP_PRINT_WIDTH = 200;
const MAX_CROPPED_ASPECT_RATIO = 0.8;
const MAX_STRIP_ASPECT_RATIO = 3;

/** A photo of unknown size is treated as a square. */
export function getAspectRatio({ width, height }: ImageSize): number {
  return width > 0 && height > 0 ? width / height : 1;
}

/** Returns the largest size with `aspectRatio` inside `bounds`. */
export function fitInside(aspectRatio: number, bounds: ImageSize): ImageSize {
  const width = Math.max(1, Math.min(bounds.width, bounds.height * aspectRatio));
  return { width, height: width / aspectRatio };
}

export function getPrintSize(layout: PrintLayout): ImageSize {
  return {
    width: layout.photoWidth + 2 * layout.sideMargin,
    height: layout.topMargin + layout.photoHeight + layout.captionHeight,
  };
}

/** The 53:86 print, scaled to `printWidth`. Its photo is cropped to fill the window. */
export function getStandardPrintLayout(printWidth: number): PrintLayout {
  const scale = printWidth / REFERENCE_WIDTH;
  const sideMargin = Math.round(REFERENCE_LAYOUT.sideMargin * scale);
  return {
    photoWidth: printWidth - 2 * sideMargin,
    photoHeight: Math.round(REFERENCE_LAYOUT.photoHeight * scale),
    sideMargin,
    topMargin: Math.round(REFERENCE_LAYOUT.topMargin * scale),
    captionHeight: Math.round(REFERENCE_LAYOUT.captionHeight * scale),
  };
}

/** A portrait gets the standard print. A wider photo gets a wider one, so nobody is cropped out. */
export function getStripPrintLayout(photoSize: ImageSize, maxPrintWidth: number): PrintLayout {
  const standard = getStandardPrintLayout(STRIP_PRINT_WIDTH);
  const aspectRatio = getAspectRatio(photoSize);
  if (aspectRatio <= MAX_CROPPED_ASPECT_RATIO) return standard;
  const photoWindow = fitInside(clamp(aspectRatio, MAX_STRIP_ASPECT_RATIO), {
    width: maxPrintWidth - 2 * standard.sideMargin,
    height: standard.photoHeight,
  });
  return {
    ...standard,
    photoWidth: Math.round(photoWindow.width),
    photoHeight: Math.round(photoWindow.height),
  };
}
