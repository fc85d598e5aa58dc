import { drawDesktopInterface, drawPhoneInterface } from "./interfaces";
import type { Random } from "./random";
import type { Box, Drawing, SynthesisContext } from "./svg";
import {
  drawEllipse,
  drawPhoto,
  drawPolygon,
  drawRectangle,
  fillWithGradient,
  formatHsl,
  pickColor,
  repeatElements,
} from "./svg";
import { drawTextLine } from "./text";

/** Draws a display with a bezel in `box`. */
function drawDisplay(
  context: SynthesisContext,
  box: Box,
  drawContent = drawDesktopInterface,
): string {
  const { random } = context;
  const [left, top, width, height] = box;
  const bezel = random.nextFloat(10, 36);
  const panelBox: Box = [left + bezel, top + bezel, width - 2 * bezel, height - 2 * bezel - 20];
  const bezelColor = random.nextBoolean(0.92)
    ? pickColor(random, 15, 2, 14)
    : pickColor(random, 5, 55, 85);
  return [
    drawRectangle(box, bezelColor, random.nextFloat(2, 18)),
    random.nextBoolean(0.12) ? drawPhoto(context, panelBox) : drawContent(context, panelBox),
    drawTextLine(random, left + width / 2 - 20, top + height - 24, 45, {
      script: "uppercase",
      size: 13,
      color: "#999",
      weight: 0.16,
    }),
    // The reflection of the room.
    random.nextBoolean(0.3) ? drawPhoto(context, box, random.nextFloat(0.03, 0.1)) : "",
  ].join("");
}

/** Draws a laptop's base in perspective, below a lid that spans x from 100 to 1000. */
function drawKeyboard(random: Random, top: number, depth: number): string {
  const projectPoint = (u: number, v: number): number[] => [
    550 + (u - 0.5) * (900 + 200 * v),
    top + v * depth,
  ];
  const drawPatch = ([u, v, width, height]: Box, fill: string): string =>
    drawPolygon(
      [
        projectPoint(u, v),
        projectPoint(u + width, v),
        projectPoint(u + width, v + height),
        projectPoint(u, v + height),
      ].flat(),
      fill,
    );

  const lightness = random.nextBoolean(0.6) ? random.nextFloat(8, 28) : random.nextFloat(45, 78);
  const keyColor = formatHsl(
    220,
    5,
    random.nextBoolean(0.8) ? random.nextFloat(3, 14) : lightness + 10,
  );
  const labelStyle = {
    script: "uppercase",
    size: depth / 30,
    color: pickColor(random, 10, 45, 90),
    weight: 0.16,
  } as const;
  const columnCount = random.nextInteger(14, 18);
  const keys = repeatElements(columnCount * 6, (index) => {
    const row = Math.floor(index / columnCount);
    const u = 0.05 + (((index % columnCount) + (row % 3) * 0.25) * 0.88) / columnCount;
    const v = 0.1 + row * 0.088;
    const [x, y] = projectPoint(u + 0.015, v + 0.015);
    return (
      drawPatch([u, v, 0.74 / columnCount, 0.07], keyColor) +
      drawTextLine(random, x, y, labelStyle.size, labelStyle)
    );
  });
  const baseColors = [formatHsl(220, 5, lightness * 0.7), formatHsl(220, 5, lightness)];
  return [
    fillWithGradient(random, baseColors, (fill) => drawPatch([0, 0, 1, 1], fill)),
    keys,
    drawPatch([0.35, 0.68, 0.3, 0.27], formatHsl(220, 5, lightness * 0.8)),
  ].join("");
}

export function drawLaptop(context: SynthesisContext): Drawing {
  const depth = context.random.nextFloat(160, 460);
  const elements = [
    drawDisplay(context, [100, 0, 900, 580]),
    drawKeyboard(context.random, 580, depth),
  ];
  return { width: 1100, height: 580 + depth, elements };
}

export function drawMonitor(
  context: SynthesisContext,
  drawContent = drawDesktopInterface,
): Drawing {
  const standColor = pickColor(context.random, 5, 5, 45);
  const elements = [
    drawRectangle([410, 540, 80, 90], standColor),
    drawEllipse(450, 632, 150, 17, standColor),
    drawDisplay(context, [0, 0, 900, 560], drawContent),
  ];
  return { width: 900, height: 650, elements };
}

export function drawFingers(random: Random, x: number, top: number, count: number): string {
  const lightness = random.nextFloat(30, 72);
  const colors = [formatHsl(22, 42, lightness), formatHsl(16, 40, lightness * 0.65)];
  return repeatElements(count, (index) =>
    fillWithGradient(random, colors, (fill) => drawEllipse(x, top + index * 78, 52, 37, fill)),
  );
}

export function drawPhone(context: SynthesisContext, drawContent = drawPhoneInterface): Drawing {
  const { random } = context;
  const bezel = random.nextFloat(8, 18);
  const chin = random.pickItem([bezel, bezel, 60]);
  const isHeld = random.nextBoolean(0.45);
  const elements = [
    isHeld ? drawFingers(random, 425, 380, 4) + drawFingers(random, 55, 450, 1) : "",
    drawRectangle([56, 0, 368, 760], pickColor(random, 25, 8, 55), 48),
    drawRectangle([60, 4, 360, 752], pickColor(random, 15, 2, 10), 44),
    drawContent(context, [60 + bezel, 4 + chin, 360 - 2 * bezel, 752 - 2 * chin]),
    drawEllipse(240, 32, random.pickItem([8, 45]), 9, "#050505"),
    random.nextBoolean(0.4)
      ? drawPhoto(context, [70, 20, 340, 720], random.nextFloat(0.04, 0.14))
      : "",
  ];
  return { width: 480, height: 760, elements };
}
