import { getPrintSize, getStripPrintLayout } from "../../components/printLayout";
import type { ImageSize } from "../../ports/imageEncoder";
import { GUTTER } from "../../styles/theme";

export const PRINT_GAP = 12;
const NEXT_PRINT_VISIBLE_WIDTH = 28;

export interface StripLayout {
  maxPrintWidth: number;
  height: number;
  /** The scroll offset that aligns each print with the gutter. */
  snapOffsets: number[];
}

export function computeStripLayout(
  photoSizes: readonly ImageSize[],
  windowWidth: number,
): StripLayout {
  const trailingSpace = photoSizes.length > 1 ? PRINT_GAP + NEXT_PRINT_VISIBLE_WIDTH : GUTTER;
  const maxPrintWidth = windowWidth - GUTTER - trailingSpace;
  const snapOffsets: number[] = [];
  let offset = 0;
  let height = 0;
  for (const photoSize of photoSizes) {
    const printSize = getPrintSize(getStripPrintLayout(photoSize, maxPrintWidth));
    snapOffsets.push(offset);
    offset += printSize.width + PRINT_GAP;
    height = Math.max(height, printSize.height);
  }
  return { maxPrintWidth, height, snapOffsets };
}
