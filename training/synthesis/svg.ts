import { range } from "es-toolkit";

import type { Random } from "./random";

export type Box = readonly [left: number, top: number, width: number, height: number];

/** SVG elements in a view box of `width` by `height`. */
export interface Drawing {
  width: number;
  height: number;
  elements: string[];
}

/** The inputs of one synthetic picture. */
export interface SynthesisContext {
  random: Random;
  /** JPEG files from the training sources. */
  photos: Record<"people" | "scene" | "receipt" | "document" | "screen", readonly Buffer[]>;
}

export function repeatElements(count: number, drawElement: (index: number) => string): string {
  return range(Math.max(0, Math.floor(count)))
    .map(drawElement)
    .join("");
}

export function formatHsl(hue: number, saturation: number, lightness: number): string {
  return `hsl(${Math.round(hue)},${Math.round(saturation)}%,${Math.round(lightness)}%)`;
}

export function pickColor(
  random: Random,
  maxSaturation: number,
  minLightness: number,
  maxLightness: number,
): string {
  return formatHsl(
    random.nextFloat(0, 360),
    random.nextFloat(0, maxSaturation),
    random.nextFloat(minLightness, maxLightness),
  );
}

export function pickVividColor(random: Random): string {
  return formatHsl(random.nextFloat(0, 360), random.nextFloat(45, 90), random.nextFloat(35, 62));
}

/** Mostly the browns, beiges and grays of interiors. */
export function pickInteriorColor(random: Random, minLightness = 8, maxLightness = 90): string {
  if (random.nextBoolean(0.3)) return pickColor(random, 45, minLightness, maxLightness);
  return formatHsl(
    random.nextFloat(15, 50),
    random.nextFloat(0, 45),
    random.nextFloat(minLightness, maxLightness),
  );
}

export function drawRectangle(
  [left, top, width, height]: Box,
  fill: string,
  cornerRadius = 0,
): string {
  return `<rect x="${left}" y="${top}" width="${Math.max(0, width)}" height="${Math.max(0, height)}" rx="${cornerRadius}" fill="${fill}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawPolygon(coordinates: number[], fill: string): string {
  return `<polygon points="${coordinates.join(" ")}" fill="${fill}"/>`;
}

export function drawStroke(pathData: string, color: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linejoin="bevel"/>`;
}

export function drawGrid(
  [left, top, width, height]: Box,
  columnCount: number,
  rowCount: number,
  color: string,
  lineWidth: number,
): string {
  const columns = repeatElements(
    columnCount + 1,
    (index) => `M${left + (index * width) / columnCount} ${top}v${height}`,
  );
  const rows = repeatElements(
    rowCount + 1,
    (index) => `M${left} ${top + (index * height) / rowCount}h${width}`,
  );
  return drawStroke(columns + rows, color, lineWidth);
}

function createElementId(random: Random): string {
  return `id${random.nextInteger(0, 1e9)}`;
}

/** Calls `drawShape` with a linear gradient that runs downwards, or to the right if `isHorizontal`. */
export function fillWithGradient(
  random: Random,
  colors: string[],
  drawShape: (fill: string) => string,
  isHorizontal = false,
): string {
  const id = createElementId(random);
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const direction = isHorizontal ? 'x2="1" y2="0"' : 'x2="0" y2="1"';
  return `<linearGradient id="${id}" ${direction}>${stops.join("")}</linearGradient>${drawShape(`url(#${id})`)}`;
}

export function clipToShape(random: Random, shape: string, content: string): string {
  const id = createElementId(random);
  return `<clipPath id="${id}">${shape}</clipPath><g clip-path="url(#${id})">${content}</g>`;
}

/** Scales `drawing` to cover the box, and crops the excess. */
export function embedDrawing(drawing: Drawing, [left, top, width, height]: Box): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" x="${left}" y="${top}" width="${width}" height="${height}" viewBox="0 0 ${drawing.width} ${drawing.height}" preserveAspectRatio="xMidYMid slice">${drawing.elements.join("")}</svg>`;
}

export function pickMemoryPhoto({ random, photos }: SynthesisContext): Buffer {
  return random.pickItem(random.nextBoolean(0.5) ? photos.people : photos.scene);
}

export function drawPhoto(
  context: SynthesisContext,
  [left, top, width, height]: Box,
  opacity = 1,
): string {
  const base64 = pickMemoryPhoto(context).toString("base64");
  return `<image x="${left}" y="${top}" width="${width}" height="${height}" opacity="${opacity}" preserveAspectRatio="xMidYMid slice" href="data:image/jpeg;base64,${base64}"/>`;
}
