import { clamp, range } from "es-toolkit";

import type { Box, Point, Polyline } from "../geometry";
import { formatPolyline, pickPoint, samplePolyline } from "../geometry";
import type { Color } from "../paint";
import type { Random } from "../scene";
import type { Placement } from "../svg";
import { drawDab, fillCircle, fillEllipse, fillPath, transformGroup, repeatElements } from "../svg";

/** A conifer as one polygon, for distant trees. */
function drawPineSilhouette(random: Random, [x, y]: Point, height: number, color: Color): string {
  const tierCount = clamp(Math.round(height / 11), 4, 16);
  const traceSide = (side: number): Point[] =>
    range(1, tierCount + 1).flatMap((tier): Point[] => {
      const reach = side * height * 0.2 * (tier / tierCount) * random.nextFloat(0.7, 1.2);
      const tierY = y - height + (height * (tier + random.nextFloat(-0.2, 0.2))) / tierCount;
      return [
        [x + reach, tierY],
        [x + reach * 0.45, tierY - height * 0.015],
      ];
    });
  return fillPath(
    `M${formatPolyline([...traceSide(-1).reverse(), [x, y - height], ...traceSide(1)])}Z`,
    color,
  );
}

/** A foreground conifer. `highlightColor` is the light or the snow on its branches. */
export function drawPine(
  random: Random,
  [x, y]: Point,
  height: number,
  color: Color,
  highlightColor: Color,
): string {
  const tierCount = 20;
  const branch = fillPath(
    "M-4 -8Q46 32 104 34L88 43 90 52 74 48 70 60 58 49 50 62 40 47 30 58 22 42 10 52 -4 36Z",
    color,
  );
  const placements = range(tierCount * 2).map((index): Placement => {
    const fraction = (1 - Math.floor(index / 2) / tierCount) ** 1.6;
    const length = height * (0.012 + 0.23 * fraction) * random.nextFloat(0.72, 1.15);
    const branchY = y - height * (1 - fraction * random.nextFloat(0.82, 0.86));
    return { x, y: branchY, scale: length / 100, isMirrored: index % 2 === 0 };
  });
  const drawHighlight = (): string =>
    drawDab(
      [random.nextFloat(30, 46), 16],
      random.nextFloat(44, 60),
      random.nextFloat(6, 10),
      0.3,
      highlightColor,
    ) +
    drawDab(
      [random.nextFloat(0, 16), 10],
      random.nextFloat(14, 34),
      random.nextFloat(4, 8),
      0.8,
      highlightColor,
    );
  return [
    fillPath(
      `M${x - height * 0.016} ${y}L${x} ${y - height * 1.03}L${x + height * 0.016} ${y}Z`,
      color,
    ),
    ...placements.map((placement) => transformGroup(placement, [branch])),
    ...placements.map((placement) => transformGroup(placement, [drawHighlight()])),
  ].join("");
}

/** Conifers that stand along `groundLine`. */
export function drawForest(
  random: Random,
  groundLine: Polyline,
  count: number,
  maxHeight: number,
  colors: readonly Color[],
): string {
  return repeatElements(count, () => {
    const [x, y] = samplePolyline(groundLine, random.nextFloat(0, 1));
    return drawPineSilhouette(
      random,
      [x, y + maxHeight * random.nextFloat(0.05, 0.25)],
      maxHeight * random.nextFloat(0.55, 1),
      random.pickItem(colors),
    );
  });
}

/** Fills the ellipse in `box` with leaves or blossom. `colors` run from shade to light. */
export function drawFoliage(
  random: Random,
  [left, top, width, height]: Box,
  leafLength: number,
  colors: readonly Color[],
): string {
  return repeatElements((3.6 * width * height) / leafLength ** 2, () => {
    const angle = random.nextFloat(0, 2 * Math.PI);
    const distance = random.nextFloat(0, 1) ** 0.6 * (0.46 + 0.06 * Math.sin(angle * 5 + left));
    const [across, down] = [0.5 + Math.cos(angle) * distance, 0.5 + Math.sin(angle) * distance];
    const lightness = clamp(1 - down + random.nextFloat(-0.28, 0.28), 0, 0.99);
    const length = leafLength * random.nextFloat(0.7, 1.3);
    return drawDab(
      [left + across * width, top + down * height],
      length,
      length * 0.6,
      random.nextFloat(0, 2 * Math.PI),
      colors[Math.floor(lightness * colors.length)],
    );
  });
}

export function drawGrass(
  random: Random,
  box: Box,
  count: number,
  maxHeight: number,
  colors: readonly Color[],
): string {
  return repeatElements(count, () => {
    const [x, y] = pickPoint(random, box);
    const height = maxHeight * random.nextFloat(0.4, 1);
    const lean = height * random.nextFloat(-0.25, 0.5);
    return fillPath(
      `M${x} ${y}q0 ${-height * 0.6} ${lean} ${-height}Q${x + height * 0.06} ${y - height * 0.5} ${x + height * 0.07} ${y}Z`,
      random.pickItem(colors),
    );
  });
}

export function drawFlowers(
  random: Random,
  box: Box,
  count: number,
  maxRadius: number,
  petalColors: readonly Color[],
  centerColor: Color,
): string {
  return repeatElements(count, () => {
    const [x, y] = pickPoint(random, box);
    const color = random.pickItem(petalColors);
    return transformGroup(
      {
        x,
        y,
        scale: (maxRadius / 10) * random.nextFloat(0.5, 1),
        rotation: random.nextFloat(-40, 40),
      },
      [
        repeatElements(5, (index) =>
          fillEllipse(
            [5.6 * Math.cos(index * 0.4 * Math.PI), 4.4 * Math.sin(index * 0.4 * Math.PI)],
            4.5,
            3.7,
            color,
          ),
        ),
        fillCircle([0, 0], 2.3, centerColor),
      ],
    );
  });
}

/** About 400 tall, with the origin at the foot of the trunk. */
export function drawPalm(
  random: Random,
  placement: Placement,
  trunkColor: Color,
  leafColors: readonly Color[],
): string {
  const fronds = repeatElements(13, (frondIndex) => {
    const angle = -Math.PI / 2 + (frondIndex - 6) * 0.33 + random.nextFloat(-0.1, 0.1);
    const length = random.nextFloat(115, 145);
    const color = random.pickItem(leafColors);
    return repeatElements(18, (leafIndex) => {
      const fraction = leafIndex / 18;
      const start: Point = [
        30 + Math.cos(angle) * length * fraction,
        -310 + Math.sin(angle) * length * fraction + 52 * fraction ** 2,
      ];
      const direction = Math.atan2(
        Math.sin(angle) * length + 104 * fraction,
        Math.cos(angle) * length,
      );
      const leafLength = 16 + 18 * Math.sin(fraction * Math.PI);
      return (
        drawDab(start, leafLength, 4.5, direction - 0.55, color) +
        drawDab(start, leafLength, 4.5, direction + 0.55, color)
      );
    });
  });
  return transformGroup(placement, [
    fillPath("M-11 0Q-6 -170 25 -312H36Q10 -170 11 0Z", trunkColor),
    fronds,
  ]);
}
