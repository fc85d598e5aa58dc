import type { PrintLayout } from "../components/printLayout";
import { fitInside, getAspectRatio, getStandardPrintLayout } from "../components/printLayout";
import type { ImageSize } from "../ports/imageEncoder";

/** The framed image, in pixels. */
export const CANVAS_SIZE: ImageSize = { width: 1080, height: 1920 };

const PORTRAIT_PRINT_WIDTH = 640;
const MAX_PRINT_WIDTH = 980;
const MAX_PHOTO_HEIGHT = 1280;

/**
 * Returns the print in canvas pixels. Its window has the photo's proportions and the area of the
 * standard window, as far as the canvas has room.
 */
export function getCanvasPrintLayout(photoSize: ImageSize): PrintLayout {
  const standard = getStandardPrintLayout(PORTRAIT_PRINT_WIDTH);
  const aspectRatio = getAspectRatio(photoSize);
  const equalAreaWidth = Math.sqrt(standard.photoWidth * standard.photoHeight * aspectRatio);
  const photoWindow = fitInside(aspectRatio, {
    width: Math.min(equalAreaWidth, MAX_PRINT_WIDTH - 2 * standard.sideMargin),
    height: MAX_PHOTO_HEIGHT,
  });
  return {
    ...standard,
    photoWidth: Math.round(photoWindow.width),
    photoHeight: Math.max(1, Math.round(photoWindow.height)),
  };
}
