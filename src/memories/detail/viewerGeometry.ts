import { projectDrag } from "../../components/dragThresholds";
import type { PrintLayout } from "../../components/printLayout";
import { fitInside, getAspectRatio } from "../../components/printLayout";
import type { ImageSize } from "../../ports/imageEncoder";
import { GUTTER } from "../../styles/theme";

const MARGINS = { sideMargin: 12, topMargin: 12, captionHeight: 36 } as const;
const VERTICAL_CLEARANCE = 24;

/** Fits the whole photo, with its white margins, inside the pager. */
export function getOpenedPrintLayout(photoSize: ImageSize, pagerSize: ImageSize): PrintLayout {
  const { width, height } = fitInside(getAspectRatio(photoSize), {
    width: pagerSize.width - 2 * (GUTTER + MARGINS.sideMargin),
    height: pagerSize.height - 2 * VERTICAL_CLEARANCE - MARGINS.topMargin - MARGINS.captionHeight,
  });
  return { ...MARGINS, photoWidth: width, photoHeight: height };
}

/** A swipe moves at most one page. */
export function getSwipeTarget(
  index: number,
  pageCount: number,
  pageWidth: number,
  translationX: number,
  velocityX: number,
): number {
  "worklet";
  const distance = projectDrag(translationX, velocityX);
  const step = Math.abs(distance) > pageWidth / 3 ? -Math.sign(distance) : 0;
  return Math.min(pageCount - 1, Math.max(0, index + step));
}

/** Limits a pan on one axis so that a zoomed print never leaves the pager. */
export function clampPanOffset(
  offset: number,
  printLength: number,
  pagerLength: number,
  scale: number,
): number {
  "worklet";
  const limit = Math.max(0, (printLength * scale - pagerLength) / 2);
  return Math.min(limit, Math.max(-limit, offset));
}
