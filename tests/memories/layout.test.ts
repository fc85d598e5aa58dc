import { describe, expect, it } from "vitest";

import { getPrintSize, getStripPrintLayout } from "../../src/components/printLayout";
import {
  clampPanOffset,
  getOpenedPrintLayout,
  getSwipeTarget,
} from "../../src/memories/detail/viewerGeometry";
import { computeStripLayout } from "../../src/memories/today/stripLayout";

const PORTRAIT = { width: 3024, height: 4032 };
const LANDSCAPE = { width: 4032, height: 3024 };
const SQUARE = { width: 2000, height: 2000 };
const PANORAMA = { width: 12_000, height: 2000 };

describe("a strip", () => {
  it.each([LANDSCAPE, SQUARE])("does not crop a %j photo", (size) => {
    const { photoWidth, photoHeight } = getStripPrintLayout(size, 330);
    expect(photoWidth / photoHeight).toBeCloseTo(size.width / size.height, 1);
  });

  it.each([320, 390, 430])("shows part of the next print at width %d", (windowWidth) => {
    expect(computeStripLayout([PANORAMA, PORTRAIT], windowWidth).snapOffsets[1] + 20).toBeLessThan(
      windowWidth,
    );
  });

  it("gives a photo of unknown size a square window", () => {
    const { photoWidth, photoHeight } = getStripPrintLayout({ width: 0, height: 0 }, 330);
    expect([photoWidth, photoHeight]).toEqual([261, 261]);
  });
});

describe("the viewer", () => {
  it.each([PORTRAIT, LANDSCAPE, SQUARE, PANORAMA])("fits a whole %j photo", (size) => {
    const layout = getOpenedPrintLayout(size, { width: 320, height: 300 });
    expect(layout.photoWidth / layout.photoHeight).toBeCloseTo(size.width / size.height);
    expect(getPrintSize(layout).width).toBeLessThanOrEqual(320);
    expect(getPrintSize(layout).height).toBeLessThanOrEqual(300);
  });

  it.each([
    ["a long drag", 1, -200, 0, 2],
    ["a quick flick", 1, 30, 1500, 0],
    ["a short drag", 1, -40, 0, 1],
    ["a drag past the last page", 2, -300, 0, 2],
  ])("resolves %s", (_name, index, translationX, velocityX, expected) => {
    expect(getSwipeTarget(index, 3, 390, translationX, velocityX)).toBe(expected);
  });

  it("pans a zoomed print only up to its edge", () => {
    expect(clampPanOffset(999, 350, 390, 2)).toBe(155);
  });
});
