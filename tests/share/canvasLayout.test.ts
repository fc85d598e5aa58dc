import fc from "fast-check";
import { expect, test } from "vitest";

import { getPrintSize } from "../../src/components/printLayout";
import { CANVAS_SIZE, getCanvasPrintLayout } from "../../src/share/canvasLayout";

const edgeLength = fc.integer({ min: 100, max: 8000 });
const photoSize = fc.record({ width: edgeLength, height: edgeLength });

test("the window has the photo's proportions to within a pixel", () => {
  fc.assert(
    fc.property(photoSize, ({ width, height }) => {
      const { photoWidth, photoHeight } = getCanvasPrintLayout({ width, height });
      const scale = Math.max(photoWidth, photoHeight) / Math.max(width, height);
      const shortEdgeError = Math.min(photoWidth, photoHeight) - Math.min(width, height) * scale;
      expect(Math.abs(shortEdgeError)).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});

test("the print fits inside the canvas", () => {
  fc.assert(
    fc.property(photoSize, (size) => {
      const { width, height } = getPrintSize(getCanvasPrintLayout(size));
      expect(width).toBeLessThan(CANVAS_SIZE.width);
      expect(height).toBeLessThan(CANVAS_SIZE.height);
    }),
    { seed: 1 },
  );
});
