import type { Box } from "../geometry";
import { pickPoint } from "../geometry";
import type { Color } from "../paint";
import { createVerticalGradient, mixColors, setOpacity } from "../paint";
import type { Random } from "../scene";
import type { Placement } from "../svg";
import {
  clipGroup,
  drawDab,
  fillCanvas,
  fillCircle,
  fillEllipse,
  fillPath,
  transformGroup,
  repeatElements,
} from "../svg";

/** Fills the canvas. `colors` run from the top edge to `horizonY`. */
export function drawSky(horizonY: number, colors: readonly Color[]): string {
  return fillCanvas(createVerticalGradient(0, horizonY, colors));
}

/** About 360 wide and 120 tall, with the origin at the middle of its base. */
export function drawCumulus(
  random: Random,
  placement: Placement,
  lightColor: Color,
  shadeColor: Color,
): string {
  function drawBillows(height: number, colors: Color[]): string {
    const paint = createVerticalGradient(-height, 6, colors);
    return (
      repeatElements(46, () => {
        const x = random.nextFloat(-165, 165);
        const envelope = Math.exp(-(((x + 20) / 92) ** 2));
        const radius = random.nextFloat(9, 15) + envelope * random.nextFloat(4, 24);
        return fillEllipse(
          [x, -envelope * random.nextFloat(0.3, 0.8) * height],
          radius * 1.3,
          radius,
          paint,
        );
      }) + fillPath(`M-180 0Q-90 -10 -20 ${-height * 0.8}Q50 -10 190 0Z`, paint)
    );
  }
  return transformGroup(placement, [
    clipGroup("M-240 -200H240V-4Q0 8 -240 -4Z", [
      drawBillows(120, [lightColor, lightColor, shadeColor]),
      drawBillows(46, [mixColors(lightColor, shadeColor, 0.3), shadeColor]),
    ]),
  ]);
}

export function drawCloudStreaks(random: Random, box: Box, count: number, color: Color): string {
  return repeatElements(count, () => {
    const [x, y] = pickPoint(random, box);
    return repeatElements(4, (index) => {
      const length = random.nextFloat(140, 380);
      return drawDab(
        [x - length / 2 + random.nextFloat(-80, 80), y + index * 7],
        length,
        random.nextFloat(5, 14),
        -0.015,
        color,
      );
    });
  });
}

export function drawStars(random: Random, box: Box, count: number): string {
  return repeatElements(count, () => {
    const brightness = random.nextFloat(0, 1) ** 4;
    return fillCircle(
      pickPoint(random, box),
      0.9 + brightness * 1.9,
      setOpacity("#fff6e0", 0.4 + brightness * 0.6),
    );
  });
}

export function drawBirds(random: Random, box: Box, count: number, color: Color): string {
  const bird = fillPath("M-20 -5Q-8 -12 0 -1Q9 -14 22 -9Q9 -7 1 5Q-8 -6 -20 -5Z", color);
  const [left, top, width, height] = box;
  return repeatElements(count, (index) => {
    const x = left + (width * (index + 0.5)) / count;
    const y = top + random.nextFloat(0, height);
    return transformGroup(
      { x, y, scale: random.nextFloat(0.45, 1), rotation: random.nextFloat(-22, 22) },
      [bird],
    );
  });
}

/** Snowflakes, sparks, pebbles or confetti. */
export function drawSpecks(
  random: Random,
  box: Box,
  count: number,
  maxRadius: number,
  colors: readonly Color[],
): string {
  return repeatElements(count, () =>
    fillCircle(
      pickPoint(random, box),
      maxRadius * random.nextFloat(0.55, 1) ** 2,
      random.pickItem(colors),
    ),
  );
}
