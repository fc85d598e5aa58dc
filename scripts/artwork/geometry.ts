import type { Random } from "./scene";

export type Point = readonly [x: number, y: number];
export type Box = readonly [left: number, top: number, width: number, height: number];

/** Points in the syntax of the SVG `points` attribute, such as "0,500 200,320". */
export type Polyline = string;

export function interpolateNumber(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [
    interpolateNumber(start[0], end[0], fraction),
    interpolateNumber(start[1], end[1], fraction),
  ];
}

export function parsePolyline(polyline: Polyline): Point[] {
  return polyline.split(" ").map((pair) => {
    const [x, y] = pair.split(",").map(Number);
    return [x, y];
  });
}

export function formatPolyline(points: readonly Point[]): Polyline {
  return points.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" ");
}

/** Each segment takes an equal share of `fraction`, whatever its length. */
export function samplePolyline(polyline: Polyline, fraction: number): Point {
  const points = parsePolyline(polyline);
  const position = fraction * (points.length - 1);
  const index = Math.min(Math.floor(position), points.length - 2);
  return interpolatePoint(points[index], points[index + 1], position - index);
}

/** Midpoint displacement. `roughness` is the largest offset, as a fraction of segment length. */
export function roughenPolyline(
  random: Random,
  polyline: Polyline,
  roughness: number,
  passCount = 3,
): Polyline {
  if (passCount === 0) return polyline;
  const points = parsePolyline(polyline).flatMap((point, index, allPoints): Point[] => {
    if (index === 0) return [point];
    const previous = allPoints[index - 1];
    const [x, y] = interpolatePoint(previous, point, random.nextFloat(0.35, 0.65));
    const offset = random.nextFloat(-roughness, roughness);
    return [[x + (previous[1] - point[1]) * offset, y + (point[0] - previous[0]) * offset], point];
  });
  return roughenPolyline(random, formatPolyline(points), roughness, passCount - 1);
}

export function pickPoint(random: Random, [left, top, width, height]: Box): Point {
  return [left + random.nextFloat(0, width), top + random.nextFloat(0, height)];
}

/** Returns a point on a cable whose middle hangs `sag` below the line from `start` to `end`. */
export function sampleCable(start: Point, end: Point, sag: number, fraction: number): Point {
  const [x, y] = interpolatePoint(start, end, fraction);
  return [x, y + 4 * sag * fraction * (1 - fraction)];
}
