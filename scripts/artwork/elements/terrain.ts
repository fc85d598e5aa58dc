import type { Box, Point, Polyline } from "../geometry";
import { formatPolyline, pickPoint, roughenPolyline, samplePolyline } from "../geometry";
import type { Color, Paint } from "../paint";
import { createVerticalGradient, setOpacity } from "../paint";
import type { Random } from "../scene";
import type { Placement } from "../svg";
import { clipGroup, drawDab, fillPath, transformGroup, repeatElements } from "../svg";

/** Larger than any canvas. */
const OFF_CANVAS = 2000;

export interface MountainPalette {
  rock: Color;
  /** Translucent, because it covers both rock and snow. */
  shadow: Color;
  snow: Color;
  haze: Color;
}

/** Fills everything below `outline`, which runs from left to right. */
export function drawRidge(
  random: Random,
  outline: Polyline,
  paint: Paint,
  roughness = 0.08,
): string {
  const [left] = samplePolyline(outline, 0);
  return fillPath(
    `M${roughenPolyline(random, outline, roughness, 4)}V${OFF_CANVAS}H${left}Z`,
    paint,
  );
}

/** A peak that is lit from the left. */
export function drawMountain(
  random: Random,
  [x, y]: Point,
  halfWidth: number,
  height: number,
  palette: MountainPalette,
): string {
  const toPoint = (across: number, down: number): Point => [
    x + across * halfWidth,
    y + down * height,
  ];
  const traceLine = (...points: Point[]): Polyline =>
    roughenPolyline(random, formatPolyline(points), 0.15);
  function traceSlope(side: number): Polyline {
    const shoulder = random.nextFloat(0.2, 0.36);
    return traceLine(
      [x, y],
      toPoint(side * shoulder * 0.8, shoulder),
      toPoint(side * (shoulder + 0.06), shoulder + 0.02),
      toPoint(side * 0.64, 0.68),
      toPoint(side, 1),
    );
  }
  function drawGully(start: Point, length: number, lean: number, color: Color): string {
    const end: Point = [start[0] + lean * length, start[1] + length];
    const corner: Point = [start[0] + length * (lean * 0.4 + 0.17), start[1] + length * 0.36];
    return fillPath(`M${traceLine(start, end, corner, start)}Z`, color);
  }
  const leftSlope = traceSlope(-1);
  const rightSlope = traceSlope(1);
  const silhouette = `M${leftSlope.split(" ").reverse().join(" ")} ${rightSlope}Z`;
  const spine = traceLine(
    [x, y],
    toPoint(-0.04, 0.17),
    toPoint(0.09, 0.36),
    toPoint(-0.03, 0.6),
    toPoint(0.22, 1),
  );
  const snowLine = traceLine(
    ...Array.from({ length: 21 }, (_, index) =>
      toPoint(index * 0.06 - 0.6, random.nextFloat(0.24, 0.36) + (index % 2) * 0.13),
    ),
  );
  return clipGroup(silhouette, [
    fillPath(silhouette, palette.rock),
    fillPath(`M${snowLine}V${y - 20}H${x - halfWidth}Z`, palette.snow),
    repeatElements(13, (index) =>
      drawGully(
        samplePolyline(leftSlope, 0.06 + index * 0.065),
        height * random.nextFloat(0.12, 0.42),
        random.nextFloat(-0.3, 0.1),
        setOpacity(palette.shadow, 0.36),
      ),
    ),
    fillPath(`M${spine}H${x + halfWidth}V${y - 20}Z`, palette.shadow),
    repeatElements(8, (index) =>
      drawGully(
        samplePolyline(rightSlope, 0.12 + index * 0.09),
        height * random.nextFloat(0.16, 0.4),
        random.nextFloat(-0.3, 0.1),
        setOpacity(palette.snow, 0.17),
      ),
    ),
    fillPath(
      silhouette,
      createVerticalGradient(y + height * 0.35, y + height, [
        setOpacity(palette.haze, 0),
        palette.haze,
      ]),
    ),
  ]);
}

/** About 100 wide, with the origin at the middle of its base. */
export function drawRock(
  random: Random,
  placement: Placement,
  lightColor: Color,
  shadeColor: Color,
): string {
  const outline = `M${roughenPolyline(random, "-52,0 -38,-34 -4,-50 34,-36 54,0 0,6 -52,0", 0.14, 2)}Z`;
  const litFace = `M${roughenPolyline(random, "-60,-4 -18,-20 8,-24 30,-60", 0.2, 2)}H-60Z`;
  return transformGroup(placement, [
    fillPath(outline, shadeColor),
    clipGroup(outline, [fillPath(litFace, lightColor)]),
  ]);
}

/** Horizontal marks on water, sand or snow. They grow towards the bottom of `box`. */
export function drawRipples(
  random: Random,
  box: Box,
  count: number,
  color: Color,
  maxLength = 130,
): string {
  return repeatElements(count, () => {
    const [x, y] = pickPoint(random, box);
    const scale = 0.35 + (0.65 * (y - box[1])) / box[3];
    const length = maxLength * scale * random.nextFloat(0.3, 1);
    return drawDab([x - length / 2, y], length, scale * random.nextFloat(2, 5.5), 0, color);
  });
}

/** Mirrors the part of `layers` above `waterY` into the area below it. */
export function drawReflection(waterY: number, layers: readonly string[]): string {
  return clipGroup(`M0 ${waterY}H${OFF_CANVAS}V${OFF_CANVAS}H0Z`, [
    `<g transform="translate(0 ${2 * waterY}) scale(1 -1)">${layers.join("")}</g>`,
  ]);
}
